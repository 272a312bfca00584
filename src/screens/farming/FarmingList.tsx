import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ScreenList } from '@/components/ScreenList';
import { ListSectionHeader } from '@/components/ui/ListSectionHeader';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { SPACING } from '@/constants/theme';
import { buildItemRows, type FarmingRow } from '@/domain/farming/farmingRows';
import { useItemSearch } from '@/hooks/useItemSearch';
import { useLocale } from '@/hooks/useLocale';

import { FarmingItemRow } from './FarmingItemRow';
import { NextRaidSection } from './NextRaidSection';
import type { FarmingOverview } from './useFarmingOverview';

type FarmingListProps = { overview: FarmingOverview; query: string; onClearQuery(): void };

export function FarmingList({ overview, query, onClearQuery }: FarmingListProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const { index, areSourcesLoaded, neededItems, groupedRows } = overview;
  const items = useItemSearch(query);
  const isSearching = query !== '';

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
    <ScreenList
      data={isSearching ? buildItemRows(items) : groupedRows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item: row }) => renderRow(row)}
      scrollResetKey={query}
      paddingTop={SPACING.rowGap}
      ListHeaderComponent={
        isSearching ? null : <NextRaidSection neededItems={neededItems} index={index} />
      }
      ListEmptyComponent={isSearching ? <NoResultsState onClearFilters={onClearQuery} /> : null}
    />
  );
}
