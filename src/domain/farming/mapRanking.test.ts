import type { Item } from '@/types/item';
import type { MapPoint } from '@/types/map';

import { rankMapsForItem } from './mapRanking';
import { createIngredients, createItem, createQuest } from '../../../tests/support/builders';
import {
  createArea,
  createEnemy,
  createFarmingIndex,
  createMap,
} from '../../../tests/support/farming';
import { createMapPoint } from '../../../tests/support/mapBuilders';

const gear = createItem('gear', { lootZones: ['Industrial'] });
const driver = createItem('driver', { lootZones: ['ARC'] });
const lemon = createItem('lemon', { lootZones: ['Nature'] });
const journal = createItem('journal', { isQuestItem: true });

const spawn = createMapPoint('spawn', { enemyId: 'wasp' });
const stormSpawn = createMapPoint('storm', { enemyId: 'wasp', conditions: ['Storm'] });

function rankMaps(item: Item, pointsByMapId: Record<string, MapPoint[]>) {
  const index = createFarmingIndex({
    items: [item],
    enemies: [createEnemy('wasp', ['driver'])],
    quests: [
      createQuest('search', {
        slug: 'search',
        mapIds: ['city'],
        requiredItems: createIngredients({ journal: 1 }),
      }),
    ],
    maps: [
      createMap('dam', [
        createArea('Plant', 'Industrial'),
        createArea('Wreck', 'ARC'),
        createArea('Park', 'Nature'),
      ]),
      createMap('port', [createArea('Yard', 'Industrial'), createArea('Depot', 'Industrial')]),
      createMap('city'),
    ],
    pointsByMapId,
  });
  return rankMapsForItem(item, index);
}

it.each<[string, Item, Record<string, MapPoint[]>, string[]]>([
  ['ranks by matching areas without any points', gear, {}, ['port', 'dam']],
  ['claims no map for an enemy part without points', driver, {}, []],
  [
    'ranks an enemy part by spawns',
    driver,
    { dam: [spawn], city: [spawn, spawn] },
    ['city', 'dam'],
  ],
  [
    'ranks a map that needs a condition last',
    driver,
    { dam: [stormSpawn, stormSpawn], city: [spawn] },
    ['city', 'dam'],
  ],
  [
    'ranks gathering spots above areas',
    lemon,
    { city: [createMapPoint('tree', { itemId: 'lemon' })] },
    ['city', 'dam'],
  ],
  ['gives the maps of its quest for a quest item', journal, {}, ['city']],
  [
    'adds a map that has a spot of the quest',
    journal,
    { dam: [createMapPoint('spot', { questSlug: 'search' })] },
    ['dam', 'city'],
  ],
])('%s', (_title, item, pointsByMapId, expectedMapIds) => {
  expect(rankMaps(item, pointsByMapId).map(({ map }) => map.id)).toEqual(expectedMapIds);
});

it('names the condition when an ordinary raid has no source', () => {
  expect(rankMaps(driver, { dam: [stormSpawn] })[0]?.condition).toBe('Storm');
});

it('names the condition under which a map has the most sources', () => {
  const nightSpawn = { ...stormSpawn, conditions: ['Night Raid'] };

  expect(rankMaps(driver, { dam: [nightSpawn, stormSpawn, stormSpawn] })[0]?.condition).toBe(
    'Storm',
  );
});

it('ranks a map whose first source has no known condition', () => {
  const unreachableSpawn = { ...stormSpawn, conditions: [] };

  expect(rankMaps(driver, { dam: [unreachableSpawn, stormSpawn] })).toHaveLength(1);
});

it('does not count conditional spawns towards an ordinary raid', () => {
  expect(rankMaps(driver, { dam: [spawn, stormSpawn] })[0]?.enemyPoints).toEqual([spawn]);
});
