import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';
import without from 'lodash/without';

import type { MapPoint } from '@/types/map';

import type { MapSources } from './mapRanking';
import { listCandidateStops, type RouteStop } from './routeStops';
import type { SourcePoints } from './sourcePoints';
import { isSameFloor } from '../maps/floors';
import { getDistance } from '../maps/geometry';

/** Every order of the stops is measured, so the cost grows with the factorial of this value. */
const MAX_STOP_COUNT = 4;

function listPermutations<T>(values: T[]): T[][] {
  if (values.length <= 1) return [values];
  return values.flatMap((first) =>
    listPermutations(without(values, first)).map((rest) => [first, ...rest]),
  );
}

function computeRouteLength(stops: RouteStop[]): number {
  return sum(stops.slice(1).map(({ point }, index) => getDistance(stops[index]!.point, point)));
}

/** Returns the `points` that satisfy `predicate`, or all of them when none does. */
function preferPoints(points: MapPoint[], predicate: (point: MapPoint) => boolean): MapPoint[] {
  return points.some(predicate) ? points.filter(predicate) : points;
}

/**
 * Returns the densest stop and its nearest neighbours on the same floor, in the order with the
 * shortest straight-line path to an extract, which is the last stop. Returns no stops when the map
 * has no source point or no extract.
 */
export function planRoute(
  sources: MapSources,
  { containers, extracts }: SourcePoints,
): RouteStop[] {
  const candidates = listCandidateStops(sources, containers);
  const densestPoint = candidates[0]?.point;
  if (!densestPoint) return [];

  const stops = sortBy(
    candidates.filter(({ point }) => isSameFloor(point, densestPoint)),
    ({ point }) => getDistance(point, densestPoint),
  ).slice(0, MAX_STOP_COUNT);
  // A hatch needs a key, which the player may not carry.
  const keylessExtracts = preferPoints(extracts, ({ kind }) => kind !== 'hatch');
  const lastStops = preferPoints(keylessExtracts, (point) => isSameFloor(point, densestPoint)).map(
    (point): RouteStop => ({ kind: 'extract', point, pointCount: 1 }),
  );

  const routes = listPermutations(stops).flatMap((orderedStops) =>
    lastStops.map((lastStop) => [...orderedStops, lastStop]),
  );
  return minBy(routes, computeRouteLength) ?? [];
}
