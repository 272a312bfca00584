import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import type { Quest } from '@/types/quest';
import type { TraderIdentity } from '@/types/trader';
import { bucketSortBy } from '@/utils/collections';

import {
  countQuestsByStatus,
  getQuestStatus,
  QUEST_STATUSES,
  type QuestContext,
} from './questStatus';

export type TraderProgress = { trader: TraderIdentity; doneCount: number; questCount: number };

export type QuestListRow = { key: string } & (
  | ({ kind: 'trader'; isExpanded: boolean } & TraderProgress)
  | { kind: 'quest'; quest: Quest; isFirst: boolean; isLast: boolean }
  | { kind: 'removedQuest'; questId: string }
);

/** Returns the `quests` that can be done on `mapId`, which includes those that name no map. */
export function filterQuestsByMap(
  quests: readonly Quest[],
  mapId: string | undefined,
): readonly Quest[] {
  if (mapId === undefined) return quests;
  return quests.filter(({ mapIds }) => mapIds.length === 0 || mapIds.includes(mapId));
}

/** Groups all quests by trader. The trader with the most quests is first. */
function groupQuestsByTrader({ graph }: QuestContext): Quest[][] {
  const groups = Object.values(groupBy(graph.orderedQuests, ({ trader }) => trader.id));
  return sortBy(groups, (quests) => -quests.length);
}

/**
 * Returns a header per trader, followed by that trader's `visibleQuests` by status, then by chain
 * depth. A header counts all quests of its trader, visible or not.
 */
export function buildQuestRows(
  visibleQuests: readonly Quest[],
  collapsedTraderIds: readonly string[],
  context: QuestContext,
): QuestListRow[] {
  const visibleIds = new Set(visibleQuests.map(({ id }) => id));

  return groupQuestsByTrader(context).flatMap((traderQuests) => {
    const quests = bucketSortBy(
      traderQuests.filter(({ id }) => visibleIds.has(id)),
      ({ id }) => QUEST_STATUSES.indexOf(getQuestStatus(id, context)),
    );
    const trader = quests[0]?.trader;
    if (!trader) return [];

    const isExpanded = !collapsedTraderIds.includes(trader.id);
    const header: QuestListRow = {
      key: `trader:${trader.id}`,
      kind: 'trader',
      trader,
      isExpanded,
      doneCount: countQuestsByStatus(traderQuests, context).done,
      questCount: traderQuests.length,
    };
    if (!isExpanded) return [header];

    const questRows = quests.map((quest, index): QuestListRow => ({
      key: `quest:${quest.id}`,
      kind: 'quest',
      quest,
      isFirst: index === 0,
      isLast: index === quests.length - 1,
    }));
    return [header, ...questRows];
  });
}

function buildRemovedQuestRow(questId: string): QuestListRow {
  return { key: `quest:${questId}`, kind: 'removedQuest', questId };
}

/** Puts the unfinished removed quests before `rows`, where the player notices them, and the done ones after. */
export function addRemovedQuestRows(
  rows: readonly QuestListRow[],
  removedQuestIds: readonly string[],
  { progressById }: QuestContext,
): QuestListRow[] {
  const [doneIds, unfinishedIds] = partition(
    removedQuestIds,
    (id) => progressById[id]?.status === 'done',
  );
  return [
    ...unfinishedIds.map(buildRemovedQuestRow),
    ...rows,
    ...doneIds.map(buildRemovedQuestRow),
  ];
}
