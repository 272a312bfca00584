import { MAP_FACTS } from '@/content/mapFacts';

import { createStubbedGameData } from '../../../../tests/support/stubbedGameData';

function fetchPoints(markers: object[], mapId = 'dam_battlegrounds') {
  const allData = markers.map((fields, index) => ({
    id: `00000000-0000-4000-8000-00000000000${index}`,
    lng: 4000,
    lat: 3000,
    category: 'containers',
    subcategory: 'weapon_case',
    ...fields,
  }));
  return createStubbedGameData(() => ({ body: JSON.stringify({ allData }) })).fetchMapPoints(mapId);
}

async function fetchPoint(marker: object, mapId?: string) {
  return (await fetchPoints([marker], mapId)).records[0]!;
}

it.each(MAP_FACTS)('projects the test vector of $id', async ({ id, testVector }) => {
  const { x, y } = await fetchPoint({ lng: testVector.lng, lat: testVector.lat }, id);

  const [expectedX, expectedY] = testVector.expectedPx;
  expect(Math.hypot(x - expectedX, y - expectedY)).toBeLessThan(1);
});

it.each([
  ['containers', 'base_container', { type: 'loot', kind: 'container' }],
  ['nature', 'great-mullein', { type: 'loot', itemId: 'great_mullein' }],
  ['nature', 'lemons', { type: 'loot', itemId: 'lemon' }],
  ['arc', 'hornet ', { type: 'enemy', enemyId: 'hornet' }],
  ['events', 'assessor', { type: 'enemy', enemyId: 'arc-assessor' }],
  ['events', 'harvester', { type: 'enemy' }],
  ['events', 'snow_pile', { type: 'loot' }],
  ['quests', 'off-the-raider', { type: 'quest', questSlug: 'off-the-radar' }],
  ['locations', 'hatch', { type: 'extract' }],
  ['locations', 'player_spawn', { type: 'spawn' }],
  ['locations', 'unknown-kind', { type: 'landmark', kind: 'unknown_kind' }],
])('classifies %s/%s', async (category, subcategory, expected) => {
  expect(await fetchPoint({ category, subcategory })).toMatchObject(expected);
});

it.each([
  [null, undefined],
  [0, undefined],
  [129, undefined],
  [128, ['Night Raid']],
  [576, ['Lush Blooms', 'Cold Snap']],
])('reads the condition mask %s', async (eventConditionMask, expected) => {
  expect((await fetchPoint({ eventConditionMask })).conditions).toEqual(expected);
});

it('ignores the condition mask of an extract', async () => {
  const marker = { category: 'locations', subcategory: 'hatch', eventConditionMask: 128 };

  expect((await fetchPoint(marker)).conditions).toBeUndefined();
});

it.each([
  ['stella_montis', 1, { floorId: 'bottom' }],
  ['stella_montis', 2, { floorId: 'top' }],
  ['stella_montis', 2 ** 31 - 1, {}],
  ['the_spaceport', 1, { isUnderground: true }],
  ['dam_battlegrounds', 1, {}],
])('reads zlayers on %s with the value %s', async (mapId, zlayers, expected) => {
  const { floorId, isUnderground } = await fetchPoint({ zlayers }, mapId);

  expect({ floorId, isUnderground }).toEqual(expected);
});

it('omits a label that repeats the kind', async () => {
  expect((await fetchPoint({ instanceName: 'Weapon Case ' })).label).toBeUndefined();
});

it('drops a metro station only when it duplicates an extraction', async () => {
  const { records } = await fetchPoints([
    { category: 'locations', subcategory: 'extraction', instanceName: 'North' },
    { category: 'locations', subcategory: 'metro_station', instanceName: 'North Evac', lng: 4010 },
    { category: 'locations', subcategory: 'metro_station', instanceName: 'South', lat: 4000 },
  ]);

  expect(records.map(({ label }) => label)).toEqual(['North', 'South']);
});

it('reports an invalid marker under its short id', async () => {
  expect((await fetchPoints([{}, { lat: null }])).invalidRecordIds).toEqual(['000000001']);
});

it('does not report a marker whose id is unreadable', async () => {
  expect((await fetchPoints([{}, { id: null }])).invalidRecordIds).toEqual([]);
});
