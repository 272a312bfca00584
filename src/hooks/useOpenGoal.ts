import type { TrackedGoal } from '@/types/progress';

import { useOpenScreen } from './useOpenScreen';

/** Returns a function that opens the screen of the game record that a goal refers to. */
export function useOpenGoal(): (goal: Pick<TrackedGoal, 'kind' | 'refId'>) => void {
  const openScreen = useOpenScreen();
  return ({ kind, refId }) => {
    if (kind === 'quest') openScreen('QuestDetail', { questId: refId });
    else if (kind === 'hideout') openScreen('Hideout', { stationId: refId });
    else if (kind === 'project') openScreen('Hideout', { projectId: refId });
    else openScreen('ItemDetail', { itemId: refId });
  };
}
