import { getMapPointsDataset } from './mapPointsDataset';
import { createMapPoint } from '../../../tests/support/mapBuilders';

it('returns the same dataset for the same map', () => {
  expect(getMapPointsDataset('dam')).toBe(getMapPointsDataset('dam'));
});

it.each([
  createMapPoint('indexed-kind', { x: 12, y: 34 }),
  createMapPoint('other-kind', { kind: 'piano', type: 'landmark' }),
  createMapPoint('details', { label: 'Roof', floorId: 'top', conditions: ['Night Raid'] }),
])('restores the point $id from its cached form', (point) => {
  const codec = getMapPointsDataset('dam').codec!;
  const json = JSON.stringify(codec.encodeRecord(point));

  expect(codec.decodeRecord(JSON.parse(json))).toEqual(point);
});
