import sortBy from 'lodash/sortBy';

import type { Item } from '@/types/item';
import type { GameMap } from '@/types/map';
import type { Quest } from '@/types/quest';
import { appendToList } from '@/utils/collections';

import type { FarmingIndex } from './farmingIndex';
import { rankMapsForItem } from './mapRanking';
import type { KeepContext } from '../keep/keepContext';
import { decideKeepLabel } from '../keep/keepRule';

export type NeededItem = { item: Item; missingQuantity: number; isTracked: boolean };

/** What an ordinary raid on `map` can advance. */
export type RaidOption = { map: GameMap; neededItems: NeededItem[]; quests: Quest[] };

/** Returns the shortfalls of the goals in scope: those of tracked goals first, then the largest. */
export function listNeededItems(context: KeepContext): NeededItem[] {
  const neededItems: NeededItem[] = [];
  for (const [itemId, { requirements }] of context.scopedDemand) {
    const item = context.catalog.itemsById.get(itemId);
    if (!item) continue;
    const missingQuantity = decideKeepLabel(item, context).remainingDemand;
    const isTracked = requirements.some((requirement) => requirement.isTracked);
    if (missingQuantity > 0) neededItems.push({ item, missingQuantity, isTracked });
  }
  return sortBy(neededItems, [
    ({ isTracked }) => !isTracked,
    ({ missingQuantity }) => -missingQuantity,
  ]);
}

export function listActiveQuests({ catalog, progress }: KeepContext): Quest[] {
  return catalog.quests.filter(({ id }) => progress.quests[id]?.status === 'active');
}

function countObjectives({ neededItems, quests }: RaidOption): number {
  return neededItems.length + quests.length;
}

/**
 * Ranks the maps by the number of `neededItems` and `activeQuests` that each serves, and omits those
 * that serve none. A quest that can be done on any map favours no map, so it is not counted.
 */
export function rankRaidOptions(
  neededItems: readonly NeededItem[],
  activeQuests: readonly Quest[],
  index: FarmingIndex,
): RaidOption[] {
  const neededItemsByMapId = new Map<string, NeededItem[]>();
  for (const neededItem of neededItems) {
    for (const { map, condition } of rankMapsForItem(neededItem.item, index)) {
      if (!condition) appendToList(neededItemsByMapId, map.id, neededItem);
    }
  }
  const options = index.maps.map((map) => ({
    map,
    neededItems: neededItemsByMapId.get(map.id) ?? [],
    quests: activeQuests.filter(({ mapIds }) => mapIds.includes(map.id)),
  }));
  return sortBy(
    options.filter((option) => countObjectives(option) > 0),
    (option) => -countObjectives(option),
  );
}
