import type { PlayerProgress } from '@/types/progress';

import { resolveOffers } from './offerIndex';
import { computeSurplusBarterValue, countRequiredUnits } from './valueBarter';
import {
  createCatalog,
  createItem,
  createProgress,
  createStation,
} from '../../../tests/support/builders';
import { createOffer, createOfferItem, createTrader } from '../../../tests/support/traderBuilders';
import { buildKeepContext } from '../keep/keepContext';

const CATALOG = createCatalog({
  items: [createItem('rotor'), createItem('eye'), createItem('unvalued')],
  stations: [createStation('armory', [{ rotor: 4 }])],
});

const COST_ITEMS = [
  createOfferItem('rotor', { barterValue: 100 }),
  createOfferItem('eye', { barterValue: 1000 }),
  createOfferItem('unvalued'),
];

const [OFFER] = resolveOffers(
  createTrader([
    createOffer('key', { kind: 'barter', costItems: COST_ITEMS, requiredValue: 5000 }),
  ]),
  CATALOG,
);

it('rounds the required units up', () => {
  expect(countRequiredUnits(20_000, 640)).toBe(32);
});

it.each<[string, Partial<PlayerProgress>, number]>([
  ['counts only the units beyond the demand', { inventory: { rotor: 6, eye: 2 } }, 2200],
  ['counts nothing of an item that goals still need', { inventory: { rotor: 3 } }, 0],
  ['counts nothing of an item without a barter value', { inventory: { unvalued: 9 } }, 0],
  [
    'counts nothing of an item that is overridden to keep',
    { inventory: { eye: 2 }, overrides: { eye: { label: 'keep', updatedAt: '' } } },
    0,
  ],
])('%s', (_, progress, expectedValue) => {
  const context = buildKeepContext(CATALOG, createProgress(progress));

  expect(computeSurplusBarterValue(OFFER, context)).toBe(expectedValue);
});
