import chunk from 'lodash/chunk';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { SearchableList } from '@/components/SearchableList';
import { CollapsibleSearchField } from '@/components/ui/CollapsibleSearchField';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { SearchToggleButton } from '@/components/ui/SearchToggleButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { compareToughness, isBoss } from '@/domain/bestiary/enemies';
import { useCollapsibleSearch } from '@/hooks/useCollapsibleSearch';
import { useDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { getLocalizedNames, useSearch } from '@/hooks/useSearch';
import { DATASETS } from '@/services/sync/datasets';
import type { Enemy } from '@/types/enemy';

import { BestiarySkeleton } from './BestiarySkeleton';
import { BossCard } from './BossCard';
import { EnemyCard } from './EnemyCard';

const TABS = ['enemies', 'bosses'] as const;

/** Returns the enemies that match `query`; for a blank query, all of them, toughest first. */
function useEnemySearch(query: string): readonly Enemy[] {
  const { compareText, localizeText } = useLocale();
  const enemies = useDataset(DATASETS.enemies);
  const sortedEnemies = useMemo(
    () =>
      [...enemies].sort(
        (left, right) =>
          compareToughness(left, right) ||
          compareText(localizeText(left.name), localizeText(right.name)),
      ),
    [enemies, compareText, localizeText],
  );
  return useSearch(sortedEnemies, query, getLocalizedNames);
}

export function BestiaryScreen(): ReactNode {
  const { t } = useLocale();
  const search = useCollapsibleSearch();
  const [tab, setTab] = useState<(typeof TABS)[number]>('enemies');
  const query = search.query.trim();
  const enemies = useEnemySearch(query);

  const emptyState =
    query === '' ? (
      <EmptyState
        icon="skull-outline"
        title={t('bestiary.noBosses.title')}
        message={t('bestiary.noBosses.message')}
        action={{ label: t('bestiary.noBosses.action'), onPress: () => setTab('enemies') }}
      />
    ) : (
      <NoResultsState onClearFilters={() => search.setQuery('')} />
    );

  return (
    <Screen
      title={t('bestiary.title')}
      headerRight={<SearchToggleButton isOpen={search.isOpen} onPress={search.toggleSearch} />}
      requiredDatasets={[DATASETS.enemies]}
      skeleton={<BestiarySkeleton />}
    >
      <View className="gap-2 px-4 py-3">
        <CollapsibleSearchField search={search} placeholder={t('bestiary.searchPlaceholder')} />
        <SegmentedControl
          segments={TABS.map((value) => ({ value, label: t(`bestiary.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'enemies' && (
        <SearchableList
          query={query}
          isSearching={search.isOpen}
          data={chunk(enemies, 2)}
          keyExtractor={(row) => row.map(({ id }) => id).join()}
          renderItem={({ item: row }) => (
            <View className="flex-row gap-2">
              {row.map((enemy, columnIndex) => (
                <EnemyCard key={columnIndex} enemy={enemy} />
              ))}
              {row.length === 1 && <View className="flex-1" />}
            </View>
          )}
          ListEmptyComponent={emptyState}
        />
      )}
      {tab === 'bosses' && (
        <SearchableList
          query={query}
          isSearching={search.isOpen}
          data={enemies.filter(isBoss)}
          keyExtractor={({ id }) => id}
          renderItem={({ item: boss }) => <BossCard boss={boss} />}
          ListEmptyComponent={emptyState}
        />
      )}
    </Screen>
  );
}
