import type { Bounds, Point, Size } from '@/types/geometry';

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function getBoundsCenter([minX, minY, maxX, maxY]: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** Returns the smallest bounds that contain `points`, which must not be empty. */
export function getEnclosingBounds(points: readonly Point[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    bounds[0] = Math.min(bounds[0], x);
    bounds[1] = Math.min(bounds[1], y);
    bounds[2] = Math.max(bounds[2], x);
    bounds[3] = Math.max(bounds[3], y);
  }
  return bounds;
}

/** Returns the largest scale at which `bounds` fit into `size`; `Infinity` for a single point. */
export function getFittingScale([minX, minY, maxX, maxY]: Bounds, size: Size): number {
  return Math.min(size.width / (maxX - minX), size.height / (maxY - minY));
}

export function getCenteredBounds({ x, y }: Point, { width, height }: Size): Bounds {
  return [x - width / 2, y - height / 2, x + width / 2, y + height / 2];
}

/** Returns `bounds` enlarged by `margin` on each side. */
export function expandBounds(bounds: Bounds, margin: number): Bounds {
  return [bounds[0] - margin, bounds[1] - margin, bounds[2] + margin, bounds[3] + margin];
}

export function isWithinBounds({ x, y }: Point, bounds: Bounds): boolean {
  return x >= bounds[0] && x <= bounds[2] && y >= bounds[1] && y <= bounds[3];
}

export function hasIntersection(first: Bounds, second: Bounds): boolean {
  return (
    first[0] < second[2] && second[0] < first[2] && first[1] < second[3] && second[1] < first[3]
  );
}
