import clamp from 'lodash/clamp';

import type { Bounds, Point } from '@/types/geometry';
import type { MapPoint } from '@/types/map';

import { MARKER_SPACING } from './markerSizes';
import { createNeighborGrid } from './spatialIndex';

/** Half the width of the narrowest screen. */
const MAX_CLUSTER_RADIUS = 160;
/** Tuned on Dam, whose 7,000 points form about 20 markers in the first view. */
const RADIUS_FACTOR = 270;
const RADIUS_EXPONENT = 0.2;

/** A marker, at the position of `seed`. */
export type Cluster = Point & {
  /** The first of `points`. */
  seed: MapPoint;
  /** All of one type. */
  points: MapPoint[];
  /** Points of other types that lie under the marker. They are not part of its count. */
  coveredPoints: MapPoint[];
};

/** The points of one type, and the distance in screen points within which they are clustered. */
export type ClusterLayer = { points: readonly MapPoint[]; radius: number };

type ClusterOptions = {
  scale: number;
  /** A point under a label becomes a seed only when it can join no cluster. */
  isUnderLabel(point: Point): boolean;
};

/** Returns a radius in screen points that grows with the density of points on the screen. */
export function getClusterRadius(pointCount: number, bounds: Bounds, scale: number): number {
  const screenArea = (bounds[2] - bounds[0]) * (bounds[3] - bounds[1]) * scale ** 2;
  const radius = RADIUS_FACTOR * (pointCount / screenArea) ** RADIUS_EXPONENT;
  return clamp(radius, MARKER_SPACING, MAX_CLUSTER_RADIUS);
}

function clusterLayer(
  { points, radius }: ClusterLayer,
  earlierClusters: readonly Cluster[],
  { scale, isUnderLabel }: ClusterOptions,
): Cluster[] {
  const earlierGrid = createNeighborGrid(MARKER_SPACING / scale, earlierClusters);
  const layerGrid = createNeighborGrid<Cluster>(radius / scale);
  // An obstructed point joins a more distant cluster, except in a close view, where it separates.
  const extendedRadius = Math.max(2 * radius - MARKER_SPACING, radius);
  const extendedGrid = createNeighborGrid<Cluster>(extendedRadius / scale);
  const clusters: Cluster[] = [];

  function addCluster(seed: MapPoint): void {
    const cluster = { x: seed.x, y: seed.y, seed, points: [seed], coveredPoints: [] };
    clusters.push(cluster);
    layerGrid.addEntry(cluster);
    extendedGrid.addEntry(cluster);
  }

  const obstructedPoints: MapPoint[] = [];
  for (const point of points) {
    const cluster = layerGrid.findNearest(point);
    if (cluster) cluster.points.push(point);
    else if (earlierGrid.findNearest(point) || isUnderLabel(point)) obstructedPoints.push(point);
    else addCluster(point);
  }

  for (const point of obstructedPoints) {
    const members =
      extendedGrid.findNearest(point)?.points ?? earlierGrid.findNearest(point)?.coveredPoints;
    if (members) members.push(point);
    else addCluster(point);
  }
  return clusters;
}

/**
 * Clusters greedily, in the order of `layers`. A point joins the nearest cluster of its layer, or
 * else is covered by a marker of an earlier layer, or else becomes a seed. So no markers overlap.
 */
export function buildClusters(layers: readonly ClusterLayer[], options: ClusterOptions): Cluster[] {
  let clusters: Cluster[] = [];
  for (const layer of layers) clusters = clusters.concat(clusterLayer(layer, clusters, options));
  return clusters;
}
