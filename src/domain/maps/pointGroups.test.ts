import { listNearbyPoints, resolveRouteStops } from './pointGroups';
import { createMapPoint } from '../../../tests/support/mapBuilders';

it('lists the nearest point of each other kind as nearby', () => {
  const origin = createMapPoint('origin');
  const points = [
    origin,
    createMapPoint('second-bag', { kind: 'bag', x: 90 }),
    createMapPoint('car', { kind: 'car', x: 60 }),
    createMapPoint('bag', { kind: 'bag', x: 30 }),
    createMapPoint('distant', { kind: 'locker', x: 900 }),
  ];

  expect(listNearbyPoints(points, origin).map(({ id }) => id)).toEqual(['bag', 'car']);
});

it.each([
  ['b,a', ['b', 'a']],
  ['a,unknown,b', ['a', 'b']],
  ['a,a', ['a']],
])('resolves the route %s', (routePointIds, expectedIds) => {
  const stops = resolveRouteStops([createMapPoint('a'), createMapPoint('b')], routePointIds);

  expect(stops.map(({ id }) => id)).toEqual(expectedIds);
});
