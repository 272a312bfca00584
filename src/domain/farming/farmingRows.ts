import type { Item } from '@/types/item';

import { findPrimarySource, type ItemSourceIndex, type SourceKind } from './farmingIndex';
import type { NeededItem } from './nextRaid';

export type FarmingRow = { key: string } & (
  | { kind: 'item'; item: Item }
  | { kind: 'header'; group: 'neededItems' | 'otherItems'; itemCount: number }
);

const RAID_SOURCE_KINDS = new Set<SourceKind | undefined>(['quest', 'lootZone', 'enemy']);

/** Returns a row for each of `items`, in order. */
export function buildItemRows(items: readonly Item[]): FarmingRow[] {
  return items.map((item) => ({ key: item.id, kind: 'item', item }));
}

/** Returns `neededItems`, then the rest of `items` that are found in raids, each under a header. */
export function buildGroupedRows(
  items: readonly Item[],
  neededItems: readonly NeededItem[],
  index: ItemSourceIndex,
): FarmingRow[] {
  function buildGroup(group: 'neededItems' | 'otherItems', groupItems: Item[]): FarmingRow[] {
    if (groupItems.length === 0) return [];
    return [
      { key: `header:${group}`, kind: 'header', group, itemCount: groupItems.length },
      ...buildItemRows(groupItems),
    ];
  }

  const missingItems = new Set(neededItems.map(({ item }) => item));
  const otherItems = items.filter(
    (item) => !missingItems.has(item) && RAID_SOURCE_KINDS.has(findPrimarySource(item, index)),
  );
  return [...buildGroup('neededItems', [...missingItems]), ...buildGroup('otherItems', otherItems)];
}
