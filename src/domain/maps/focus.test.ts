import { listMarkedPoints } from './focus';
import { createMapPoint } from '../../../tests/support/mapBuilders';

const CRATE = createMapPoint('crate');
const EXTRACT = createMapPoint('extract', { type: 'extract' });
const TOP_ENEMY = createMapPoint('top_enemy', { type: 'enemy', floorId: 'top' });
const BOTTOM_ENEMY = createMapPoint('bottom_enemy', { type: 'enemy', floorId: 'bottom' });

it('replaces every layer but the extracts with a group', () => {
  const group = { title: 'Enemy', points: [TOP_ENEMY] };

  expect(listMarkedPoints([CRATE, EXTRACT], group, 'top')).toEqual([TOP_ENEMY, EXTRACT]);
});

it('omits the points of a group that are on another floor', () => {
  const group = { title: 'Enemy', points: [TOP_ENEMY, BOTTOM_ENEMY] };

  expect(listMarkedPoints([], group, 'bottom')).toEqual([BOTTOM_ENEMY]);
});
