import type { Enemy } from '@/types/enemy';
import type { Item } from '@/types/item';
import type { GameMap } from '@/types/map';
import type { Quest } from '@/types/quest';
import { appendToList } from '@/utils/collections';

import { type EnemyDrop, indexEnemyDrops } from '../bestiary/enemyDrops';
import type { Catalog } from '../catalog';
import type { SourcePoints } from './sourcePoints';
import type { ItemLinkKind } from '../items/itemIndex';
import { buildOfferIndex } from '../traders/offerIndex';

/** Lookup tables from an item to the ways of getting it. */
export type ItemSourceIndex = {
  catalog: Catalog;
  dropsByItemId: ReadonlyMap<string, EnemyDrop[]>;
  /** Holds quest items only. */
  questsByItemId: ReadonlyMap<string, Quest[]>;
  tradedItemIds: ReadonlySet<string>;
  rewardItemIds: ReadonlySet<string>;
};

export type FarmingIndex = ItemSourceIndex & {
  maps: readonly GameMap[];
  /** Holds only the maps whose points have been loaded. */
  sourcePointsByMapId: ReadonlyMap<string, SourcePoints>;
};

export type SourceKind = 'quest' | 'lootZone' | 'enemy' | 'recycle' | 'trader' | 'craft' | 'reward';

/** The loot zone that the game gives to machine parts. */
const MACHINE_LOOT_ZONE = 'ARC';

function indexQuestItems({ quests, itemsById }: Catalog): Map<string, Quest[]> {
  const questsByItemId = new Map<string, Quest[]>();
  for (const quest of quests) {
    const itemIds = new Set([
      ...quest.objectives.flatMap((objective) => objective.itemIds),
      ...quest.requiredItems.map(({ itemId }) => itemId),
    ]);
    for (const itemId of itemIds) {
      if (itemsById.get(itemId)?.isQuestItem) appendToList(questsByItemId, itemId, quest);
    }
  }
  return questsByItemId;
}

export function buildItemSourceIndex(catalog: Catalog, enemies: readonly Enemy[]): ItemSourceIndex {
  const rewards = [
    ...catalog.quests.flatMap((quest) => [...quest.rewards, ...quest.optionalRewards]),
    ...catalog.openProjects.flatMap(({ phases }) => phases.flatMap((phase) => phase.rewards)),
  ];
  return {
    catalog,
    dropsByItemId: indexEnemyDrops(enemies, catalog),
    questsByItemId: indexQuestItems(catalog),
    tradedItemIds: new Set(buildOfferIndex(catalog).offersByRewardId.keys()),
    rewardItemIds: new Set(rewards.map(({ itemId }) => itemId)),
  };
}

/**
 * Returns the loot zones of `item` that are matched against map areas. A part that an enemy drops is
 * found where that enemy spawns, which an area with the machine loot zone does not imply.
 */
export function listAreaLootZones(item: Item, { dropsByItemId }: ItemSourceIndex): string[] {
  return item.lootZones.filter((zone) => zone !== MACHINE_LOOT_ZONE || !dropsByItemId.has(item.id));
}

function hasIncomingLink(item: Item, catalog: Catalog, kinds: ItemLinkKind[]): boolean {
  return catalog.linksByOutputId.get(item.id)?.some(({ kind }) => kinds.includes(kind)) ?? false;
}

export function isProducible(item: Item, catalog: Catalog): boolean {
  return hasIncomingLink(item, catalog, ['craft', 'tier', 'research']);
}

/** Returns the most direct way of getting `item`, or `undefined` when the data has none. */
export function findPrimarySource(item: Item, index: ItemSourceIndex): SourceKind | undefined {
  if (index.questsByItemId.has(item.id)) return 'quest';
  if (listAreaLootZones(item, index).length > 0) return 'lootZone';
  if (index.dropsByItemId.has(item.id)) return 'enemy';
  if (isProducible(item, index.catalog)) return 'craft';
  if (hasIncomingLink(item, index.catalog, ['recycle', 'salvage'])) return 'recycle';
  if (index.tradedItemIds.has(item.id)) return 'trader';
  return index.rewardItemIds.has(item.id) ? 'reward' : undefined;
}

/** Returns true when the points of a map can show a source of `item` that its areas do not. */
export function canHaveMapPoints(item: Item, index: ItemSourceIndex): boolean {
  const isPlant = item.category === 'Nature' || item.lootZones.includes('Nature');
  return isPlant || index.dropsByItemId.has(item.id) || index.questsByItemId.has(item.id);
}
