import mapKeys from 'lodash/mapKeys';

import type { QuestProgress } from '@/types/progress';
import type { Quest } from '@/types/quest';
import type { NamedRecord } from '@/types/record';
import type { ReferenceMapper } from '@/types/reference';

/** An objective id is unique only within its quest, so a reference is `<questId>/<objectiveId>`. */
function getReferencePrefix(questId: string): string {
  return `${questId.replaceAll('/', '%2F')}/`;
}

/** Names each objective by its quest, its text and its index among the objectives with that text. */
export function listObjectiveReferences({ id: questId, name, objectives }: Quest): NamedRecord[] {
  const countsByText = new Map<string, number>();
  return objectives.map(({ id, text }) => {
    const occurrenceIndex = countsByText.get(text.en) ?? 0;
    countsByText.set(text.en, occurrenceIndex + 1);
    return {
      id: getReferencePrefix(questId) + id,
      name: { en: `${name.en}/${text.en}/${occurrenceIndex}` },
    };
  });
}

export function mapObjectiveReferences(
  questProgress: QuestProgress,
  questId: string,
  mapId: ReferenceMapper,
): QuestProgress {
  const prefix = getReferencePrefix(questId);
  const objectiveCounts = mapKeys(questProgress.objectiveCounts, (_, objectiveId) => {
    const referenceId = mapId('objective', prefix + objectiveId);
    return referenceId.slice(referenceId.indexOf('/') + 1);
  });
  return { ...questProgress, objectiveCounts };
}
