import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SearchableList } from '@/components/SearchableList';
import { ListSectionHeader } from '@/components/ui/ListSectionHeader';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { SPACING } from '@/constants/theme';
import { buildItemRows, type FarmingRow } from '@/domain/farming/farmingRows';
import { useItemSearch } from '@/hooks/useItemSearch';
import { useLocale } from '@/hooks/useLocale';

import { FarmingItemRow } from './FarmingItemRow';
import { NextRaidSection } from './NextRaidSection';
import type { FarmingOverview } from './useFarmingOverview';

type FarmingListProps = {
  overview: FarmingOverview;
  query: string;
  isSearching: boolean;
  onClearQuery(): void;
};

export function FarmingList({
  overview,
  query,
  isSearching,
  onClearQuery,
}: FarmingListProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const { index, areSourcesLoaded, neededItems, groupedRows } = overview;
  const items = useItemSearch(query);

  function renderRow(row: FarmingRow): ReactElement {
    if (row.kind === 'header') {
      return (
        <ListSectionHeader title={t(`farming.${row.group}`)} detail={formatNumber(row.itemCount)} />
      );
    }
    return (
      <View testID="farming-row" className="rounded-row bg-surface">
        <FarmingItemRow
          item={row.item}
          sourceIndex={index}
          fallbackSubtitle={areSourcesLoaded ? t('farming.sources.unknown') : undefined}
        />
      </View>
    );
  }

  return (
    <SearchableList
      query={query}
      isSearching={isSearching}
      data={isSearching ? buildItemRows(items) : groupedRows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item: row }) => renderRow(row)}
      paddingTop={SPACING.rowGap}
      ListHeaderComponent={<NextRaidSection neededItems={neededItems} index={index} />}
      ListEmptyComponent={<NoResultsState onClearFilters={onClearQuery} />}
    />
  );
}
