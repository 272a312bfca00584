import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import type { Point } from '@/types/geometry';
import type { GameMap, MapPoint } from '@/types/map';

import { getDistance } from '../maps/geometry';
import type { MapSources } from './mapRanking';

/** The radius that one stop covers, as a fraction of the width of the playable area. */
const STOP_RADIUS_FRACTION = 0.04;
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

export function isSameFloor(left: Location, right: Location): boolean {
  return !left.floorId || !right.floorId || left.floorId === right.floorId;
}

function getStopRadius({ bounds: [minX, , maxX] }: GameMap): number {
  return (maxX - minX) * STOP_RADIUS_FRACTION;
}

function isNearby(left: Location, right: Location, radius: number): boolean {
  // The first comparison rejects most points without computing a distance.
  return (
    Math.abs(left.x - right.x) <= radius &&
    getDistance(left, right) <= radius &&
    isSameFloor(left, right)
  );
}

/** Returns a stop at the one of `points` that is nearest to `center`, if any is within `radius`. */
function createStop(
  kind: RouteStop['kind'],
  center: Location & { name?: string },
  points: MapPoint[],
  radius: number,
): RouteStop | undefined {
  const nearbyPoints = points.filter((point) => isNearby(point, center, radius));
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

function listStops(sources: MapSources, containers: MapPoint[], radius: number): RouteStop[] {
  const listClusterStops = (kind: RouteStop['kind'], points: MapPoint[]): RouteStop[] =>
    listClusterCenters(points, radius).flatMap(
      (center) => createStop(kind, center, points, radius) ?? [],
    );

  if (sources.questPoints.length > 0) return listClusterStops('quest', sources.questPoints);
  if (sources.itemPoints.length > 0) return listClusterStops('item', sources.itemPoints);
  if (sources.areas.length === 0) return listClusterStops('enemy', sources.enemyPoints);
  return sources.areas.flatMap((area) => createStop('area', area, containers, radius) ?? []);
}

/** Returns the densest stops for the most direct source in `sources`, no two of them overlapping. */
export function listCandidateStops(sources: MapSources, containers: MapPoint[]): RouteStop[] {
  const radius = getStopRadius(sources.map);
  const stops = sortBy(listStops(sources, containers, radius), ({ pointCount }) => -pointCount);
  const candidates: RouteStop[] = [];
  for (const stop of stops) {
    const isCovered = candidates.some(({ point }) => isNearby(point, stop.point, 2 * radius));
    if (!isCovered) candidates.push(stop);
  }
  return candidates.slice(0, MAX_CANDIDATE_COUNT);
}
