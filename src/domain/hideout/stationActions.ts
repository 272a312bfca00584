import clamp from 'lodash/clamp';

import type { HideoutStation } from '@/types/hideout';
import type { PlayerProgress } from '@/types/progress';
import { setEntry } from '@/utils/collections';

import { findGoal, setTargetLevel } from '../goals/trackedGoals';
import { consumeIngredients } from '../progress';
import { getMaxLevel, getStationPlan } from './stationPlan';

/** Sets the built level of `station`, and removes its goal once reached. The inventory is unchanged. */
export function setBuiltLevel(
  progress: PlayerProgress,
  station: HideoutStation,
  level: number,
): PlayerProgress {
  const maxLevel = getMaxLevel(station);
  const storedLevel = clamp(level, 0, maxLevel) || undefined;
  const builtLevels = setEntry(progress.builtLevels, station.id, storedLevel);
  const targetLevel = findGoal(progress, 'hideout', station.id)?.targetLevel ?? 0;
  return setTargetLevel({ ...progress, builtLevels }, station.id, Math.min(targetLevel, maxLevel));
}

/** Raises `station` to its buildable level, if it has one, and subtracts the cost from the inventory. */
export function buildNextLevel(progress: PlayerProgress, station: HideoutStation): PlayerProgress {
  const { buildableLevel } = getStationPlan(station, progress);
  if (!buildableLevel) return progress;
  const built = setBuiltLevel(progress, station, buildableLevel.level);
  return consumeIngredients(built, buildableLevel.cost);
}

/** Deletes the built level and the goal of `stationId`. */
export function resetStation(progress: PlayerProgress, stationId: string): PlayerProgress {
  const builtLevels = setEntry(progress.builtLevels, stationId, undefined);
  return setTargetLevel({ ...progress, builtLevels }, stationId, 0);
}
