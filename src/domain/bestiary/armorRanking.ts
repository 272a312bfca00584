import sortBy from 'lodash/sortBy';

import type { Item } from '@/types/item';
import type { Weapon } from '@/types/weapon';

export type ArmorRankingEntry = { item: Item; armorMultiplier: number };

/** Returns the first tier of each weapon family that has an `armorMultiplier`, highest first. */
export function rankWeaponsAgainstArmor(
  weapons: readonly Weapon[],
  itemsById: ReadonlyMap<string, Item>,
): ArmorRankingEntry[] {
  const entries = weapons.flatMap(({ id, tier, armorMultiplier }) => {
    const item = itemsById.get(id);
    return item && tier === 1 && armorMultiplier !== undefined ? { item, armorMultiplier } : [];
  });
  return sortBy(entries, ({ armorMultiplier }) => -armorMultiplier);
}
