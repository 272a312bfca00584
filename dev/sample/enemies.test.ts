import difference from 'lodash/difference';

import { SAMPLE_ENEMIES } from './enemies';
import { SAMPLE_ITEMS } from './items';
import { createSampleMapPoints, createSampleMaps } from './maps';

it('recommends only sample items as gear', () => {
  const gearItemIds = SAMPLE_ENEMIES.flatMap(({ strategy }) => strategy?.gearItemIds ?? []);
  const itemIds = SAMPLE_ITEMS.map(({ id }) => id);

  expect(difference(gearItemIds, itemIds)).toEqual([]);
});

it('has the same enemies as the sample maps', () => {
  const spawnedIds = createSampleMaps()
    .flatMap(({ id }) => createSampleMapPoints(id))
    .flatMap(({ enemyId }) => enemyId ?? []);

  expect(new Set(spawnedIds)).toEqual(new Set(SAMPLE_ENEMIES.map(({ id }) => id)));
});
