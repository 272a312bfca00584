import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import type { Point } from '@/types/geometry';
import type { MapPoint } from '@/types/map';

import type { MapSources } from './mapRanking';
import { isSameFloor } from '../maps/floors';
import { getDistance } from '../maps/geometry';

/** The radius that one stop covers. Neighbouring areas are about 400 map pixels apart. */
const STOP_RADIUS_PX = 150;
const MAX_CANDIDATE_COUNT = 8;

export type RouteStop = {
  kind: 'quest' | 'item' | 'area' | 'enemy' | 'extract';
  point: MapPoint;
  /** The number of points of this `kind` that the stop covers, `point` included. */
  pointCount: number;
  /** Set for the kind `area`. */
  areaName?: string;
};

type Location = Point & { floorId?: string };

function isNearby(left: Location, right: Location, radius: number): boolean {
  // The first comparison rejects most points without computing a distance.
  return (
    Math.abs(left.x - right.x) <= radius &&
    getDistance(left, right) <= radius &&
    isSameFloor(left, right)
  );
}

/** Returns a stop at the one of `points` that is nearest to `center`, if any is within its radius. */
function createStop(
  kind: RouteStop['kind'],
  center: Location & { name?: string },
  points: MapPoint[],
): RouteStop | undefined {
  const nearbyPoints = points.filter((point) => isNearby(point, center, STOP_RADIUS_PX));
  const point = minBy(nearbyPoints, (nearbyPoint) => getDistance(nearbyPoint, center));
  return point && { kind, point, pointCount: nearbyPoints.length, areaName: center.name };
}

/** Divides the map into square cells and returns the centroids of those with the most `points`. */
function listClusterCenters(points: MapPoint[], cellSize: number): Location[] {
  const cells = groupBy(
    points,
    ({ x, y, floorId }) => `${floorId}/${Math.floor(x / cellSize)}/${Math.floor(y / cellSize)}`,
  );
  return sortBy(Object.values(cells), (cell) => -cell.length)
    .slice(0, 2 * MAX_CANDIDATE_COUNT)
    .map((cell) => ({ x: meanBy(cell, 'x'), y: meanBy(cell, 'y'), floorId: cell[0]?.floorId }));
}

function listStops(sources: MapSources, containers: MapPoint[]): RouteStop[] {
  const listClusterStops = (kind: RouteStop['kind'], points: MapPoint[]): RouteStop[] =>
    listClusterCenters(points, STOP_RADIUS_PX).flatMap(
      (center) => createStop(kind, center, points) ?? [],
    );

  if (sources.questPoints.length > 0) return listClusterStops('quest', sources.questPoints);
  if (sources.itemPoints.length > 0) return listClusterStops('item', sources.itemPoints);
  if (sources.areas.length === 0) return listClusterStops('enemy', sources.enemyPoints);
  return sources.areas.flatMap((area) => createStop('area', area, containers) ?? []);
}

/** Returns the densest stops for the most direct source in `sources`, no two of them overlapping. */
export function listCandidateStops(sources: MapSources, containers: MapPoint[]): RouteStop[] {
  const stops = sortBy(listStops(sources, containers), ({ pointCount }) => -pointCount);
  const candidates: RouteStop[] = [];
  for (const stop of stops) {
    const isCovered = candidates.some(({ point }) =>
      isNearby(point, stop.point, 2 * STOP_RADIUS_PX),
    );
    if (!isCovered) candidates.push(stop);
  }
  return candidates.slice(0, MAX_CANDIDATE_COUNT);
}
