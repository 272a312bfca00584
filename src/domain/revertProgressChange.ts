import keyBy from 'lodash/keyBy';

import type { PlayerProgress } from '@/types/progress';
import { setEntry } from '@/utils/collections';

import { getGoalId } from './goals/trackedGoals';
import { getInventoryQuantity, setInventoryQuantity } from './progress';

function listChangedKeys<T>(before: Record<string, T>, after: Record<string, T>): string[] {
  return Object.keys({ ...before, ...after }).filter((key) => before[key] !== after[key]);
}

/**
 * Returns `current` with the change from `before` to `after` reverted. Entries that the change did
 * not touch keep their current value, and inventory is reverted by difference.
 */
export function revertProgressChange(
  current: PlayerProgress,
  before: PlayerProgress,
  after: PlayerProgress,
): PlayerProgress {
  if (current === after) return before;

  function revertEntries<T>(
    getEntries: (progress: PlayerProgress) => Record<string, T>,
  ): Record<string, T> {
    const previousEntries = getEntries(before);
    return listChangedKeys(previousEntries, getEntries(after)).reduce(
      (entries, key) => setEntry(entries, key, previousEntries[key]),
      getEntries(current),
    );
  }

  let reverted: PlayerProgress = {
    ...current,
    overrides: revertEntries(({ overrides }) => overrides),
    quests: revertEntries(({ quests }) => quests),
    builtLevels: revertEntries(({ builtLevels }) => builtLevels),
    projects: revertEntries(({ projects }) => projects),
    goals: Object.values(revertEntries(({ goals }) => keyBy(goals, getGoalId))),
  };
  for (const itemId of listChangedKeys(before.inventory, after.inventory)) {
    const difference = getInventoryQuantity(before, itemId) - getInventoryQuantity(after, itemId);
    reverted = setInventoryQuantity(
      reverted,
      itemId,
      getInventoryQuantity(current, itemId) + difference,
    );
  }
  return reverted;
}
