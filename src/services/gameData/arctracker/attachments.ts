import * as z from 'zod';

import type { Attachment, StatModifier, WeaponStats } from '@/types/weapon';

import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';
import { parseRecords, recordIdSchema } from '../parseRecords';
import { fetchWireItems } from './wireItems';

/** Stats without a base value keep the source's name as their id. */
const BASE_STAT_IDS_BY_WIRE_STAT = new Map<string, keyof WeaponStats>([
  ['physicalDamage', 'damage'],
  ['clipSize', 'magazineSize'],
]);

const attachmentMarkerSchema = z.object({ mechanics: z.object({ mod: z.object({}) }) });

const wireModifierSchema = z.object({
  stat: recordIdSchema,
  direction: z.enum(['up', 'down']),
  benefit: z.enum(['positive', 'negative']),
  amount: z.number().nonnegative(),
  unit: z.enum(['flat', 'percent']),
});

const wireAttachmentSchema = z.object({
  id: recordIdSchema,
  mechanics: z.object({ mod: z.object({ modifiers: z.array(wireModifierSchema).nullish() }) }),
});

function mapModifier(wireModifier: z.infer<typeof wireModifierSchema>): StatModifier {
  const { stat, direction, benefit, amount, unit } = wireModifier;
  return {
    statId: BASE_STAT_IDS_BY_WIRE_STAT.get(stat) ?? stat,
    amount: direction === 'up' ? amount : -amount,
    unit,
    isBenefit: benefit === 'positive',
  };
}

export async function fetchAttachments(client: JsonClient): Promise<FetchedDataset<Attachment>> {
  const wireItems = await fetchWireItems(client);
  const wireAttachments = wireItems.filter(
    (wireItem) => attachmentMarkerSchema.safeParse(wireItem).success,
  );
  return parseRecords(
    'attachments',
    wireAttachments,
    wireAttachmentSchema,
    ({ id, mechanics }) => ({
      id,
      modifiers: mechanics.mod.modifiers?.map(mapModifier) ?? [],
    }),
  );
}
