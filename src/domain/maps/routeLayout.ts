import type { Point } from '@/types/geometry';
import type { MapPoint } from '@/types/map';

import { getDistance } from './geometry';
import { ROUTE_STOP_SIZE } from './markerSizes';

/** In screen points. */
const BADGE_SPACING = ROUTE_STOP_SIZE + 2;
const DISPLACEMENT_STEP = 2;

/** The position of the badge of `stop`, in map pixels. */
export type StopBadgeLayout = Point & { stop: MapPoint; stopNumber: number };

/** Puts each badge on its stop, or moves it directly away from an earlier badge that it overlaps. */
export function layOutStopBadges(stops: readonly MapPoint[], scale: number): StopBadgeLayout[] {
  const badges: StopBadgeLayout[] = [];

  function findOverlappedBadge(position: Point): Point | undefined {
    return badges.find((badge) => getDistance(badge, position) < BADGE_SPACING / scale);
  }

  for (const stop of stops) {
    const badge = { x: stop.x, y: stop.y, stop, stopNumber: badges.length + 1 };
    const origin = findOverlappedBadge(badge) ?? badge;
    const angle = Math.atan2(badge.y - origin.y, badge.x - origin.x);
    while (findOverlappedBadge(badge)) {
      badge.x += (Math.cos(angle) * DISPLACEMENT_STEP) / scale;
      badge.y += (Math.sin(angle) * DISPLACEMENT_STEP) / scale;
    }
    badges.push(badge);
  }
  return badges;
}
