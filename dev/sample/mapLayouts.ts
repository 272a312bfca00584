import { z } from 'zod';

import type { Point, Size } from '@/types/geometry';

import maps from './data/maps.json';
import { createRandom } from './mapRandom';
import { localizedTextSchema } from './schemas';

export const SAMPLE_MAP_SIZE: Size = { width: 1600, height: 2560 };

const areaStyleSchema = z.enum([
  'campus',
  'craters',
  'dishes',
  'fields',
  'halls',
  'houses',
  'meadow',
  'outpost',
  'panels',
  'pit',
  'tanks',
  'yard',
]);

const locationSchema = z.strictObject({
  x: z.int(),
  y: z.int(),
  floorId: z.string().optional(),
});

const areaLayoutSchema = locationSchema.extend({
  name: z.string(),
  style: areaStyleSchema,
  lootZones: z.array(z.string()),
  questIds: z.array(z.string()).default([]),
});

const mapLayoutSchema = z.strictObject({
  id: z.string(),
  name: localizedTextSchema,
  floorIds: z.array(z.string()).default(['surface']),
  areas: z.array(areaLayoutSchema),
  extracts: z.array(locationSchema.extend({ label: z.string(), kind: z.string() })),
  enemyIds: z.array(z.string()),
  boss: z.strictObject({ enemyId: z.string(), areaName: z.string() }).optional(),
  plantItemIds: z.array(z.string()),
  conditions: z.array(z.string()),
});

export type AreaStyle = z.output<typeof areaStyleSchema>;
export type AreaLayout = z.output<typeof areaLayoutSchema>;
export type MapLayout = z.output<typeof mapLayoutSchema>;

/** A building or ground feature, positioned at its centre. */
export type Structure = Point & Size & { angleDegrees: number };

export const MAP_LAYOUTS: MapLayout[] = mapLayoutSchema.array().parse(maps);

const MIN_STRUCTURE_COUNT = 3;
const VACANCY_RATE = 0.27;

type Grid = [columnCount: number, rowCount: number, cellWidth: number, cellHeight: number];

const STRUCTURE_GRIDS: Record<AreaStyle, Grid> = {
  campus: [3, 2, 92, 110],
  craters: [3, 3, 90, 90],
  dishes: [2, 2, 150, 150],
  fields: [3, 2, 90, 116],
  halls: [2, 3, 160, 88],
  houses: [6, 6, 54, 50],
  meadow: [3, 3, 84, 84],
  outpost: [2, 2, 64, 56],
  panels: [3, 7, 96, 36],
  pit: [1, 1, 440, 420],
  tanks: [4, 3, 72, 72],
  yard: [5, 9, 56, 25],
};

/** Returns the structures of `area`: of varying size, in most cells of a rotated grid. */
export function listStructures(area: AreaLayout): Structure[] {
  const [columnCount, rowCount, cellWidth, cellHeight] = STRUCTURE_GRIDS[area.style];
  const random = createRandom(area.name);
  const angle = random.getNumber(-0.5, 0.5);
  const structures = Array.from({ length: columnCount * rowCount }, (_, index) => {
    const offsetX = ((index % columnCount) - (columnCount - 1) / 2) * cellWidth;
    const offsetY = (Math.floor(index / columnCount) - (rowCount - 1) / 2) * cellHeight;
    return {
      x: Math.round(area.x + offsetX * Math.cos(angle) - offsetY * Math.sin(angle)),
      y: Math.round(area.y + offsetX * Math.sin(angle) + offsetY * Math.cos(angle)),
      width: Math.round(cellWidth * random.getNumber(0.58, 0.94)),
      height: Math.round(cellHeight * random.getNumber(0.55, 0.86)),
      angleDegrees:
        (angle * 180) / Math.PI + (area.style === 'houses' ? random.pickValue([0, 0, 90]) : 0),
    };
  });
  return structures.filter(
    (_, index) => index < MIN_STRUCTURE_COUNT || random.getNumber(0, 1) > VACANCY_RATE,
  );
}
