import { createStubbedGameData } from '../../../../tests/support/stubbedGameData';

const WIRE_ENEMY = {
  id: 'hornet',
  name: 'Hornet',
  description: 'A drone.',
  image: 'https://images.test/hornet.webp',
  loot: [{ item: { id: 'hornet-driver', name: 'Hornet Driver' } }],
};

/** Answers each request with the body that `getBody` returns for its page number. */
function fetchEnemies(getBody: (pageNumber: number) => unknown) {
  return createStubbedGameData((url) => ({
    body: JSON.stringify(getBody(Number(new URL(url).searchParams.get('page')))),
  })).fetchEnemies();
}

async function fetchEnemy(fields: object) {
  return (await fetchEnemies(() => ({ data: [{ ...WIRE_ENEMY, ...fields }] }))).records[0];
}

it('maps the loot without a chance', async () => {
  expect((await fetchEnemy({}))?.loot).toEqual([
    { itemId: 'hornet_driver', englishName: 'Hornet Driver' },
  ]);
});

it('adds the bundled facts', async () => {
  expect(await fetchEnemy({})).toMatchObject({
    name: { en: 'Hornet', de: 'Hornisse' },
    armor: 'light',
    weakPoints: ['rear thrusters'],
  });
});

it('accepts an enemy that has no bundled facts', async () => {
  expect(await fetchEnemy({ id: 'newcomer' })).toMatchObject({
    toughness: undefined,
    weakPoints: [],
  });
});

it.each(['Hornet placeholder', ' ', null])('omits the description %p', async (description) => {
  expect(await fetchEnemy({ description })).toMatchObject({ description: undefined });
});

it('skips a loot entry that has no item', async () => {
  expect((await fetchEnemy({ loot: [{ item: null }] }))?.loot).toEqual([]);
});

it('reports a record without a loot list as invalid, so that its cached loot is retained', async () => {
  const data = [WIRE_ENEMY, { ...WIRE_ENEMY, id: 'wasp', loot: undefined }];

  expect((await fetchEnemies(() => ({ data }))).invalidRecordIds).toEqual(['wasp']);
});

it('follows the pagination', async () => {
  const { records } = await fetchEnemies((pageNumber) => ({
    data: [{ ...WIRE_ENEMY, id: `enemy${pageNumber}` }],
    pagination: { hasNextPage: pageNumber < 3 },
  }));

  expect(records.map(({ id }) => id)).toEqual(['enemy1', 'enemy2', 'enemy3']);
});

it('rejects a pagination that does not end', async () => {
  const request = fetchEnemies(() => ({ data: [WIRE_ENEMY], pagination: { hasNextPage: true } }));

  await expect(request).rejects.toMatchObject({ failure: 'invalidResponse' });
});
