import * as fc from 'fast-check';
import times from 'lodash/times';

import type { Bounds } from '@/types/geometry';
import { MAP_POINT_TYPES, type MapArea, type MapPoint, type PointGroup } from '@/types/map';

import { createMarkerQuery, type MarkerLayout } from './markerLayout';
import { createGameMap, createMapArea, createMapPoint } from '../../../tests/support/mapBuilders';
import { listOverlaps } from '../../../tests/support/markerOverlaps';

const BOUNDS: Bounds = [0, 0, 4000, 4000];
const PROPERTY_OPTIONS = { seed: 1 };

const coordinates = { x: fc.nat(300), y: fc.nat(300) };
const pointLists = fc
  .array(fc.record({ ...coordinates, type: fc.constantFrom(...MAP_POINT_TYPES) }), {
    maxLength: 80,
    size: 'max',
  })
  .map((records) => records.map((fields, index) => createMapPoint(`p${index}`, fields)));
const areaLists = fc
  .array(fc.record(coordinates))
  .map((records) => records.map((fields, index) => createMapArea(`Area ${index}`, fields)));

function createQuery(points: MapPoint[], areas: MapArea[] = [], group?: PointGroup) {
  const map = createGameMap({ bounds: BOUNDS, areas });
  return createMarkerQuery({ map, floorId: 'surface', points, group, overviewScale: 0.05 });
}

function listSeedIds({ clusters }: MarkerLayout) {
  return clusters.map(({ seed }) => seed.id);
}

describe('for any points and areas', () => {
  it('puts every point in exactly one cluster', () => {
    const property = fc.property(pointLists, areaLists, (points, areas) => {
      const { clusters } = createQuery(points, areas)(BOUNDS, 1);
      const members = clusters.flatMap((cluster) => [...cluster.points, ...cluster.coveredPoints]);

      expect(members.map(({ id }) => id).sort()).toEqual(points.map(({ id }) => id).sort());
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('overlaps no two markers or labels', () => {
    const property = fc.property(pointLists, areaLists, (points, areas) => {
      expect(listOverlaps(createQuery(points, areas)(BOUNDS, 1), 1)).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('overlaps no two badges or labels of a route', () => {
    const property = fc.property(pointLists, areaLists, (points, areas) => {
      const route = { title: 'Route', points: points.slice(0, 20), isRoute: true };

      expect(listOverlaps(createQuery([], areas, route)(BOUNDS, 1), 1)).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('clusters', () => {
  it.each([
    [1, 0.1],
    [2, 2],
  ])('forms %d from two points 50 pixels apart at scale %s', (expectedCount, scale) => {
    const query = createQuery([createMapPoint('a'), createMapPoint('b', { x: 50 })]);

    expect(query(BOUNDS, scale).clusters).toHaveLength(expectedCount);
  });

  it('counts only points of one type', () => {
    const [spot, crate] = [createMapPoint('spot', { type: 'quest' }), createMapPoint('crate')];

    expect(createQuery([crate, spot])(BOUNDS, 1).clusters).toMatchObject([
      { points: [spot], coveredPoints: [crate] },
    ]);
  });

  it('omits those outside the bounds', () => {
    const query = createQuery([createMapPoint('near'), createMapPoint('far', { x: 3000 })]);

    expect(listSeedIds(query([0, 0, 500, 500], 1))).toEqual(['near']);
  });

  it('returns at most 149 for 80,000 points', () => {
    const points = times(80_000, (index) =>
      createMapPoint(`p${index}`, { x: (index % 400) * 10, y: Math.floor(index / 400) * 20 }),
    );

    expect(createQuery(points)(BOUNDS, 1).clusters).toHaveLength(149);
  });
});

describe('extracts', () => {
  const lift = createMapPoint('lift', { type: 'extract' });

  it.each([
    ['clusters two whose markers would overlap', 33, ['lift']],
    ['separates two whose markers fit side by side', 34, ['lift', 'hatch']],
  ])('%s', (_title, x, expectedIds) => {
    const query = createQuery([lift, { ...lift, id: 'hatch', x }]);

    expect(listSeedIds(query(BOUNDS, 1))).toEqual(expectedIds);
  });

  it('marks an extract instead of a quest spot at its position', () => {
    const query = createQuery([createMapPoint('spot', { type: 'quest' }), lift]);

    expect(listSeedIds(query(BOUNDS, 1))).toEqual(['lift']);
  });

  it('marks a point of a group instead of an extract at its position', () => {
    const group = { title: 'Quest', points: [createMapPoint('spot', { type: 'quest' })] };

    expect(listSeedIds(createQuery([lift], [], group)(BOUNDS, 1))).toEqual(['spot']);
  });

  it('counts a point under an extract in a nearby cluster', () => {
    const [covered, nearby] = [
      createMapPoint('covered', { x: 300 }),
      createMapPoint('nearby', { x: 900 }),
    ];

    const { clusters } = createQuery([lift, covered, nearby])(BOUNDS, 0.05);

    expect(clusters.map(({ points }) => points)).toEqual([[lift], [nearby, covered]]);
  });
});

describe('labels', () => {
  const field = createMapArea('Field', { x: 1000, y: 1000 });
  const depot = createMapArea('Depot', { x: 1100, y: 1000, lootZones: ['Industrial'] });

  it.each([
    ['omits all in the first view', 0.05, []],
    ['prefers the area with a loot zone when only one fits', 0.1, ['Depot']],
    ['includes all that fit', 1, ['Depot', 'Field']],
  ])('%s', (_title, scale, expectedNames) => {
    const { labels } = createQuery([], [field, depot])(BOUNDS, scale);

    expect(labels.map(({ area }) => area.name)).toEqual(expectedNames);
  });

  it('moves one below a marker on its area', () => {
    const query = createQuery([createMapPoint('crate', { x: 1000, y: 1000 })], [field]);

    expect(query(BOUNDS, 1).labels).toMatchObject([{ x: 1000, y: 1032 }]);
  });

  it('breaks a long name into two balanced lines', () => {
    const query = createQuery([], [createMapArea('Abandoned Housing Project')]);

    expect(query(BOUNDS, 1).labels).toMatchObject([{ lines: ['Abandoned', 'Housing Project'] }]);
  });
});
