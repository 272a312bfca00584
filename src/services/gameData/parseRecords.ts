import * as z from 'zod';

import type { FetchedDataset } from './gameDataSource';
import { SourceError } from './sourceError';

const MAX_RECORD_COUNT = 100_000;

/** Record ids become object keys in player data, so names such as `constructor` are invalid. */
export const recordIdSchema = z.string().refine((id) => id !== '' && !(id in Object.prototype));

const identifiedRecordSchema = z.object({ id: recordIdSchema });

/** Returns the id of an unvalidated `wireRecord`, or `null` if the id is unreadable. */
export function readRecordId(wireRecord: unknown): string | null {
  return identifiedRecordSchema.safeParse(wireRecord).data?.id ?? null;
}

/** Validates the outer shape of a response body. */
export function parseEnvelope<T>(datasetName: string, body: unknown, schema: z.ZodType<T>): T {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new SourceError(
    'invalidResponse',
    `Dataset "${datasetName}" has an invalid envelope: ${z.prettifyError(result.error)}`,
  );
}

/**
 * Validates each of `wireRecords` separately and maps the valid ones with `mapRecord`.
 * Throws when the list is empty, mostly invalid, or longer than `MAX_RECORD_COUNT`.
 */
export function parseRecords<Wire, T>(
  datasetName: string,
  wireRecords: readonly unknown[],
  schema: z.ZodType<Wire>,
  mapRecord: (wireRecord: Wire) => T,
): FetchedDataset<T> {
  if (wireRecords.length > MAX_RECORD_COUNT) {
    throw new SourceError(
      'responseTooLarge',
      `Dataset "${datasetName}" has ${wireRecords.length} records; the limit is ${MAX_RECORD_COUNT}`,
    );
  }

  const records: T[] = [];
  const invalidRecordIds: (string | null)[] = [];
  for (const wireRecord of wireRecords) {
    const result = schema.safeParse(wireRecord);
    if (result.success) records.push(mapRecord(result.data));
    else invalidRecordIds.push(readRecordId(wireRecord));
  }

  if (records.length === 0 || invalidRecordIds.length > records.length) {
    throw new SourceError(
      'invalidResponse',
      `Dataset "${datasetName}" has ${records.length} valid records out of ${wireRecords.length}`,
    );
  }
  return { records, invalidRecordIds };
}
