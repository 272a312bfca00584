import { memoizeOne } from 'memoize-one';

import type { Locale } from '@/i18n/locale';
import type { Item } from '@/types/item';

import { useCatalog } from './useCatalog';
import { useLocale } from './useLocale';
import { getLocalizedNames, useSearch } from './useSearch';

const LEADING_QUOTE = /^["“„«「]\s?/;

// Collation is slow on Hermes, so all screens share one sorted list.
const sortItemsByName = memoizeOne(
  (items: readonly Item[], { compareText, localizeText }: Locale) =>
    items
      .map((item) => ({ item, name: localizeText(item.name).replace(LEADING_QUOTE, '') }))
      .sort((left, right) => compareText(left.name, right.name))
      .map(({ item }) => item),
);

/** Returns the items that match `query`, best first; for a blank query, all items by name. */
export function useItemSearch(query: string): readonly Item[] {
  const sortedItems = sortItemsByName(useCatalog().items, useLocale());
  return useSearch(sortedItems, query, getLocalizedNames);
}
