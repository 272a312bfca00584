import type { Item } from '@/types/item';
import { appendToList } from '@/utils/collections';

import type { ItemIndex } from '../items/itemIndex';

/** A recipe that names no station level is available from this one. */
export const FIRST_STATION_LEVEL = 1;

export type LevelUnlock = { item: Item; kind: 'craft' | 'research' };

/** Returns the crafts and research that each level of `stationId` makes available. */
export function groupUnlocksByLevel(
  { itemsByStationId }: ItemIndex,
  stationId: string,
): ReadonlyMap<number, LevelUnlock[]> {
  const unlocksByLevel = new Map<number, LevelUnlock[]>();
  for (const item of itemsByStationId.get(stationId) ?? []) {
    const { recipe, research } = item;
    if (recipe?.stationIds.includes(stationId)) {
      const level = recipe.stationLevel || FIRST_STATION_LEVEL;
      appendToList(unlocksByLevel, level, { item, kind: 'craft' });
    }
    if (research?.stationId === stationId) {
      appendToList(unlocksByLevel, research.stationLevel, { item, kind: 'research' });
    }
  }
  return unlocksByLevel;
}
