import { layOutStopBadges } from './routeLayout';
import { createMapPoint } from '../../../tests/support/mapBuilders';

it.each([
  ['puts a badge on its stop', 100, 100],
  ['moves a badge away from an earlier one that it overlaps', 10, 30],
  ['separates two stops at one position', 0, 30],
])('%s', (_title, x, expectedX) => {
  const badges = layOutStopBadges([createMapPoint('first'), createMapPoint('second', { x })], 1);

  expect(badges.map((badge) => badge.x)).toEqual([0, expectedX]);
});
