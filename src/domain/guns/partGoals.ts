import type { PlayerProgress, TrackedGoal } from '@/types/progress';

import type { Catalog } from '../catalog';
import { listRequirements } from '../goals/requirements';
import { computeShortfalls, type Shortfall } from '../goals/shortfall';
import { findGoal, trackGoal } from '../goals/trackedGoals';
import { getInventoryQuantity, setKeepOverride } from '../progress';

export function createPartGoal(partId: string): TrackedGoal {
  return { kind: 'craft', refId: partId, quantity: 1 };
}

export function isPartOwned(progress: PlayerProgress, partId: string): boolean {
  return getInventoryQuantity(progress, partId) > 0;
}

/** Returns the owned `partIds` that have no override, and the others that have no craft goal. */
export function listUntrackedPartIds(
  progress: PlayerProgress,
  partIds: readonly string[],
): string[] {
  return partIds.filter((id) =>
    isPartOwned(progress, id) ? !progress.overrides[id] : !findGoal(progress, 'craft', id),
  );
}

function addPartGoals(progress: PlayerProgress, partIds: readonly string[]): PlayerProgress {
  return listUntrackedPartIds(progress, partIds)
    .filter((id) => !isPartOwned(progress, id))
    .map(createPartGoal)
    .reduce(trackGoal, progress);
}

/**
 * Adds a craft goal for each missing part. An owned part has no demand, so it gets a `keep`
 * override instead. Existing goals and overrides are unchanged.
 */
export function trackParts(
  progress: PlayerProgress,
  partIds: readonly string[],
  updatedAt: string,
): PlayerProgress {
  return listUntrackedPartIds(progress, partIds)
    .filter((id) => isPartOwned(progress, id))
    .reduce(
      (current, id) => setKeepOverride(current, id, { label: 'keep', updatedAt }),
      addPartGoals(progress, partIds),
    );
}

/** Returns what the keep list demands for `partIds` after `trackParts`, against the inventory. */
export function computePartShortfalls(
  catalog: Catalog,
  progress: PlayerProgress,
  partIds: readonly string[],
): Shortfall[] {
  const cost = listRequirements(catalog, addPartGoals(progress, partIds))
    .filter(({ goal }) => goal.kind === 'craft' && partIds.includes(goal.refId))
    .flatMap((requirement) => requirement.cost);
  return computeShortfalls(cost, progress.inventory);
}
