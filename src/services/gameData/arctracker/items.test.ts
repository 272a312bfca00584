import { createStubbedGameData } from '../../../../tests/support/stubbedGameData';

function createWireItem(fields = {}) {
  return { id: 'gear', name: { en: 'Gear' }, type: 'Recyclable', ...fields };
}

function createSource(items) {
  return createStubbedGameData(() => ({ body: JSON.stringify({ items }) }));
}

async function mapItem(fields) {
  return (await createSource([createWireItem(fields)]).fetchItems()).records[0];
}

it('keeps only the non-empty translations of the app languages', async () => {
  const { name } = await mapItem({
    name: { en: 'Gear', 'ko-KR': '기어', de: '', it: 'Ingranaggio', fr: 7 },
  });

  expect(name).toEqual({ en: 'Gear', ko: '기어' });
});

it('leaves an absent sell value undefined', async () => {
  expect((await mapItem({})).sellValue).toBeUndefined();
});

it('does not treat in_raid as a station', async () => {
  const { recipe } = await mapItem({ recipe: { metal: 3 }, craftBench: ['in_raid', 'workbench'] });

  expect(recipe).toMatchObject({ stationIds: ['workbench'], isCraftableInRaid: true });
});

it('merges foundIn with the classification themes', async () => {
  const { lootZones } = await mapItem({
    foundIn: 'Medical, Old World',
    mechanics: { classification: { theme: ['OldWorld', 'ARC'] } },
  });

  expect(lootZones).toEqual(['Medical', 'Old World', 'ARC']);
});

it('drops placeholder rows', async () => {
  const { records } = await createSource([
    createWireItem(),
    createWireItem({ id: 'draft', _placeholder: true }),
  ]).fetchItems();

  expect(records.map(({ id }) => id)).toEqual(['gear']);
});

it('reports the id of a malformed record', async () => {
  const { invalidRecordIds } = await createSource([
    createWireItem(),
    createWireItem({ id: 'pipe', value: 'free' }),
  ]).fetchItems();

  expect(invalidRecordIds).toEqual(['pipe']);
});

it('rejects a record whose id is an Object.prototype key', async () => {
  const { records } = await createSource([
    createWireItem(),
    createWireItem({ id: 'constructor' }),
  ]).fetchItems();

  expect(records.map(({ id }) => id)).toEqual(['gear']);
});

it('fails when most records are invalid', async () => {
  await expect(createSource([createWireItem(), null, 7]).fetchItems()).rejects.toMatchObject({
    failure: 'invalidResponse',
  });
});

it('derives the patch by numeric segment', async () => {
  const items = ['1.7', 'base', '1.13'].map((addedIn) => createWireItem({ id: addedIn, addedIn }));

  expect((await createSource(items).fetchItems()).patch).toBe('1.13');
});

it('collects each stat label once', async () => {
  const effects = { Healing: { en: 'Healing', de: 'Heilung', value: 2 } };

  const { records } = await createSource([
    createWireItem({ effects }),
    createWireItem({ id: 'kit', effects }),
  ]).fetchStatLabels();

  expect(records).toEqual([{ id: 'Healing', name: { en: 'Healing', de: 'Heilung' } }]);
});

it.each(['perks', 'integrated'])(
  'describes a stat label from the %s of an augment',
  async (fieldName) => {
    const description = { en: 'Lights the way.', de: 'Erhellt den Weg.' };
    const wireItem = createWireItem({
      effects: { Glow: { en: 'Glow', value: description.en } },
      mechanics: { augment: { [fieldName]: [{ name: { en: 'Glow' }, description }] } },
    });

    const { records } = await createSource([wireItem]).fetchStatLabels();

    expect(records).toEqual([{ id: 'Glow', name: { en: 'Glow' }, description }]);
  },
);
