import sortBy from 'lodash/sortBy';

import type { Bounds } from '@/types/geometry';
import type { MapArea } from '@/types/map';

import { getCenteredBounds, hasIntersection } from './geometry';

/** In screen points, like the other label dimensions. */
export const MAX_LABEL_WIDTH = 120;
const CHARACTER_WIDTH = 7;
const LINE_HEIGHT = 16;

/** Returns the estimated bounds of the label of `area` at `scale`, enlarged by `margin` in total. */
export function getLabelBounds(area: MapArea, scale: number, margin = 0): Bounds {
  const textWidth = area.name.length * CHARACTER_WIDTH;
  return getCenteredBounds(area, {
    width: (Math.min(textWidth, MAX_LABEL_WIDTH) + margin) / scale,
    height: (Math.ceil(textWidth / MAX_LABEL_WIDTH) * LINE_HEIGHT + margin) / scale,
  });
}

/** Returns the `areas` whose labels do not collide at `scale`. Areas with more loot zones win. */
export function selectLabelledAreas(areas: readonly MapArea[], scale: number): MapArea[] {
  const labelledAreas: MapArea[] = [];
  for (const area of sortBy(areas, ({ lootZones }) => -lootZones.length)) {
    const bounds = getLabelBounds(area, scale, 2 * LINE_HEIGHT);
    const hasCollision = labelledAreas.some((other) =>
      hasIntersection(bounds, getLabelBounds(other, scale)),
    );
    if (!hasCollision) labelledAreas.push(area);
  }
  return labelledAreas;
}
