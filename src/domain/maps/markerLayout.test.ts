import * as fc from 'fast-check';
import times from 'lodash/times';

import type { Bounds } from '@/types/geometry';
import type { MapArea, MapPoint } from '@/types/map';

import { MARKER_SPACING } from './clusters';
import { getDistance } from './geometry';
import { createMarkerQuery } from './markerLayout';
import { createMapArea, createMapPoint } from '../../../tests/support/mapBuilders';

const BOUNDS: Bounds = [0, 0, 4000, 4000];

const pointLists = fc
  .array(
    fc.record({ x: fc.nat(300), y: fc.nat(300), type: fc.constantFrom('loot', 'enemy', 'quest') }),
    { maxLength: 80, size: 'max' },
  )
  .map((records) => records.map((fields, index) => createMapPoint(`p${index}`, fields)));

function createQuery(points: MapPoint[], areas: MapArea[] = []) {
  return createMarkerQuery({ points, areas, playableBounds: BOUNDS, minLabelScale: 0.2 });
}

it('puts every point in exactly one cluster', () => {
  fc.assert(
    fc.property(pointLists, (points) => {
      const members = createQuery(points)(BOUNDS, 1).clusters.flatMap((cluster) => [
        ...cluster.points,
        ...cluster.coveredPoints,
      ]);

      expect(members.map(({ id }) => id).sort()).toEqual(points.map(({ id }) => id).sort());
    }),
  );
});

it('keeps cluster markers apart', () => {
  fc.assert(
    fc.property(pointLists, (points) => {
      const seeds = createQuery(points)(BOUNDS, 1).clusters.map(({ seed }) => seed);
      const distances = seeds.flatMap((seed, index) =>
        seeds.slice(index + 1).map((other) => getDistance(seed, other)),
      );

      expect(Math.min(...distances)).toBeGreaterThanOrEqual(MARKER_SPACING);
    }),
  );
});

it.each([
  [0.1, 1],
  [2, 2],
])('separates two points 50 pixels apart according to scale %s', (scale, expectedCount) => {
  const query = createQuery([createMapPoint('a'), createMapPoint('b', { x: 50 })]);

  expect(query(BOUNDS, scale).clusters).toHaveLength(expectedCount);
});

it('counts only points of one type in a cluster', () => {
  const [spot, crate] = [createMapPoint('spot', { type: 'quest' }), createMapPoint('crate')];

  expect(createQuery([crate, spot])(BOUNDS, 1).clusters).toEqual([
    { seed: spot, points: [spot], coveredPoints: [crate] },
  ]);
});

it('never clusters extracts', () => {
  const extracts = ['a', 'b'].map((id) => createMapPoint(id, { type: 'extract' }));

  expect(createQuery(extracts)(BOUNDS, 0.1)).toMatchObject({ extracts, clusters: [] });
});

it('puts no marker under an extract when a cluster is near', () => {
  const query = createQuery([
    createMapPoint('lift', { type: 'extract' }),
    createMapPoint('covered'),
    createMapPoint('clear', { x: 1500 }),
  ]);

  expect(query(BOUNDS, 0.035).clusters.map(({ seed }) => seed.id)).toEqual(['clear']);
});

it('omits points outside the bounds', () => {
  const query = createQuery([createMapPoint('near'), createMapPoint('far', { x: 3000 })]);

  expect(query([0, 0, 500, 500], 1).clusters.map(({ seed }) => seed.id)).toEqual(['near']);
});

it('limits the markers of 80,000 points', () => {
  const points = times(80_000, (index) =>
    createMapPoint(`p${index}`, { x: (index % 400) * 10, y: Math.floor(index / 400) * 20 }),
  );

  expect(createQuery(points)(BOUNDS, 1).clusters).toHaveLength(129);
});

it.each([
  [0.1, []],
  [0.25, ['Depot']],
  [1, ['Depot', 'Field']],
])('labels the areas that fit at scale %s, those with loot zones first', (scale, expectedNames) => {
  const query = createQuery(
    [],
    [
      createMapArea('Field', { x: 1000, y: 1000 }),
      createMapArea('Depot', { x: 1100, y: 1000, lootZones: ['Industrial'] }),
    ],
  );

  expect(query(BOUNDS, scale).areas.map(({ name }) => name)).toEqual(expectedNames);
});
