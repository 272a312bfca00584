import * as fc from 'fast-check';

import type { MapArea, MapPoint } from '@/types/map';

import { planRoute } from './route';
import { indexSourcePoints } from './sourcePoints';
import { createArea, createMap } from '../../../tests/support/farming';
import { createMapPoint } from '../../../tests/support/mapBuilders';

const elevator = createMapPoint('elevator', { type: 'extract', kind: 'extraction' });

function createPlant(id: string, x: number, fields: Partial<MapPoint> = {}) {
  return createMapPoint(id, { itemId: 'lemon', x, ...fields });
}

function listStopIds(points: MapPoint[], areas: MapArea[] = []) {
  const itemPoints = points.filter(({ itemId }) => itemId);
  const sources = { map: createMap('dam'), areas, itemPoints, questPoints: [], enemyPoints: [] };
  return planRoute(sources, indexSourcePoints(points)).map(({ point }) => point.id);
}

it.each([
  [
    'orders the stops towards the extract',
    [createPlant('middle', 2000), createPlant('near', 1000), createPlant('far', 3000), elevator],
    ['far', 'middle', 'near', 'elevator'],
  ],
  [
    'ends at the nearest extract',
    [createPlant('plant', 3000), elevator, { ...elevator, id: 'lift', x: 4000 }],
    ['plant', 'lift'],
  ],
  [
    'prefers any extract to a hatch',
    [createPlant('plant', 3000), elevator, { ...elevator, id: 'hatch', kind: 'hatch', x: 3000 }],
    ['plant', 'elevator'],
  ],
  [
    'merges neighbouring points into one stop',
    [createPlant('left', 1000), createPlant('center', 1010), createPlant('right', 1020), elevator],
    ['center', 'elevator'],
  ],
  [
    'stays on one floor',
    [
      createPlant('upper', 1000, { floorId: 'top' }),
      createPlant('lower', 2000, { floorId: 'bottom' }),
      elevator,
    ],
    ['upper', 'elevator'],
  ],
  ['has no stops without an extract', [createPlant('plant', 1000)], []],
  ['has no stops without a source', [elevator], []],
])('%s', (_title, points, expectedIds) => {
  expect(listStopIds(points)).toEqual(expectedIds);
});

it('stops at the unlocked container nearest to the centre of an area', () => {
  const points = [
    createMapPoint('locked', { x: 1000, isBehindLockedDoor: true }),
    createMapPoint('edge', { x: 1100 }),
    createMapPoint('central', { x: 1020 }),
    elevator,
  ];

  expect(listStopIds(points, [createArea('Plant', 'Industrial', 1000)])).toEqual([
    'central',
    'elevator',
  ]);
});

it('gives one to four distinct stops and then the extract, for any points', () => {
  const positionArbitrary = fc.record({ x: fc.nat(8000), y: fc.nat(8000) });
  fc.assert(
    fc.property(fc.array(positionArbitrary, { minLength: 1, maxLength: 60 }), (positions) => {
      const plants = positions.map(({ x, y }, index) => createPlant(String(index), x, { y }));

      const stopIds = listStopIds([...plants, elevator]);

      expect(stopIds.join()).toMatch(/^(\d+,){1,4}elevator$/);
      expect(new Set(stopIds).size).toBe(stopIds.length);
    }),
    { seed: 1 },
  );
});
