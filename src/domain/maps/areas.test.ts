import { findArea } from './areas';
import { createGameMap, createMapArea, createMapPoint } from '../../../tests/support/mapBuilders';

const map = createGameMap({
  areas: [createMapArea('Lobby', { floorId: 'top' }), createMapArea('Loading Bay', { x: 400 })],
});

it.each([
  [{ x: 100 }, 'Lobby'],
  [{ x: 300 }, 'Loading Bay'],
  [{ x: 100, floorId: 'bottom' }, 'Loading Bay'],
  [{ x: 2000 }, undefined],
])('finds the area of a point with %j', (fields, expectedName) => {
  expect(findArea(map, createMapPoint('point', fields))?.name).toBe(expectedName);
});
