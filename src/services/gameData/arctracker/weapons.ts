import round from 'lodash/round';
import * as z from 'zod';

import type { Weapon, WeaponStats } from '@/types/weapon';

import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';
import { parseRecords, recordIdSchema } from '../parseRecords';
import { fetchWireItems } from './wireItems';

/** The source names no family; ids are `<family>`, `<family>_<numeral>` or `<family>_amplified…`. */
const VARIANT_SUFFIX_PATTERN = /_(amplified.*|[ivx]+)$/;

const STAT_PRECISION = 2;

const weaponMarkerSchema = z.object({ mechanics: z.object({ weapon: z.object({}) }) });

const wirePerkOperationSchema = z.object({
  stat: z.string(),
  add: z.number().nullish(),
  multiply: z.number().nullish(),
  addMultiply: z.number().nullish(),
});

const wireMechanicsSchema = z.object({
  tier: z.int().positive().nullish(),
  base: z.object({
    physicalDamage: z.number().nonnegative(),
    projectilesPerShot: z.number().positive().nullish(),
    fireRate: z.number().positive(),
    clipSize: z.number().positive(),
  }),
  modifiers: z.object({ clipSize: z.number().nullish(), fireRate: z.number().nullish() }).nullish(),
  fireRateModifier: z.string().nullish(),
  perks: z.array(z.object({ ops: z.array(wirePerkOperationSchema).nullish() })).nullish(),
  arc: z.object({ armorMultiplier: z.number().nullish() }).nullish(),
  ammoItem: z.string().nullish(),
});

const wireWeaponSchema = z.object({
  id: recordIdSchema,
  modSlots: z.record(recordIdSchema, z.array(z.string())).nullish(),
  mechanics: z.object({ weapon: wireMechanicsSchema }),
});

type WireMechanics = z.infer<typeof wireMechanicsSchema>;

function applyPerks(value: number, wireStat: string, { perks }: WireMechanics): number {
  return (perks ?? [])
    .flatMap(({ ops }) => ops ?? [])
    .filter(({ stat }) => stat === wireStat)
    .reduce(
      (result, { add, multiply, addMultiply }) =>
        (result + (add ?? 0)) * (multiply ?? addMultiply ?? 1),
      value,
    );
}

function computeTierFireRate({ base, modifiers, fireRateModifier }: WireMechanics): number {
  const modifier = modifiers?.fireRate ?? 0;
  return fireRateModifier === 'rpm' ? base.fireRate + modifier : base.fireRate * (1 + modifier);
}

function mapStats(mechanics: WireMechanics): WeaponStats {
  const { base, modifiers } = mechanics;
  const damage =
    applyPerks(base.physicalDamage, 'physicalDamage', mechanics) * (base.projectilesPerShot ?? 1);
  const fireRate = applyPerks(computeTierFireRate(mechanics), 'fireRate', mechanics);
  return {
    // A launcher has `physicalDamage: 0`, because the source does not list explosion damage.
    damage: base.physicalDamage > 0 ? round(damage, STAT_PRECISION) : undefined,
    magazineSize: applyPerks(base.clipSize + (modifiers?.clipSize ?? 0), 'clipSize', mechanics),
    fireRate: round(fireRate, STAT_PRECISION),
  };
}

function mapWeapon({ id, modSlots, mechanics }: z.infer<typeof wireWeaponSchema>): Weapon {
  return {
    id,
    familyId: id.replace(VARIANT_SUFFIX_PATTERN, ''),
    tier: mechanics.weapon.tier ?? undefined,
    stats: mapStats(mechanics.weapon),
    armorMultiplier: mechanics.weapon.arc?.armorMultiplier ?? undefined,
    ammoItemId: mechanics.weapon.ammoItem ?? undefined,
    slots: Object.entries(modSlots ?? {}).map(([slotId, attachmentIds]) => ({
      id: slotId,
      attachmentIds,
    })),
  };
}

export async function fetchWeapons(client: JsonClient): Promise<FetchedDataset<Weapon>> {
  const wireItems = await fetchWireItems(client);
  const wireWeapons = wireItems.filter(
    (wireItem) => weaponMarkerSchema.safeParse(wireItem).success,
  );
  return parseRecords('weapons', wireWeapons, wireWeaponSchema, mapWeapon);
}
