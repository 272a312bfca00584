import { createStubbedGameData } from '../../../../tests/support/stubbedGameData';

const WIRE_OFFER = {
  id: 'offer',
  offer_title: 'Misspelled Title',
  coin_cost: 5000,
  offer_end: '2026-11-03T14:00:00+01:00',
  item: { id: 'gate-key', name: 'Gate Key' },
  accepted_items: [{ id: 'drone-rotor', name: 'Drone Rotor', value: 400, amount: 1 }],
};

function fetchRotatingTraders(offers: unknown[]) {
  const body = JSON.stringify({ ermal: { offers } });
  return createStubbedGameData(() => ({ body })).fetchRotatingTraders();
}

it('maps the trader to Cassio, with the rotation end in UTC', async () => {
  const { records } = await fetchRotatingTraders([WIRE_OFFER]);

  expect(records).toMatchObject([
    { id: 'cassio', isRotating: true, rotationEndsAt: '2026-11-03T13:00:00.000Z' },
  ]);
});

it.each([
  [
    'a coin cost to a value barter',
    {},
    { requiredValue: 5000, costItems: [{ itemId: 'drone_rotor', barterValue: 400 }] },
  ],
  [
    'a coin cost of 0 to a fixed list',
    { coin_cost: 0, accepted_items: [{ id: 'berry', name: 'Berry', amount: 5 }] },
    { requiredValue: undefined, costItems: [{ itemId: 'berry', quantity: 5 }] },
  ],
  ['the name of the item, not the title', {}, { rewardItems: [{ englishName: 'Gate Key' }] }],
  [
    'the title when there is no item',
    { item: null, offer_title: 'Raider Tokens x25' },
    { rewardItems: [{ itemId: 'raider_tokens', englishName: 'Raider Tokens', quantity: 25 }] },
  ],
  [
    '"any-firearm" to a category',
    { accepted_items: [{ id: 'any-firearm', name: 'Any Firearm' }] },
    { acceptsAnyFirearm: true, costItems: [] },
  ],
  [
    'an accepted item without value and amount',
    { accepted_items: [{ id: 'gear', name: 'Gear', value: null }] },
    { costItems: [{ quantity: 1, barterValue: undefined }] },
  ],
])('maps %s', async (_, fields, expectedOffer) => {
  const { records } = await fetchRotatingTraders([{ ...WIRE_OFFER, ...fields }]);

  expect(records[0].offers[0]).toMatchObject(expectedOffer);
});

it('skips a malformed offer', async () => {
  const { records } = await fetchRotatingTraders([
    WIRE_OFFER,
    { ...WIRE_OFFER, id: 'invalid', offer_end: 'soon' },
  ]);

  expect(records[0].offers.map(({ id }) => id)).toEqual(['offer']);
});

it('rejects an empty offer list', async () => {
  await expect(fetchRotatingTraders([])).rejects.toMatchObject({ failure: 'invalidResponse' });
});
