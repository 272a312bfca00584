import type { Point } from '@/types/geometry';
import type { MapArea, MapSelection } from '@/types/map';

import { createLabel, getCollisionBounds } from './areaLabels';
import { getDistance, hasIntersection, isWithinBounds } from './geometry';
import type { MarkerLayout } from './markerLayout';
import { MARKER_SIZE, SELECTED_MARKER_SIZE } from './markerSizes';

function applySelectedPoint(layout: MarkerLayout, point: Point, scale: number): MarkerLayout {
  const minDistance = (SELECTED_MARKER_SIZE + MARKER_SIZE) / 2 / scale;
  const isUncovered = (marker: Point): boolean => getDistance(marker, point) >= minDistance;
  return {
    clusters: layout.clusters.filter(isUncovered),
    stopBadges: layout.stopBadges.filter(isUncovered),
    labels: layout.labels.filter(
      (label) => !isWithinBounds(point, getCollisionBounds(label, scale, SELECTED_MARKER_SIZE)),
    ),
  };
}

function applySelectedArea(layout: MarkerLayout, area: MapArea, scale: number): MarkerLayout {
  const label = createLabel(area, scale);
  const collisionBounds = getCollisionBounds(label, scale);
  const otherLabels = layout.labels.filter(
    (other) => other.area !== area && !hasIntersection(other.bounds, label.bounds),
  );
  return {
    ...layout,
    clusters: layout.clusters.filter((cluster) => !isWithinBounds(cluster, collisionBounds)),
    labels: [...otherLabels, label],
  };
}

/**
 * Returns `layout` without the markers and labels that `selection` would overlap, and with the
 * label of a selected area centred on it. Nothing else moves.
 */
export function applySelection(
  layout: MarkerLayout,
  selection: MapSelection | undefined,
  scale: number,
): MarkerLayout {
  if (selection?.kind === 'point') return applySelectedPoint(layout, selection.point, scale);
  if (selection?.kind === 'area') return applySelectedArea(layout, selection.area, scale);
  return layout;
}
