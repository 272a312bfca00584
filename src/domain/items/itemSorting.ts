import { type Item, RARITIES } from '@/types/item';
import { bucketSortBy } from '@/utils/collections';

export const ITEM_SORT_ORDERS = ['name', 'value', 'valuePerKg', 'rarity'] as const;

export type ItemSortOrder = (typeof ITEM_SORT_ORDERS)[number];

/** Returns `undefined` for an item that has no sell value or weighs nothing. */
export function computeValuePerKg({ sellValue, weightKg }: Item): number | undefined {
  return sellValue !== undefined && weightKg ? Math.round(sellValue / weightKg) : undefined;
}

const SORT_KEY_GETTERS: Record<
  Exclude<ItemSortOrder, 'name'>,
  (item: Item) => number | undefined
> = {
  value: ({ sellValue }) => sellValue,
  valuePerKg: computeValuePerKg,
  rarity: ({ rarity }) => rarity && RARITIES.indexOf(rarity),
};

/**
 * Sorts `items` by descending `sortOrder`, unlisted values last. The sort is stable, and `name`
 * keeps the given order, which is alphabetical or by search rank.
 */
export function sortItems(items: readonly Item[], sortOrder: ItemSortOrder): readonly Item[] {
  if (sortOrder === 'name') return items;
  return bucketSortBy(items, (item) => -(SORT_KEY_GETTERS[sortOrder](item) ?? -1));
}
