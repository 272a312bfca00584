import type { Weapon } from '@/types/weapon';
import { indexById } from '@/utils/collections';

import { rankWeaponsAgainstArmor } from './armorRanking';
import { createItem } from '../../../tests/support/builders';

const itemsById = indexById([createItem('rifle'), createItem('cannon')]);
const rifle: Weapon = {
  id: 'rifle',
  familyId: 'rifle',
  tier: 1,
  stats: { magazineSize: 10, fireRate: 60 },
  armorMultiplier: 1,
  slots: [],
};
const cannon: Weapon = { ...rifle, id: 'cannon', familyId: 'cannon', armorMultiplier: 3 };

it.each<[string, Partial<Weapon>, string[]]>([
  ['puts the highest multiplier first', {}, ['cannon', 'rifle']],
  ['omits a higher tier', { tier: 2 }, ['rifle']],
  ['omits an amplified variant', { tier: undefined }, ['rifle']],
  ['omits a weapon without a multiplier', { armorMultiplier: undefined }, ['rifle']],
  ['omits a weapon outside the catalog', { id: 'removed' }, ['rifle']],
])('%s', (_title, cannonFields, expectedIds) => {
  const ranking = rankWeaponsAgainstArmor([rifle, { ...cannon, ...cannonFields }], itemsById);

  expect(ranking.map(({ item }) => item.id)).toEqual(expectedIds);
});
