import { getBoundsCenter } from '@/domain/maps/geometry';
import type { Bounds } from '@/types/geometry';
import type { GameMap } from '@/types/map';

/** Returns the middle half of the width of `map`, so that a preview of any shape shows no map edge. */
export function getCenterStrip({ bounds }: GameMap): Bounds {
  const [minX, , maxX] = bounds;
  const { x, y } = getBoundsCenter(bounds);
  return [(minX + x) / 2, y, (x + maxX) / 2, y];
}
