import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import type { Enemy } from '@/types/enemy';
import type { Item } from '@/types/item';
import { appendToList } from '@/utils/collections';

import { getToughnessIndex } from './enemies';
import { type ItemIndex, resolveItemReference } from '../items/itemIndex';

/** `item` is `undefined` for a drop that is not in the catalog. */
export type LootTableRow = { item: Item | undefined; englishName: string; chance?: number };

export type EnemyDrop = { enemy: Enemy; chance?: number };

/** Returns the drops of `enemy`, each once: by descending chance, then by descending sell value. */
export function buildLootTable(enemy: Enemy, itemIndex: ItemIndex): LootTableRow[] {
  const rows = enemy.loot.map((entry) => ({
    item: resolveItemReference(entry, itemIndex),
    englishName: entry.englishName,
    chance: entry.chance,
  }));
  return sortBy(
    uniqBy(rows, ({ item, englishName }) => item ?? englishName),
    [({ chance = 0 }) => -chance, ({ item }) => -(item?.sellValue ?? 0)],
  );
}

/** Returns the enemies that drop each item, by item id: highest chance first, then weakest first. */
export function indexEnemyDrops(
  enemies: readonly Enemy[],
  itemIndex: ItemIndex,
): ReadonlyMap<string, EnemyDrop[]> {
  const dropsByItemId = new Map<string, EnemyDrop[]>();
  for (const enemy of enemies) {
    for (const { item, chance } of buildLootTable(enemy, itemIndex)) {
      if (item) appendToList(dropsByItemId, item.id, { enemy, chance });
    }
  }
  for (const [itemId, drops] of dropsByItemId) {
    dropsByItemId.set(
      itemId,
      sortBy(drops, [({ chance = 0 }) => -chance, ({ enemy }) => getToughnessIndex(enemy)]),
    );
  }
  return dropsByItemId;
}
