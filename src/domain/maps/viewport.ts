import type { Bounds, Point, Size } from '@/types/geometry';

import { getCenteredBounds } from './geometry';

const LEVELS_PER_DOUBLING = 2;
const ROUNDING_TOLERANCE = 1e-6;
/** The distance that the map pans between two renders, in screen points. */
const CELL_SIZE = 128;
/** Covers the markers whose centre is just outside the screen. */
const OVERSCAN = 32;

/** A map transform, quantized so that it changes only a few times in a gesture. */
export type ViewportCell = { scale: number; column: number; row: number };

/**
 * Returns the scale of the highest zoom level not above `exactScale`, so markers that are apart at
 * that level are apart on the screen. Level 0 has `overviewScale`.
 */
export function quantizeScale(exactScale: number, overviewScale: number): number {
  'worklet';
  const level = Math.log2(exactScale / overviewScale) * LEVELS_PER_DOUBLING;
  return overviewScale * 2 ** (Math.floor(level + ROUNDING_TOLERANCE) / LEVELS_PER_DOUBLING);
}

/** `center` is in map pixels. */
export function quantizeViewport(
  center: Point,
  exactScale: number,
  overviewScale: number,
): ViewportCell {
  'worklet';
  const scale = quantizeScale(exactScale, overviewScale);
  return {
    scale,
    column: Math.round((center.x * scale) / CELL_SIZE),
    row: Math.round((center.y * scale) / CELL_SIZE),
  };
}

export function isSameCell(left: ViewportCell, right: ViewportCell): boolean {
  'worklet';
  return left.scale === right.scale && left.column === right.column && left.row === right.row;
}

/** Returns bounds that contain what a screen of `size` shows from any position within `cell`. */
export function getViewportBounds({ scale, column, row }: ViewportCell, size: Size): Bounds {
  const margin = CELL_SIZE + 2 * OVERSCAN;
  return getCenteredBounds(
    { x: (column * CELL_SIZE) / scale, y: (row * CELL_SIZE) / scale },
    { width: (size.width + margin) / scale, height: (size.height + margin) / scale },
  );
}
