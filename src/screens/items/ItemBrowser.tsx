import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { ItemRow } from '@/components/items/ItemRow';
import { SearchableList } from '@/components/SearchableList';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { SearchField, type SearchFieldHandle } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { computeValuePerKg, type ItemSortOrder } from '@/domain/items/itemSorting';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import type { Item } from '@/types/item';

import { ItemFilterBar } from './ItemFilterBar';
import { type ItemFilters, useFilteredItems } from './useFilteredItems';

type ItemBrowserProps = {
  sortOrder: ItemSortOrder;
  /** Clears the query and the filters, focuses the field, and then calls `onSearchFocused`. */
  shouldFocusSearch?: boolean;
  onSearchFocused(): void;
};

/** Holds the query, so that a keystroke does not render the frame of the screen again. */
export function ItemBrowser({
  sortOrder,
  shouldFocusSearch,
  onSearchFocused,
}: ItemBrowserProps): ReactNode {
  const { t } = useLocale();
  const itemCount = useCatalog().items.length;
  const searchRef = useRef<SearchFieldHandle>(null);
  const [query, setQuery] = useState('');
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const [filters, setFilters] = useState<ItemFilters>({});
  const appliedQuery = query.trim();
  const items = useFilteredItems(appliedQuery, filters, sortOrder);
  const isSearching = appliedQuery !== '';

  useEffect(() => {
    if (!shouldFocusSearch) return;
    // The tab's native view is attached in the next frame; before that it cannot take the focus.
    const frame = requestAnimationFrame(() => {
      setQuery('');
      setFilters({});
      searchRef.current?.focus();
      onSearchFocused();
    });
    return () => cancelAnimationFrame(frame);
  }, [shouldFocusSearch, onSearchFocused]);

  function clearFilters(): void {
    setQuery('');
    setFilters({});
  }

  function formatSortValue(item: Item): string | undefined {
    const value = sortOrder === 'valuePerKg' ? computeValuePerKg(item) : undefined;
    return value === undefined ? undefined : t('items.valuePerKg', { value });
  }

  return (
    <>
      <View className="gap-1.5 px-4 pb-2 pt-3">
        <SearchField
          ref={searchRef}
          value={query}
          onChangeText={setQuery}
          onFocus={() => setIsFieldFocused(true)}
          onBlur={() => setIsFieldFocused(false)}
          placeholder={t('items.searchPlaceholder', { count: itemCount })}
        />
        <ItemFilterBar filters={filters} onChange={setFilters} />
        <View className="flex-row justify-between gap-3 px-1">
          <Text variant="section" aria-live="polite">
            {t('items.resultCount', { count: items.length })}
          </Text>
          <Text variant="caption" color="muted">
            {isSearching && sortOrder === 'name'
              ? t('items.bestMatch')
              : t(`items.sortOrders.${sortOrder}`)}
          </Text>
        </View>
      </View>
      <SearchableList
        query={appliedQuery}
        isSearching={isSearching}
        isSearchExpected={isFieldFocused}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ItemRow item={item} detail={formatSortValue(item)} />}
        renderResult={({ item }) => (
          <ItemRow item={item} isReasonVisible detail={formatSortValue(item)} />
        )}
        scrollResetKey={JSON.stringify([filters, sortOrder])}
        ListEmptyComponent={<NoResultsState onClearFilters={clearFilters} />}
      />
    </>
  );
}
