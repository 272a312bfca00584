import * as z from 'zod';

import type { StatLabel } from '@/types/item';

import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';
import { parseRecords } from '../parseRecords';
import { mapOptionalText, mapText, wireTextSchema } from './localizedText';
import { fetchWireItems } from './wireItems';

const wirePerksSchema = z
  .array(z.object({ name: wireTextSchema, description: wireTextSchema.nullish() }))
  .nullish();

const wireItemSchema = z.object({
  effects: z.record(z.string(), wireTextSchema.nullable()).nullish(),
  mechanics: z
    .object({
      augment: z.object({ perks: wirePerksSchema, integrated: wirePerksSchema }).nullish(),
    })
    .nullish(),
});

/** An augment's perk is also one of its effects, whose value is the perk's description in English. */
function findPerkDescription(
  { mechanics }: z.infer<typeof wireItemSchema>,
  labelId: string,
): StatLabel['description'] {
  const perks = [...(mechanics?.augment?.perks ?? []), ...(mechanics?.augment?.integrated ?? [])];
  return mapOptionalText(perks.find(({ name }) => name.en === labelId)?.description);
}

/** The source repeats a stat's translations on every item; this collects each label once. */
export async function fetchStatLabels(client: JsonClient): Promise<FetchedDataset<StatLabel>> {
  const { records: wireItems } = parseRecords(
    'statLabels',
    await fetchWireItems(client),
    wireItemSchema,
    (wireItem) => wireItem,
  );

  const labelsById = new Map<string, StatLabel>();
  for (const wireItem of wireItems) {
    for (const [id, wireText] of Object.entries(wireItem.effects ?? {})) {
      if (!wireText?.en || labelsById.has(id)) continue;
      const description = findPerkDescription(wireItem, id);
      labelsById.set(id, { id, name: mapText(wireText), description });
    }
  }
  return { records: [...labelsById.values()] };
}
