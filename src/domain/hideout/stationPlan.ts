import clamp from 'lodash/clamp';

import type { HideoutLevel, HideoutStation } from '@/types/hideout';
import type { Ingredient } from '@/types/item';
import type { PlayerProgress } from '@/types/progress';

import { computeShortfalls } from '../goals/shortfall';
import { findGoal } from '../goals/trackedGoals';

export type StationPlan = {
  maxLevel: number;
  builtLevel: number;
  /** Equal to `builtLevel` when the station is not tracked. */
  targetLevel: number;
  /** `undefined` when the station is at its maximum. */
  nextLevel: HideoutLevel | undefined;
  /** `nextLevel`, once the inventory covers its materials. */
  buildableLevel: HideoutLevel | undefined;
};

export function getMaxLevel({ levels }: HideoutStation): number {
  return levels.at(-1)?.level ?? 0;
}

export function isCostCovered(cost: readonly Ingredient[], progress: PlayerProgress): boolean {
  return computeShortfalls(cost, progress.inventory).every(
    ({ missingQuantity }) => missingQuantity === 0,
  );
}

/** The stored levels are clamped, since a patch may have lowered the maximum. */
export function getStationPlan(station: HideoutStation, progress: PlayerProgress): StationPlan {
  const maxLevel = getMaxLevel(station);
  const builtLevel = Math.min(progress.builtLevels[station.id] ?? 0, maxLevel);
  const goal = findGoal(progress, 'hideout', station.id);
  const targetLevel = clamp(goal?.targetLevel ?? 0, builtLevel, maxLevel);
  const nextLevel = station.levels.find(({ level }) => level > builtLevel);
  // Coins are not in the inventory, so a level without materials is offered only while tracked.
  const isBuildable =
    nextLevel !== undefined &&
    (nextLevel.cost.length > 0
      ? isCostCovered(nextLevel.cost, progress)
      : targetLevel > builtLevel);

  return {
    maxLevel,
    builtLevel,
    targetLevel,
    nextLevel,
    buildableLevel: isBuildable ? nextLevel : undefined,
  };
}
