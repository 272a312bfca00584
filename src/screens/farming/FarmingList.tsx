import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { ScreenList } from '@/components/ScreenList';
import { ListSectionHeader } from '@/components/ui/ListSectionHeader';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { SPACING } from '@/constants/theme';
import { buildGroupedRows, buildItemRows, type FarmingRow } from '@/domain/farming/farmingRows';
import { listNeededItems } from '@/domain/farming/nextRaid';
import { useItemSearch } from '@/hooks/useItemSearch';
import { useKeepContext } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';

import { FarmingItemRow } from './FarmingItemRow';
import { NextRaidSection } from './NextRaidSection';
import { useAreSourcesLoaded } from './useAreSourcesLoaded';
import { useFarmingIndex } from './useFarmingIndex';

type FarmingListProps = { query: string; onClearQuery(): void };

export function FarmingList({ query, onClearQuery }: FarmingListProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const index = useFarmingIndex();
  const areSourcesLoaded = useAreSourcesLoaded();
  const keepContext = useKeepContext();
  const neededItems = useMemo(() => listNeededItems(keepContext), [keepContext]);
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
          fallbackSubtitle={areSourcesLoaded ? t('farming.sources.unknown') : undefined}
        />
      </View>
    );
  }

  return (
    <ScreenList
      data={isSearching ? buildItemRows(items) : buildGroupedRows(items, neededItems, index)}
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
