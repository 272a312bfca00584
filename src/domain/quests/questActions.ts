import clamp from 'lodash/clamp';

import type { PlayerProgress, QuestProgress } from '@/types/progress';
import type { Quest, QuestObjective } from '@/types/quest';
import { setEntry } from '@/utils/collections';

import { trackGoal, untrackGoal } from '../goals/trackedGoals';
import { consumeIngredients } from '../progress';
import { listDescendantQuests, type QuestGraph } from './questGraph';
import { listUnfinishedAncestors } from './questStatus';

const INITIAL_QUEST_PROGRESS: QuestProgress = { status: 'available', objectiveCounts: {} };

function getQuestProgress(progress: PlayerProgress, questId: string): QuestProgress {
  return progress.quests[questId] ?? INITIAL_QUEST_PROGRESS;
}

function updateQuest(
  progress: PlayerProgress,
  questId: string,
  fields: Partial<QuestProgress>,
): PlayerProgress {
  const questProgress = { ...getQuestProgress(progress, questId), ...fields };
  return { ...progress, quests: setEntry(progress.quests, questId, questProgress) };
}

/** Sets each of `quests` to done, fills its mandatory objectives and removes its goal. */
function markQuestsDone(progress: PlayerProgress, quests: readonly Quest[]): PlayerProgress {
  const progressById = { ...progress.quests };
  for (const quest of quests) {
    const objectiveCounts = { ...getQuestProgress(progress, quest.id).objectiveCounts };
    for (const { id, target, isOptional, choice } of quest.objectives) {
      if (!isOptional && !choice) objectiveCounts[id] = target;
    }
    progressById[quest.id] = { status: 'done', objectiveCounts };
  }
  const goals = progress.goals.filter(
    ({ kind, refId }) => kind !== 'quest' || progressById[refId]?.status !== 'done',
  );
  return { ...progress, quests: progressById, goals };
}

/** Sets `questId` to active and tracks it. */
export function startQuest(progress: PlayerProgress, questId: string): PlayerProgress {
  const started = updateQuest(progress, questId, { status: 'active' });
  return trackGoal(started, { kind: 'quest', refId: questId });
}

/** Deletes the status, the objective counts and the goal of `questId`. */
export function resetQuest(progress: PlayerProgress, questId: string): PlayerProgress {
  const quests = setEntry(progress.quests, questId, undefined);
  return untrackGoal({ ...progress, quests }, { kind: 'quest', refId: questId });
}

/** Sets the count of `objective`, clamped to its target. A positive count starts an available quest. */
export function setObjectiveCount(
  progress: PlayerProgress,
  questId: string,
  objective: QuestObjective,
  count: number,
): PlayerProgress {
  const { status, objectiveCounts } = getQuestProgress(progress, questId);
  const storedCount = clamp(count, 0, objective.target) || undefined;
  const updated = updateQuest(progress, questId, {
    objectiveCounts: setEntry(objectiveCounts, objective.id, storedCount),
  });
  return status === 'available' && count > 0 ? startQuest(updated, questId) : updated;
}

/** Sets `quest` to done and subtracts its required items from the inventory. */
export function completeQuest(progress: PlayerProgress, quest: Quest): PlayerProgress {
  if (getQuestProgress(progress, quest.id).status === 'done') return progress;
  return consumeIngredients(markQuestsDone(progress, [quest]), quest.requiredItems);
}

/** Sets every ancestor of `questId` to done and starts `questId`. The inventory is unchanged. */
export function completePrerequisiteQuests(
  progress: PlayerProgress,
  questId: string,
  graph: QuestGraph,
): PlayerProgress {
  const ancestors = listUnfinishedAncestors(questId, { graph, progressById: progress.quests });
  return startQuest(markQuestsDone(progress, ancestors), questId);
}

/**
 * Starts the done quest `questId` again and locks its descendants. A descendant that was in progress
 * keeps its objective counts. The inventory is unchanged.
 */
export function reopenQuest(
  progress: PlayerProgress,
  questId: string,
  graph: QuestGraph,
): PlayerProgress {
  const progressById = setEntry(progress.quests, questId, undefined);
  for (const { id } of listDescendantQuests(graph, questId)) {
    const { status, objectiveCounts } = getQuestProgress(progress, id);
    if (status === 'done') delete progressById[id];
    if (status === 'active') progressById[id] = { status: 'available', objectiveCounts };
  }
  return startQuest({ ...progress, quests: progressById }, questId);
}
