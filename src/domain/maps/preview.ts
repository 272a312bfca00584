import clamp from 'lodash/clamp';

import type { Bounds, Point, Size } from '@/types/geometry';

import { getCenteredBounds, getEnclosingBounds } from './geometry';

/** The height of a route's preview relative to the route, which leaves room for its badges. */
const ROUTE_PADDING_FACTOR = 1.25;
const MIN_ROUTE_ASPECT_RATIO = 2 / 3;

/** Keeps a view of `viewLength` within the image along one axis, or centres a longer one on it. */
function clampCenter(center: number, viewLength: number, imageLength: number): number {
  const margin = Math.min(viewLength, imageLength) / 2;
  return clamp(center, margin, imageLength - margin);
}

/** Returns bounds of `viewSize` that are as close to `center` as the edges of the image allow. */
export function getPreviewBounds(center: Point, viewSize: Size, imageSize: Size): Bounds {
  const x = clampCenter(center.x, viewSize.width, imageSize.width);
  const y = clampCenter(center.y, viewSize.height, imageSize.height);
  return getCenteredBounds({ x, y }, viewSize);
}

/** Returns 1, or less when a square that contains `stops` would be wider than the image. */
export function getRouteAspectRatio(stops: readonly Point[], imageSize: Size): number {
  const [, minY, , maxY] = getEnclosingBounds(stops);
  const viewHeight = (maxY - minY) * ROUTE_PADDING_FACTOR;
  return clamp(imageSize.width / viewHeight, MIN_ROUTE_ASPECT_RATIO, 1);
}
