import type { PlayerProgress } from '@/types/progress';
import type { QuestObjective } from '@/types/quest';

import { createQuest } from './builders';

export function createObjective(id: string, fields: Partial<QuestObjective> = {}): QuestObjective {
  return { id, text: { en: id }, target: 1, itemIds: [], ...fields };
}

/** Returns one quest per entry of `prerequisiteIdsById`. */
export function createQuestChain(prerequisiteIdsById: Record<string, string[]>) {
  return Object.entries(prerequisiteIdsById).map(([id, prerequisiteIds]) =>
    createQuest(id, { prerequisiteIds }),
  );
}

export function createDoneQuests(...questIds: string[]): PlayerProgress['quests'] {
  return Object.fromEntries(questIds.map((id) => [id, { status: 'done', objectiveCounts: {} }]));
}
