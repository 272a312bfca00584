import type { PlayerProgress } from '@/types/progress';

import { listActiveQuests, listNeededItems, rankRaidOptions } from './nextRaid';
import {
  createItem,
  createProgress,
  createQuest,
  createStation,
} from '../../../tests/support/builders';
import {
  createArea,
  createEnemy,
  createFarmingIndex,
  createMap,
} from '../../../tests/support/farming';
import { createMapPoint } from '../../../tests/support/mapBuilders';
import { buildKeepContext } from '../keep/keepContext';

const ACTIVE = { status: 'active', objectiveCounts: {} } as const;

const index = createFarmingIndex({
  items: [
    createItem('gear', { lootZones: ['Industrial'] }),
    createItem('syringe', { lootZones: ['Medical'] }),
    createItem('reactor'),
  ],
  stations: [
    createStation('bench', [{ gear: 4, reactor: 2 }]),
    createStation('lab', [{ syringe: 1 }]),
  ],
  quests: [createQuest('survey', { mapIds: ['city'] }), createQuest('anywhere')],
  enemies: [createEnemy('queen', ['reactor'])],
  maps: [
    createMap('dam', [createArea('Plant', 'Industrial')]),
    createMap('port', [createArea('Yard', 'Industrial'), createArea('Clinic', 'Medical')]),
    createMap('city'),
  ],
  pointsByMapId: {
    city: [createMapPoint('spawn', { enemyId: 'queen', conditions: ['Harvester'] })],
  },
});

function createContext(progress: Partial<PlayerProgress>) {
  return buildKeepContext(index.catalog, createProgress(progress));
}

describe('listNeededItems', () => {
  it.each<[string, Partial<PlayerProgress>, string[]]>([
    ['lists the largest shortfall first', {}, ['gear 4', 'reactor 2', 'syringe 1']],
    ['subtracts the inventory', { inventory: { gear: 1, reactor: 2 } }, ['gear 3', 'syringe 1']],
    [
      'lists the items of a tracked goal first',
      { goals: [{ kind: 'hideout', refId: 'lab', targetLevel: 1 }] },
      ['syringe 1', 'gear 4', 'reactor 2'],
    ],
    ['follows the demand scope', { demandScope: 'tracked' }, []],
  ])('%s', (_title, progress, expectedEntries) => {
    const neededItems = listNeededItems(createContext(progress));

    expect(neededItems.map(({ item, missingQuantity }) => `${item.id} ${missingQuantity}`)).toEqual(
      expectedEntries,
    );
  });
});

describe('rankRaidOptions', () => {
  it.each<[string, Partial<PlayerProgress>, string[]]>([
    ['ranks by the number of shortfalls served', {}, ['port', 'dam']],
    ['counts an active quest', { quests: { survey: ACTIVE } }, ['port', 'dam', 'city']],
    ['ignores a quest for any map', { quests: { anywhere: ACTIVE } }, ['port', 'dam']],
    ['ignores a source that needs a map condition', { inventory: { gear: 4, syringe: 1 } }, []],
  ])('%s', (_title, progress, expectedMapIds) => {
    const context = createContext(progress);

    const options = rankRaidOptions(listNeededItems(context), listActiveQuests(context), index);

    expect(options.map(({ map }) => map.id)).toEqual(expectedMapIds);
  });
});
