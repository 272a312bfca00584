import * as z from 'zod';

import type { StatLabel } from '@/types/item';

import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';
import { parseRecords } from '../parseRecords';
import { mapText, wireTextSchema } from './localizedText';
import { fetchWireItems } from './wireItems';

const wireEffectsSchema = z.object({
  effects: z.record(z.string(), wireTextSchema.nullable()).nullish(),
});

/** The source repeats a stat's translations on every item; this collects each label once. */
export async function fetchStatLabels(client: JsonClient): Promise<FetchedDataset<StatLabel>> {
  const wireItems = await fetchWireItems(client);
  const { records: effectLists } = parseRecords(
    'statLabels',
    wireItems,
    wireEffectsSchema,
    ({ effects }) => Object.entries(effects ?? {}),
  );

  const labelsById = new Map<string, StatLabel>();
  for (const [id, wireText] of effectLists.flat()) {
    if (wireText?.en && !labelsById.has(id)) labelsById.set(id, { id, name: mapText(wireText) });
  }
  return { records: [...labelsById.values()] };
}
