import memoize from 'lodash/memoize';

import type { Bounds } from '@/types/geometry';
import type { MapArea, MapPoint } from '@/types/map';

import { getLabelBounds, selectLabelledAreas } from './areaLabels';
import {
  buildClusterIndex,
  buildPointIndex,
  type Cluster,
  getClusterRadius,
  MARKER_SPACING,
  queryClusters,
} from './clusters';
import { getCenteredBounds, hasIntersection } from './geometry';

/** With the stops of a route and the selected point, at most 150 markers are mounted. */
const MAX_MARKER_COUNT = 129;

type MarkerSource = {
  points: readonly MapPoint[];
  areas: readonly MapArea[];
  playableBounds: Bounds;
  /** Areas are labelled from this scale on. */
  minLabelScale: number;
};

type VisibleMarkers = { clusters: Cluster[]; extracts: MapPoint[]; areas: MapArea[] };

type MarkerQuery = (bounds: Bounds, scale: number) => VisibleMarkers;

/** Returns a viewport query. It lays out the whole map once per scale, so a pan moves no marker. */
export function createMarkerQuery({
  points,
  areas,
  playableBounds,
  minLabelScale,
}: MarkerSource): MarkerQuery {
  const pointIndex = buildPointIndex(points);
  const allExtracts = points.filter(({ type }) => type === 'extract');

  function getExtractBounds(extract: MapPoint, scale: number): Bounds {
    const side = (2 * MARKER_SPACING) / scale;
    return getCenteredBounds(extract, { width: side, height: side });
  }

  const getLayout = memoize((scale: number) => {
    const labelledAreas = scale >= minLabelScale ? selectLabelledAreas(areas, scale) : [];
    const obstacles = [
      ...allExtracts.map((extract) => getExtractBounds(extract, scale)),
      ...labelledAreas.map((area) => getLabelBounds(area, scale, MARKER_SPACING)),
    ];
    const radius = getClusterRadius(points.length, playableBounds, scale);
    return {
      labelledAreas,
      clusterIndex: buildClusterIndex(pointIndex, { scale, radius, obstacles }),
    };
  });

  return (bounds, scale) => {
    const { labelledAreas, clusterIndex } = getLayout(scale);
    const extracts = allExtracts
      .filter((extract) => hasIntersection(getExtractBounds(extract, scale), bounds))
      .slice(0, MAX_MARKER_COUNT);
    return {
      clusters: queryClusters(clusterIndex, bounds, MAX_MARKER_COUNT - extracts.length),
      extracts,
      areas: labelledAreas.filter((area) => hasIntersection(getLabelBounds(area, scale), bounds)),
    };
  };
}
