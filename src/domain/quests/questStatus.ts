import type { PlayerProgress } from '@/types/progress';
import type { Quest } from '@/types/quest';

import { listAncestorQuests, listDescendantQuests, type QuestGraph } from './questGraph';

/** In display order. */
export const QUEST_STATUSES = ['active', 'available', 'locked', 'done'] as const;

export type QuestStatus = (typeof QUEST_STATUSES)[number];

/** The inputs from which the status of every quest derives. */
export type QuestContext = { graph: QuestGraph; progressById: PlayerProgress['quests'] };

function filterUnfinished(quests: readonly Quest[], { progressById }: QuestContext): Quest[] {
  return quests.filter(({ id }) => progressById[id]?.status !== 'done');
}

/** Returns the direct prerequisites of `questId` that are not done. */
export function listBlockingQuests(questId: string, context: QuestContext): Quest[] {
  return filterUnfinished(context.graph.prerequisitesById.get(questId) ?? [], context);
}

/** A done quest stays done when a patch gives it a new prerequisite. */
export function getQuestStatus(questId: string, context: QuestContext): QuestStatus {
  const storedStatus = context.progressById[questId]?.status ?? 'available';
  if (storedStatus === 'done') return 'done';
  return listBlockingQuests(questId, context).length > 0 ? 'locked' : storedStatus;
}

export function countQuestsByStatus(
  quests: readonly Quest[],
  context: QuestContext,
): Record<QuestStatus, number> {
  const counts = { active: 0, available: 0, locked: 0, done: 0 };
  for (const { id } of quests) counts[getQuestStatus(id, context)] += 1;
  return counts;
}

/** Returns the quests that `completePrerequisiteQuests` completes for `questId`. */
export function listUnfinishedAncestors(questId: string, context: QuestContext): Quest[] {
  return filterUnfinished(listAncestorQuests(context.graph, questId), context);
}

/** Returns the quests that `reopenQuest` locks for `questId`. */
export function listUnlockedDescendants(questId: string, context: QuestContext): Quest[] {
  return listDescendantQuests(context.graph, questId).filter(
    ({ id }) => getQuestStatus(id, context) !== 'locked',
  );
}
