import sumBy from 'lodash/sumBy';

import type { HideoutStation } from '@/types/hideout';

import { getStationPlan, type StationPlan } from './stationPlan';
import { computeShortfalls, type Shortfall } from '../goals/shortfall';
import type { KeepContext } from '../keep/keepContext';

export type HideoutPlan = {
  trackedStations: { station: HideoutStation; plan: StationPlan }[];
  /** The combined materials of all tracked levels. Their order does not depend on the inventory. */
  shortfalls: Shortfall[];
  /** The number of `shortfalls` that the inventory does not cover. */
  missingItemCount: number;
  /** The combined coin cost of all tracked levels. */
  coinCost: number;
  builtLevelCount: number;
  levelCount: number;
  isFullyBuilt: boolean;
};

function sumTrackedCoinCost(station: HideoutStation, plan: StationPlan): number {
  const trackedLevels = station.levels.filter(
    ({ level }) => level > plan.builtLevel && level <= plan.targetLevel,
  );
  return sumBy(trackedLevels, ({ coinCost = 0 }) => coinCost);
}

export function computeHideoutPlan({ catalog, progress, requirements }: KeepContext): HideoutPlan {
  const stations = catalog.stations.map((station) => ({
    station,
    plan: getStationPlan(station, progress),
  }));
  const trackedCost = requirements
    .filter(({ goal, isTracked }) => goal.kind === 'hideout' && isTracked)
    .flatMap(({ cost }) => cost);
  const shortfalls = computeShortfalls(trackedCost, progress.inventory);
  const builtLevelCount = sumBy(stations, ({ plan }) => plan.builtLevel);
  const levelCount = sumBy(stations, ({ plan }) => plan.maxLevel);

  return {
    trackedStations: stations.filter(({ plan }) => plan.targetLevel > plan.builtLevel),
    shortfalls,
    missingItemCount: shortfalls.filter(({ missingQuantity }) => missingQuantity > 0).length,
    coinCost: sumBy(stations, ({ station, plan }) => sumTrackedCoinCost(station, plan)),
    builtLevelCount,
    levelCount,
    isFullyBuilt: levelCount > 0 && builtLevelCount === levelCount,
  };
}
