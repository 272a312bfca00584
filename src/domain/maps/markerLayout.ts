import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import type { Bounds } from '@/types/geometry';
import type { GameMap, MapPoint, MapPointType, PointGroup } from '@/types/map';
import { appendToList } from '@/utils/collections';

import { type AreaLabelLayout, createLabelHitTest, layOutLabels } from './areaLabels';
import { buildClusters, type Cluster, type ClusterLayer, getClusterRadius } from './clusters';
import { isOnFloor } from './floors';
import { listMarkedPoints } from './focus';
import { hasIntersection } from './geometry';
import { MARKER_SIZE } from './markerSizes';
import { layOutStopBadges, type StopBadgeLayout } from './routeLayout';
import { createRangeQuery } from './spatialIndex';

/** With the selected point, at most 150 markers are mounted. */
const MAX_CLUSTER_COUNT = 149;
/** Area names appear from this multiple of the scale of the first view. */
const LABEL_ZOOM_FACTOR = 1.25;
/** The rarer types take their positions first. */
const TYPE_ORDER: MapPointType[] = ['extract', 'quest', 'enemy', 'spawn', 'landmark', 'loot'];

type MarkerSource = {
  map: GameMap;
  floorId: string;
  /** The points of the floor that pass the filter. */
  points: readonly MapPoint[];
  group?: PointGroup;
  /** The scale of the first view. */
  overviewScale: number;
};

/** No two elements overlap. A route has `stopBadges` instead of `clusters`. */
export type MarkerLayout = {
  clusters: Cluster[];
  labels: AreaLabelLayout[];
  stopBadges: StopBadgeLayout[];
};

type MarkerQuery = (bounds: Bounds, scale: number) => MarkerLayout;

/** Omits the clusters nearest to the edges of `bounds`, which are outside the screen. */
function limitClusters(clusters: Cluster[], bounds: Bounds): Cluster[] {
  if (clusters.length <= MAX_CLUSTER_COUNT) return clusters;
  const [minX, minY, maxX, maxY] = bounds;
  return sortBy(clusters, ({ x, y }) => -Math.min(x - minX, maxX - x, y - minY, maxY - y)).slice(
    0,
    MAX_CLUSTER_COUNT,
  );
}

/** Returns a viewport query. It lays out the whole map once per scale, so a pan moves no marker. */
export function createMarkerQuery({
  map,
  floorId,
  points,
  group,
  overviewScale,
}: MarkerSource): MarkerQuery {
  const markedPoints = listMarkedPoints(points, group, floorId);
  const pointsByType = new Map<MapPointType, MapPoint[]>();
  for (const point of markedPoints) appendToList(pointsByType, point.type, point);
  const groupTypes = group?.points.map(({ type }) => type);
  const floorAreas = map.areas.filter((area) => isOnFloor(area, floorId));

  function listLayers(scale: number): ClusterLayer[] {
    const radius = getClusterRadius(markedPoints.length, map.bounds, scale);
    return union(groupTypes, TYPE_ORDER).map((type) => ({
      points: pointsByType.get(type) ?? [],
      // Extracts are clustered only where their markers would overlap.
      radius: type === 'extract' ? MARKER_SIZE : radius,
    }));
  }

  const layOutLevel = memoize((scale: number) => {
    const areas = scale >= overviewScale * LABEL_ZOOM_FACTOR ? floorAreas : [];
    // The first label pass reserves space, which the clusters avoid where they can. The second
    // moves or omits each label that a marker still overlaps.
    const initialLabels = layOutLabels(
      areas,
      scale,
      createRangeQuery(pointsByType.get('extract') ?? []),
    );
    const isUnderLabel = createLabelHitTest(initialLabels, scale);
    const queryClusters = createRangeQuery(
      buildClusters(listLayers(scale), { scale, isUnderLabel }),
    );
    const stopBadges = group?.isRoute ? layOutStopBadges(group.points, scale) : [];
    const queryMarkers = group?.isRoute ? createRangeQuery(stopBadges) : queryClusters;
    return { queryClusters, stopBadges, labels: layOutLabels(areas, scale, queryMarkers) };
  });

  return (bounds, scale) => {
    const { queryClusters, stopBadges, labels } = layOutLevel(scale);
    return {
      clusters: limitClusters(queryClusters(bounds), bounds),
      labels: labels.filter((label) => hasIntersection(label.bounds, bounds)),
      stopBadges,
    };
  };
}
