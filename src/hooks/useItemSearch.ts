import { memoizeOne } from 'memoize-one';
import { useMemo } from 'react';

import { buildSearchIndex, searchRecords } from '@/domain/search/searchIndex';
import type { Locale } from '@/i18n/locale';
import type { Item } from '@/types/item';

import { useCatalog } from './useCatalog';
import { useLocale } from './useLocale';
import { getLocalizedNames } from './useSearch';

const LEADING_QUOTE = /^["“„«「]\s?/;

// Collation and normalization are slow on Hermes, so all screens share one sorted index.
const getItemSearchIndex = memoizeOne((items: readonly Item[], locale: Locale) => {
  const sortedItems = items
    .map((item) => ({ item, name: locale.localizeText(item.name).replace(LEADING_QUOTE, '') }))
    .sort((left, right) => locale.compareText(left.name, right.name))
    .map(({ item }) => item);
  return buildSearchIndex(sortedItems, (item) => getLocalizedNames(item, locale));
});

/** Returns the items that match `query`, best first; for a blank query, all items by name. */
export function useItemSearch(query: string): readonly Item[] {
  const index = getItemSearchIndex(useCatalog().items, useLocale());
  return useMemo(() => searchRecords(index, query), [index, query]);
}
