import { createIngredients } from '../../../../tests/support/builders';
import { createStubbedGameData } from '../../../../tests/support/stubbedGameData';

async function fetchLevels(...levelFields: object[]) {
  const levels = levelFields.map((fields) => ({ level: 1, requirementItemIds: [], ...fields }));
  const body = JSON.stringify({
    hideoutModules: { stash: { id: 'stash', name: { en: 'Stash' }, levels } },
  });
  const { records } = await createStubbedGameData(() => ({ body })).fetchStations();
  return records[0].levels;
}

it.each([
  [
    { requirementItemIds: createIngredients({ wires: 3 }) },
    { cost: createIngredients({ wires: 3 }) },
  ],
  [{ otherRequirements: ['700 Coins'] }, { coinCost: 700 }],
  [{ otherRequirements: ['1,200,000 coins'] }, { coinCost: 1_200_000 }],
  [{ otherRequirements: ['A key'] }, { coinCost: undefined }],
  [{ description: '50 slots' }, { stashSlotCount: 50 }],
  [{ description: '+10 slots (60 total)' }, { stashSlotCount: 60 }],
  [{ requires: [{ outpostRooms: 2 }] }, { requiredOutpostRoomCount: 2 }],
])('maps the level fields %j', async (fields, expected) => {
  expect(await fetchLevels(fields)).toMatchObject([expected]);
});

it('sorts the levels in ascending order', async () => {
  expect(await fetchLevels({ level: 10 }, { level: 2 })).toMatchObject([
    { level: 2 },
    { level: 10 },
  ]);
});

it('accepts a station without levels', async () => {
  expect(await fetchLevels()).toEqual([]);
});
