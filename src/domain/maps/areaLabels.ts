import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import type { Bounds, Point, Size } from '@/types/geometry';
import type { MapArea } from '@/types/map';

import {
  expandBounds,
  getCenteredBounds,
  getDistance,
  hasIntersection,
  isWithinBounds,
} from './geometry';
import { MARKER_SPACING } from './markerSizes';
import { createNeighborGrid, type RangeQuery } from './spatialIndex';

/** A longer name is broken into two lines. */
const MAX_LINE_LENGTH = 16;
/** In screen points, like the other label dimensions. */
const CHARACTER_WIDTH = 7;
const LINE_HEIGHT = 17;
/** The label's own padding, and a tolerance for wide letters and enlarged text. */
const PADDING: Size = { width: 22, height: 4 };
const LABEL_SPACING = 14;
export const MAX_LABEL_WIDTH = 200;

/** Neighbouring areas are about 400 map pixels apart, so a larger offset would name another one. */
const MAX_OFFSET_PX = 200;
const AXIS_OFFSETS = [0, 16, -16, 32, -32, 48, -48];
const ORIGIN: Point = { x: 0, y: 0 };
/** The positions of a label relative to its area, in screen points, nearest first. */
const OFFSETS = sortBy(
  AXIS_OFFSETS.flatMap((x) => AXIS_OFFSETS.map((y) => ({ x, y }))),
  (offset) => getDistance(ORIGIN, offset),
);

/** The centre and `bounds` are in map pixels. */
export type AreaLabelLayout = Point & { area: MapArea; lines: string[]; bounds: Bounds };

function getMaxLength(lines: string[]): number {
  return Math.max(...lines.map(({ length }) => length));
}

/** Breaks a long `name` at the space that gives the narrowest label. */
function splitName(name: string): string[] {
  if (name.length <= MAX_LINE_LENGTH) return [name];
  const words = name.split(' ');
  const splits = words
    .slice(1)
    .map((_, index) => [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')]);
  return minBy(splits, getMaxLength) ?? [name];
}

/** Returns the label of `area`, centred on it. */
export function createLabel(area: MapArea, scale: number): AreaLabelLayout {
  const lines = splitName(area.name);
  const width = Math.min(getMaxLength(lines) * CHARACTER_WIDTH + PADDING.width, MAX_LABEL_WIDTH);
  const height = lines.length * LINE_HEIGHT + PADDING.height;
  const bounds = getCenteredBounds(area, { width: width / scale, height: height / scale });
  return { x: area.x, y: area.y, area, lines, bounds };
}

/** Returns the bounds within which the centre of a marker of `markerSize` would overlap `label`. */
export function getCollisionBounds(
  label: AreaLabelLayout,
  scale: number,
  markerSize = MARKER_SPACING,
): Bounds {
  return expandBounds(label.bounds, markerSize / 2 / scale);
}

function offsetLabel(label: AreaLabelLayout, offset: Point, scale: number): AreaLabelLayout {
  const [minX, minY, maxX, maxY] = label.bounds;
  const center = { x: label.x + offset.x / scale, y: label.y + offset.y / scale };
  const bounds = getCenteredBounds(center, { width: maxX - minX, height: maxY - minY });
  return { ...label, ...center, bounds };
}

/**
 * Puts each label on or beside its area, clear of the markers and of the other labels, and omits
 * one that fits nowhere. Areas with more loot zones take their positions first.
 */
export function layOutLabels(
  areas: readonly MapArea[],
  scale: number,
  queryMarkers: RangeQuery<Point>,
): AreaLabelLayout[] {
  const offsets = OFFSETS.filter((offset) => getDistance(ORIGIN, offset) <= MAX_OFFSET_PX * scale);
  const labels: AreaLabelLayout[] = [];

  function isUnobstructed(label: AreaLabelLayout): boolean {
    const spacedBounds = expandBounds(label.bounds, LABEL_SPACING / scale);
    return (
      !labels.some(({ bounds }) => hasIntersection(bounds, spacedBounds)) &&
      queryMarkers(getCollisionBounds(label, scale)).length === 0
    );
  }

  for (const area of sortBy(areas, ({ lootZones }) => -lootZones.length)) {
    const label = createLabel(area, scale);
    const offset = offsets.find((candidate) =>
      isUnobstructed(offsetLabel(label, candidate, scale)),
    );
    if (offset) labels.push(offsetLabel(label, offset, scale));
  }
  return labels;
}

/** Returns a function that tests whether a marker at a position would overlap one of `labels`. */
export function createLabelHitTest(
  labels: readonly AreaLabelLayout[],
  scale: number,
): (position: Point) => boolean {
  const maxDistance = (MAX_LABEL_WIDTH / 2 + MARKER_SPACING) / scale;
  const grid = createNeighborGrid(
    maxDistance,
    labels.map((label) => ({ ...label, bounds: getCollisionBounds(label, scale) })),
  );
  return (position) =>
    grid.listCandidates(position).some(({ bounds }) => isWithinBounds(position, bounds));
}
