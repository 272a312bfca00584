import groupBy from 'lodash/groupBy';

import type { QuestProgress } from '@/types/progress';
import type { Quest } from '@/types/quest';

/** Counts finished and required objectives. Optional ones are excluded; a choice counts as many as it needs. */
export function countRequiredObjectives(
  quest: Quest,
  questProgress: QuestProgress | undefined,
): { current: number; total: number } {
  const requiredObjectives = quest.objectives.filter(({ isOptional }) => !isOptional);
  const groups = Object.values(
    groupBy(requiredObjectives, ({ id, choice }) => choice?.groupId ?? id),
  );
  let current = 0;
  let total = 0;
  for (const objectives of groups) {
    const requiredCount = objectives[0]?.choice?.requiredCount ?? 1;
    const finished = objectives.filter(
      ({ id, target }) => (questProgress?.objectiveCounts[id] ?? 0) >= target,
    );
    current += Math.min(finished.length, requiredCount);
    total += requiredCount;
  }
  return { current, total };
}
