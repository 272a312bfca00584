import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { ItemRow } from '@/components/items/ItemRow';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { IconButton } from '@/components/ui/IconButton';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SearchField, type SearchFieldHandle } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import {
  computeValuePerKg,
  ITEM_SORT_ORDERS,
  type ItemSortOrder,
} from '@/domain/items/itemSorting';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS, KEEP_RULE_DATASETS } from '@/services/sync/datasets';
import type { Item } from '@/types/item';
import type { TabScreenProps } from '@/types/navigation';

import { ItemFilterBar } from './ItemFilterBar';
import { type ItemFilters, useFilteredItems } from './useFilteredItems';

export function ItemsScreen({ navigation, route }: TabScreenProps<'Items'>): ReactNode {
  const { t } = useLocale();
  const itemCount = useCatalog().items.length;
  const searchRef = useRef<SearchFieldHandle>(null);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<ItemFilters>({});
  const [sortOrder, setSortOrder] = useState<ItemSortOrder>('name');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const appliedQuery = query.trim();
  const items = useFilteredItems(appliedQuery, filters, sortOrder);
  const isSearching = appliedQuery !== '';
  const shouldFocusSearch = route.params?.shouldFocusSearch;

  useEffect(() => {
    if (!shouldFocusSearch) return;
    // The tab's native view is attached in the next frame; before that it cannot take the focus.
    const frame = requestAnimationFrame(() => {
      setQuery('');
      setFilters({});
      searchRef.current?.focus();
      navigation.setParams({ shouldFocusSearch: undefined });
    });
    return () => cancelAnimationFrame(frame);
  }, [navigation, shouldFocusSearch]);

  function clearFilters(): void {
    setQuery('');
    setFilters({});
  }

  function formatSortValue(item: Item): string | undefined {
    const value = sortOrder === 'valuePerKg' ? computeValuePerKg(item) : undefined;
    return value === undefined ? undefined : t('items.valuePerKg', { value });
  }

  return (
    <Screen
      title={t('items.title')}
      headerRight={
        <IconButton
          icon="sort"
          accessibilityLabel={t('items.sortTitle')}
          onPress={() => setIsSortSheetOpen(true)}
        />
      }
      requiredDatasets={[DATASETS.items]}
      optionalDatasets={KEEP_RULE_DATASETS}
    >
      <View className="gap-1.5 px-4 pb-2 pt-3">
        <SearchField
          ref={searchRef}
          value={query}
          onChangeText={setQuery}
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
      <ScreenList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ItemRow item={item} isReasonVisible={isSearching} detail={formatSortValue(item)} />
        )}
        scrollResetKey={JSON.stringify([appliedQuery, filters, sortOrder])}
        ListEmptyComponent={<NoResultsState onClearFilters={clearFilters} />}
      />
      <OptionSheet
        title={t('items.sortTitle')}
        isOpen={isSortSheetOpen}
        onClose={() => setIsSortSheetOpen(false)}
        options={ITEM_SORT_ORDERS.map((value) => ({
          value,
          label: t(`items.sortOrders.${value}`),
        }))}
        value={sortOrder}
        onChange={setSortOrder}
      />
    </Screen>
  );
}
