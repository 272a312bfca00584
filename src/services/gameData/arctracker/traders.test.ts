import { createStubbedGameData } from '../../../../tests/support/stubbedGameData';
import { mergeCachedRecords } from '../../sync/mergeCachedRecords';

function createWireItem(id: string, vendorFields: object = {}, fields: object = {}) {
  const vendor = { trader: 'Lance', cost: { coins: 900 }, ...vendorFields };
  return { id, name: { en: id }, value: 300, vendors: [vendor], ...fields };
}

function fetchTraders(items: unknown[]) {
  return createStubbedGameData(() => ({ body: JSON.stringify({ items }) })).fetchTraders();
}

it.each([
  ['a coin cost', {}, { kind: 'buy', price: 900, costItems: [] }],
  [
    'a cost in seeds',
    { cost: { assorted_seeds: 5 } },
    { kind: 'buy', price: undefined, costItems: [{ itemId: 'assorted_seeds', quantity: 5 }] },
  ],
  ['a cost in another item', { cost: { augment: 1 } }, { kind: 'barter' }],
  ['a bundle size', { quantity: 25 }, { rewardItems: [{ itemId: 'item', quantity: 25 }] }],
  ['a level requirement', { requiredLevel: 7 }, { requiredLevel: 7 }],
  ['a daily limit', { limit: 3, refreshSeconds: 86_400 }, { dailyLimit: 3 }],
  ['a limit with another period', { limit: 3, refreshSeconds: 3600 }, { dailyLimit: undefined }],
])('maps %s', async (_, vendorFields, expectedOffer) => {
  const { records } = await fetchTraders([createWireItem('item', vendorFields)]);

  expect(records[0].offers[0]).toMatchObject(expectedOffer);
});

it('derives one sell offer for an item that a trader offers twice', async () => {
  const vendors = [{ coins: 900 }, { augment: 1 }].map((cost) => ({ trader: 'Lance', cost }));

  const { records } = await fetchTraders([createWireItem('item', {}, { vendors })]);

  expect(records[0].offers.filter(({ kind }) => kind === 'sell')).toMatchObject([{ price: 300 }]);
});

it('derives no sell offer for an item without a value', async () => {
  const { records } = await fetchTraders([createWireItem('item', {}, { value: null })]);

  expect(records[0].offers.map(({ kind }) => kind)).toEqual(['buy']);
});

it('sorts an unknown trader after the known ones', async () => {
  const items = ['Newcomer', 'Lance', 'Celeste'].map((trader) =>
    createWireItem(trader, { trader }),
  );

  const { records } = await fetchTraders(items);

  expect(records.map(({ id }) => id)).toEqual(['celeste', 'lance', 'newcomer']);
});

it('keeps the other offers of a trader when one item row is malformed', async () => {
  const { records } = await fetchTraders([
    createWireItem('valid'),
    createWireItem('invalid', { cost: 'free' }),
  ]);

  expect(records[0].offers.map(({ id }) => id)).toEqual(['valid-0', 'valid-sell']);
});

it('retains the cached trader when its only item row is malformed', async () => {
  const cached = await fetchTraders([createWireItem('flare', { trader: 'Shani' })]);

  const fetched = await fetchTraders([
    createWireItem('bandage'),
    createWireItem('flare', { trader: 'Shani', cost: {} }),
  ]);

  expect(mergeCachedRecords(fetched, cached.records).map(({ id }) => id)).toEqual([
    'lance',
    'shani',
  ]);
});

it('rejects a response in which no item has vendors', async () => {
  await expect(fetchTraders([{ id: 'item' }])).rejects.toMatchObject({
    failure: 'invalidResponse',
  });
});
