import sumBy from 'lodash/sumBy';

import type { QuestProgress } from '@/types/progress';
import type { Quest, QuestObjective } from '@/types/quest';
import { appendToList } from '@/utils/collections';

type ObjectiveCounts = QuestProgress['objectiveCounts'];

/** Satisfied by `requiredCount` of its options. An objective outside a choice is a group of one. */
export type ObjectiveGroup = { id: string; requiredCount: number; options: QuestObjective[][] };

/** Unlike lodash's `groupBy`, this keeps the source order of numeric keys. */
function groupInOrder(
  objectives: readonly QuestObjective[],
  getKey: (objective: QuestObjective) => string,
): Map<string, QuestObjective[]> {
  const groups = new Map<string, QuestObjective[]>();
  for (const objective of objectives) appendToList(groups, getKey(objective), objective);
  return groups;
}

export function groupObjectives(objectives: readonly QuestObjective[]): ObjectiveGroup[] {
  const membersByGroupId = groupInOrder(objectives, ({ id, choice }) => choice?.groupId ?? id);
  return Array.from(membersByGroupId, ([groupId, members]) => {
    const options = [...groupInOrder(members, ({ id, choice }) => choice?.optionId ?? id).values()];
    const requiredCount = Math.min(members[0]?.choice?.requiredCount ?? 1, options.length);
    return { id: groupId, requiredCount, options };
  });
}

/** Returns the count of `objective`, at most its target, which a patch may have lowered. */
export function getObjectiveCount(objective: QuestObjective, counts: ObjectiveCounts = {}): number {
  return Math.min(counts[objective.id] ?? 0, objective.target);
}

/** Counts finished and required objectives. Optional ones are excluded; a choice counts as many as it needs. */
export function countRequiredObjectives(
  quest: Quest,
  questProgress: QuestProgress | undefined,
): { current: number; total: number } {
  const groups = groupObjectives(quest.objectives.filter(({ isOptional }) => !isOptional));
  const isFinished = (objective: QuestObjective): boolean =>
    getObjectiveCount(objective, questProgress?.objectiveCounts) === objective.target;

  return {
    current: sumBy(groups, ({ options, requiredCount }) =>
      Math.min(options.filter((option) => option.every(isFinished)).length, requiredCount),
    ),
    total: sumBy(groups, 'requiredCount'),
  };
}
