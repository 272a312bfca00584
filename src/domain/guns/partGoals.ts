import type { PlayerProgress, TrackedGoal } from '@/types/progress';

import type { Catalog } from '../catalog';
import { listRequirements } from '../goals/requirements';
import { computeShortfalls, type Shortfall } from '../goals/shortfall';
import { findGoal, trackGoal } from '../goals/trackedGoals';
import { getInventoryQuantity } from '../progress';

export function createPartGoal(partId: string): TrackedGoal {
  return { kind: 'craft', refId: partId, quantity: 1, isGunPart: true };
}

export function isPartOwned(progress: PlayerProgress, partId: string): boolean {
  return getInventoryQuantity(progress, partId) > 0;
}

export function listUntrackedPartIds(
  progress: PlayerProgress,
  partIds: readonly string[],
): string[] {
  return partIds.filter((id) => !findGoal(progress, 'craft', id));
}

/** Adds a goal for each part that has none. */
export function trackParts(progress: PlayerProgress, partIds: readonly string[]): PlayerProgress {
  return listUntrackedPartIds(progress, partIds).map(createPartGoal).reduce(trackGoal, progress);
}

/** Returns what the keep list demands for `partIds` after `trackParts`, against the inventory. */
export function computePartShortfalls(
  catalog: Catalog,
  progress: PlayerProgress,
  partIds: readonly string[],
): Shortfall[] {
  const cost = listRequirements(catalog, trackParts(progress, partIds))
    .filter(({ goal }) => goal.kind === 'craft' && partIds.includes(goal.refId))
    .flatMap((requirement) => requirement.cost);
  return computeShortfalls(cost, progress.inventory);
}
