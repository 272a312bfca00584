import type { Bounds, Point, Size } from '@/types/geometry';

import { getCenteredBounds } from './geometry';

const LEVELS_PER_DOUBLING = 2;
/** The distance that the map pans between two renders, in screen points. */
const CELL_SIZE = 128;
/** Covers the markers whose centre is just outside the screen. */
const OVERSCAN = 32;

/** A map transform, quantized so that it changes only a few times in a gesture. */
export type ViewportCell = { scale: number; column: number; row: number };

/** `center` is in map pixels. The scale of the result is the highest level not above `exactScale`. */
export function quantizeViewport(center: Point, exactScale: number): ViewportCell {
  'worklet';
  const level = Math.floor(Math.log2(exactScale) * LEVELS_PER_DOUBLING);
  const scale = 2 ** (level / LEVELS_PER_DOUBLING);
  return {
    scale,
    column: Math.round((center.x * scale) / CELL_SIZE),
    row: Math.round((center.y * scale) / CELL_SIZE),
  };
}

/** Returns bounds that contain what a screen of `size` shows from any position within `cell`. */
export function getViewportBounds({ scale, column, row }: ViewportCell, size: Size): Bounds {
  const margin = CELL_SIZE + 2 * OVERSCAN;
  return getCenteredBounds(
    { x: (column * CELL_SIZE) / scale, y: (row * CELL_SIZE) / scale },
    { width: (size.width + margin) / scale, height: (size.height + margin) / scale },
  );
}
