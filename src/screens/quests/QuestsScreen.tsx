import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { CollapsibleSearchField } from '@/components/ui/CollapsibleSearchField';
import { SearchToggleButton } from '@/components/ui/SearchToggleButton';
import { filterQuestsByMap } from '@/domain/quests/questListRows';
import { countQuestsByStatus, getQuestStatus } from '@/domain/quests/questStatus';
import { useCollapsibleSearch } from '@/hooks/useCollapsibleSearch';
import { useLocale } from '@/hooks/useLocale';
import { getLocalizedNames, useSearch } from '@/hooks/useSearch';
import type { Locale } from '@/i18n/locale';
import { formatTraderName } from '@/i18n/offerText';
import { DATASETS } from '@/services/sync/datasets';
import type { Quest } from '@/types/quest';
import { joinDetails } from '@/utils/joinDetails';

import { QuestFilterBar, type QuestFilters } from './QuestFilterBar';
import { QuestList } from './QuestList';
import { useQuestContext } from './useQuestContext';

function getQuestSearchNames(quest: Quest, locale: Locale): string[] {
  const { name } = quest.trader;
  return [...getLocalizedNames(quest, locale), formatTraderName(name, locale), name];
}

export function QuestsScreen(): ReactNode {
  const { t } = useLocale();
  const context = useQuestContext();
  const search = useCollapsibleSearch();
  const [filters, setFilters] = useState<QuestFilters>({});
  const query = search.query.trim();
  const matches = useSearch(context.graph.orderedQuests, query, getQuestSearchNames);
  const questsOnMap = filterQuestsByMap(matches, filters.mapId);
  const visibleQuests = questsOnMap.filter(
    ({ id }) => !filters.status || getQuestStatus(id, context) === filters.status,
  );

  function clearFilters(): void {
    search.setQuery('');
    setFilters({});
  }

  return (
    <Screen
      title={t('quests.title')}
      headerRight={<SearchToggleButton isOpen={search.isOpen} onPress={search.toggleSearch} />}
      requiredDatasets={[DATASETS.quests]}
    >
      <View className="gap-1.5 px-4 pt-2">
        <CollapsibleSearchField search={search} placeholder={t('quests.searchPlaceholder')} />
        <QuestFilterBar
          filters={filters}
          statusCounts={countQuestsByStatus(questsOnMap, context)}
          onChange={setFilters}
        />
      </View>
      <QuestList
        quests={visibleQuests}
        query={query}
        isSearching={search.isOpen}
        filterKey={joinDetails(query, filters.status, filters.mapId)}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}
