import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { MapPoint } from '@/types/map';
import { appendToList } from '@/utils/collections';

import { getDistance } from './geometry';

const MAX_NEARBY_DISTANCE_PX = 250;
const MAX_NEARBY_COUNT = 6;
const MAX_ROUTE_STOP_COUNT = 20;

/** `firstPoint` stands for the group in names and icons. */
export type SimilarPoints = { key: string; firstPoint: MapPoint; points: MapPoint[] };

/** Returns what `point` marks: its quest, or else its kind. */
export function getSubjectKey(point: MapPoint): string {
  return point.questSlug ?? point.kind;
}

/** Groups `points` by `getKey`, and omits those whose key is `undefined`. */
export function groupPoints(
  points: readonly MapPoint[],
  getKey: (point: MapPoint) => string | undefined,
): SimilarPoints[] {
  const pointsByKey = new Map<string, MapPoint[]>();
  for (const point of points) {
    const key = getKey(point);
    if (key !== undefined) appendToList(pointsByKey, key, point);
  }
  return [...pointsByKey].map(([key, members]) => ({
    key,
    firstPoint: members[0]!,
    points: members,
  }));
}

/** Returns the nearest point of each other subject around `origin`, nearest first. */
export function listNearbyPoints(points: readonly MapPoint[], origin: MapPoint): MapPoint[] {
  const candidates = points.filter(
    (point) =>
      getDistance(point, origin) <= MAX_NEARBY_DISTANCE_PX &&
      getSubjectKey(point) !== getSubjectKey(origin),
  );
  const sortedCandidates = sortBy(candidates, (point) => getDistance(point, origin));
  return uniqBy(sortedCandidates, getSubjectKey).slice(0, MAX_NEARBY_COUNT);
}

/** Returns the points of the comma-separated `routePointIds`, in order, without unknown ids. */
export function resolveRouteStops(points: readonly MapPoint[], routePointIds: string): MapPoint[] {
  return uniq(routePointIds.split(','))
    .slice(0, MAX_ROUTE_STOP_COUNT)
    .flatMap((pointId) => points.find(({ id }) => id === pointId) ?? []);
}
