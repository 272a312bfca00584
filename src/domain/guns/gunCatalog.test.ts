import times from 'lodash/times';

import { buildGunCatalog } from './gunCatalog';
import { createGunCatalog, createWeapon } from '../../../tests/support/gunBuilders';

it('omits a weapon that has no item', () => {
  expect(buildGunCatalog([createWeapon('rifle')], [], new Map()).weapons).toEqual([]);
});

it('excludes an outlier from the scale of a stat', () => {
  const outlier = createWeapon('outlier', {
    stats: { damage: 475, magazineSize: 8, fireRate: 55 },
  });
  const weapons = times(40, (index) => createWeapon(`rifle_${index}`));

  expect(createGunCatalog([outlier, ...weapons]).statScales.damage).toBe(10);
});
