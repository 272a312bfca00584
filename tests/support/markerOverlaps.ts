import clamp from 'lodash/clamp';

import { getDistance, hasIntersection } from '@/domain/maps/geometry';
import type { MarkerLayout } from '@/domain/maps/markerLayout';
import { MARKER_SIZE, ROUTE_STOP_SIZE } from '@/domain/maps/markerSizes';
import type { Bounds, Point } from '@/types/geometry';

function getDistanceToBounds(point: Point, [minX, minY, maxX, maxY]: Bounds) {
  return getDistance(point, { x: clamp(point.x, minX, maxX), y: clamp(point.y, minY, maxY) });
}

/** Names each pair of elements of `layout` that overlap on the screen at `scale`. */
export function listOverlaps({ clusters, stopBadges, labels }: MarkerLayout, scale: number) {
  const markers = [
    ...clusters.map(({ x, y, seed }) => ({ x, y, id: seed.id, radius: MARKER_SIZE / 2 / scale })),
    ...stopBadges.map(({ x, y, stop }) => ({
      x,
      y,
      id: stop.id,
      radius: ROUTE_STOP_SIZE / 2 / scale,
    })),
  ].sort((left, right) => left.x - right.x);
  const overlaps: string[] = [];

  markers.forEach((marker, index) => {
    for (const other of markers.slice(index + 1)) {
      if (other.x - marker.x > MARKER_SIZE / scale) break;
      if (getDistance(marker, other) < marker.radius + other.radius) {
        overlaps.push(`${marker.id} and ${other.id} at scale ${scale}`);
      }
    }
  });
  labels.forEach(({ area, bounds }, index) => {
    for (const marker of markers) {
      if (getDistanceToBounds(marker, bounds) < marker.radius) {
        overlaps.push(`${area.name} and ${marker.id} at scale ${scale}`);
      }
    }
    for (const other of labels.slice(index + 1)) {
      if (hasIntersection(bounds, other.bounds)) {
        overlaps.push(`${area.name} and ${other.area.name} at scale ${scale}`);
      }
    }
  });
  return overlaps;
}
