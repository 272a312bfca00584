import KDBush from 'kdbush';
import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import type { Bounds, Point } from '@/types/geometry';
import type { MapPoint, MapPointType } from '@/types/map';

import { getBoundsCenter, getDistance } from './geometry';

/** The smallest distance between two cluster markers, in screen points. */
export const MARKER_SPACING = 40;
const MAX_CLUSTER_RADIUS = 116;
/** Smaller than the default, because clustering runs thousands of short-range queries. */
const TREE_NODE_SIZE = 8;
/** Tuned on Dam, whose 7,000 points form about 20 clusters in the first view. */
const RADIUS_FACTOR = 270;
const RADIUS_EXPONENT = 0.2;
/** The rarer types claim their positions first. Extracts are never clustered. */
const CLUSTERED_TYPES: MapPointType[] = ['quest', 'enemy', 'spawn', 'landmark', 'loot'];

export type Cluster = {
  /** One of `points`. It gives the marker its position. */
  seed: MapPoint;
  /** All of one type. */
  points: MapPoint[];
  /** Points of other types that lie under the marker. They are not part of its count. */
  coveredPoints: MapPoint[];
};

type SpatialIndex<T> = { entries: readonly T[]; tree: KDBush };

function buildTree(positions: readonly Point[]): KDBush {
  const tree = new KDBush(positions.length, TREE_NODE_SIZE);
  for (const { x, y } of positions) tree.add(x, y);
  return tree.finish();
}

export function buildPointIndex(points: readonly MapPoint[]): SpatialIndex<MapPoint> {
  const entries = CLUSTERED_TYPES.flatMap((type) => points.filter((point) => point.type === type));
  return { entries, tree: buildTree(entries) };
}

/** Returns a radius in screen points that grows with the density of points on the screen. */
export function getClusterRadius(pointCount: number, bounds: Bounds, scale: number): number {
  const screenArea = (bounds[2] - bounds[0]) * (bounds[3] - bounds[1]) * scale ** 2;
  const radius = RADIUS_FACTOR * (pointCount / screenArea) ** RADIUS_EXPONENT;
  return clamp(radius, MARKER_SPACING, MAX_CLUSTER_RADIUS);
}

type ClusterOptions = {
  scale: number;
  /** In screen points; at least `MARKER_SPACING`. */
  radius: number;
  /** Other markers and labels. A point within one prefers a distant seed to becoming a seed. */
  obstacles: readonly Bounds[];
};

/**
 * Clusters greedily. A point joins the nearest seed of its type within `radius`, or else a seed of
 * another type within `MARKER_SPACING`, or else becomes a seed. So no two markers overlap.
 */
export function buildClusterIndex(
  { entries: points, tree }: SpatialIndex<MapPoint>,
  { scale, radius, obstacles }: ClusterOptions,
): SpatialIndex<Cluster> {
  const clusters: Cluster[] = [];
  const clusterIndexes = new Uint32Array(points.length);
  const joinCosts = new Float64Array(points.length).fill(Infinity);
  const obstructedIndexes = new Set(obstacles.flatMap((bounds) => tree.range(...bounds)));

  function addSeed(seed: MapPoint): void {
    for (const index of tree.within(seed.x, seed.y, radius / scale)) {
      const point = points[index]!;
      const distance = getDistance(seed, point) * scale;
      const isSameType = point.type === seed.type;
      const joinCost = isSameType ? distance : radius + distance;
      if ((isSameType || distance < MARKER_SPACING) && joinCost < joinCosts[index]!) {
        joinCosts[index] = joinCost;
        clusterIndexes[index] = clusters.length;
      }
    }
    clusters.push({ seed, points: [], coveredPoints: [] });
  }

  points.forEach((point, index) => {
    if (joinCosts[index] === Infinity && !obstructedIndexes.has(index)) addSeed(point);
  });

  const seedTree = buildTree(clusters.map(({ seed }) => seed));
  // Equals `radius` when that is minimal, so that a close view still separates these points.
  const extendedRadius = (2 * radius - MARKER_SPACING) / scale;
  for (const index of obstructedIndexes) {
    if (joinCosts[index] !== Infinity) continue;
    const point = points[index]!;
    const candidates = seedTree
      .within(point.x, point.y, extendedRadius)
      .filter((candidate) => clusters[candidate]!.seed.type === point.type);
    const nearest = minBy(candidates, (candidate) => getDistance(clusters[candidate]!.seed, point));
    if (nearest === undefined) addSeed(point);
    else clusterIndexes[index] = nearest;
  }

  points.forEach((point, index) => {
    const cluster = clusters[clusterIndexes[index]!]!;
    if (point.type === cluster.seed.type) cluster.points.push(point);
    else cluster.coveredPoints.push(point);
  });
  return { entries: clusters, tree: buildTree(clusters.map(({ seed }) => seed)) };
}

/** Returns the clusters within `bounds`; if there are more than `maxCount`, the most central ones. */
export function queryClusters(
  { entries, tree }: SpatialIndex<Cluster>,
  bounds: Bounds,
  maxCount: number,
): Cluster[] {
  const clusters = tree.range(...bounds).map((index) => entries[index]!);
  if (clusters.length <= maxCount) return clusters;
  const center = getBoundsCenter(bounds);
  return sortBy(clusters, ({ seed }) => getDistance(seed, center)).slice(0, maxCount);
}
