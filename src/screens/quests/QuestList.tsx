import { type ReactElement, type ReactNode, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { RemovedRecordRow } from '@/components/RemovedRecordRow';
import { SearchableList } from '@/components/SearchableList';
import { ListGroupRow } from '@/components/ui/ListGroupRow';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { listRemovedRecordIds } from '@/domain/goals/removedRecords';
import {
  addRemovedQuestRows,
  buildQuestRows,
  type QuestListRow,
} from '@/domain/quests/questListRows';
import { useCatalog } from '@/hooks/useCatalog';
import { useProgressStore } from '@/stores/progressStore';
import type { Quest } from '@/types/quest';
import { toggleValue } from '@/utils/collections';

import { QuestRow } from './QuestRow';
import { TraderHeader } from './TraderHeader';
import { useQuestContext } from './useQuestContext';

type QuestListProps = {
  quests: readonly Quest[];
  query: string;
  isSearching: boolean;
  /** Identifies the current query and filters; empty when there are none. */
  filterKey: string;
  onClearFilters(): void;
};

export function QuestList({
  quests,
  query,
  isSearching,
  filterKey,
  onClearFilters,
}: QuestListProps): ReactNode {
  const catalog = useCatalog();
  const context = useQuestContext();
  const removedQuestIds = useProgressStore(
    useShallow((progress) => listRemovedRecordIds('quest', catalog, progress)),
  );
  // Collapsing applies to one `filterKey`, so that it never hides the results of a new search.
  const [collapsed, setCollapsed] = useState<{ filterKey: string; traderIds: string[] }>();
  const collapsedTraderIds = collapsed?.filterKey === filterKey ? collapsed.traderIds : [];
  const questRows = buildQuestRows(quests, collapsedTraderIds, context);
  const rows =
    filterKey === '' ? addRemovedQuestRows(questRows, removedQuestIds, context) : questRows;

  function toggleTrader(traderId: string): void {
    setCollapsed({ filterKey, traderIds: toggleValue(collapsedTraderIds, traderId) });
  }

  function renderRow({ item: row }: { item: QuestListRow }): ReactElement {
    switch (row.kind) {
      case 'trader':
        return (
          <TraderHeader
            progress={row}
            isExpanded={row.isExpanded}
            onToggle={() => toggleTrader(row.trader.id)}
          />
        );
      case 'quest':
        return (
          <ListGroupRow isFirst={row.isFirst} isLast={row.isLast}>
            <QuestRow quest={row.quest} />
          </ListGroupRow>
        );
      case 'removedQuest':
        return <RemovedRecordRow kind="quest" id={row.questId} className="mt-2" />;
    }
  }

  return (
    <SearchableList
      query={query}
      isSearching={isSearching}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
      scrollResetKey={filterKey}
      ItemSeparatorComponent={null}
      ListEmptyComponent={<NoResultsState onClearFilters={onClearFilters} />}
    />
  );
}
