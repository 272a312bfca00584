import type * as z from 'zod';

import type { FetchedDataset } from '../gameDataSource';
import { parseRecords, readRecordId } from '../parseRecords';

type DemandRecordFormat<Wire, T> = {
  schema: z.ZodType<Wire>;
  mapRecord(wireRecord: Wire): T;
  /** Reads the required item ids from a record that fails `schema`. */
  requiredItemIdsSchema: z.ZodType<string[]>;
};

/** `parseRecords` for quests, stations and projects. Also reports what each invalid record requires. */
export function parseDemandRecords<Wire, T>(
  datasetName: string,
  wireRecordsById: Record<string, unknown>,
  { schema, mapRecord, requiredItemIdsSchema }: DemandRecordFormat<Wire, T>,
): FetchedDataset<T> {
  const dataset = parseRecords(datasetName, Object.values(wireRecordsById), schema, mapRecord);
  if (!dataset.invalidRecordIds?.length) return dataset;

  const invalidRecordIds: string[] = [];
  const requiredItemIdsByInvalidId = new Map<string, string[]>();
  for (const [key, wireRecord] of Object.entries(wireRecordsById)) {
    if (schema.safeParse(wireRecord).success) continue;
    const id = readRecordId(wireRecord) ?? key;
    invalidRecordIds.push(id);
    const itemIds = requiredItemIdsSchema.safeParse(wireRecord).data;
    if (itemIds) requiredItemIdsByInvalidId.set(id, itemIds);
  }
  return { ...dataset, invalidRecordIds, requiredItemIdsByInvalidId };
}
