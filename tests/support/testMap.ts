import { createGameMap, createMapArea, createMapPoint } from './mapBuilders';
import { renderMap } from './mapScreen';
import { fakeGameData } from '../../dev/fakeGameData';

const MAP = createGameMap({
  areas: [createMapArea('Pump House', { x: 4000, y: 4000, lootZones: ['Industrial'] })],
  floors: ['top', 'bottom'].map((id) => ({ id, tileUrlTemplates: [`${id}/{x}/{y}`] })),
  tileSizePx: 8000,
  conditions: ['Night Raid'],
});

const POINTS = [
  createMapPoint('case', { kind: 'weapon_case', x: 4200, y: 4200, floorId: 'top' }),
  createMapPoint('plant', { kind: 'yarrow', itemId: 'yarrow', x: 2500, y: 2500 }),
  createMapPoint('night', { kind: 'bag', x: 5500, y: 2500, conditions: ['Night Raid'] }),
  createMapPoint('cellar', { kind: 'car', x: 2500, y: 5500, floorId: 'bottom' }),
  createMapPoint('gnat', { type: 'enemy', kind: 'gnat', enemyId: 'gnat', x: 3200, y: 4800 }),
  createMapPoint('spot', {
    type: 'quest',
    kind: 'quest_spot',
    questSlug: 'first-light',
    x: 5000,
    y: 3300,
  }),
  createMapPoint('lift', {
    type: 'extract',
    kind: 'extraction',
    label: 'North Lift',
    x: 4000,
    y: 2200,
  }),
  createMapPoint('locker', { kind: 'locker', x: 5500, y: 5500 }),
  createMapPoint('crate', { kind: 'ammo_crate', x: 5501, y: 5500 }),
];

const gameData = {
  ...fakeGameData,
  fetchMaps: async () => ({ records: [MAP] }),
  fetchMapPoints: async () => ({ records: POINTS }),
};

export function renderTestMap(query = '', options = {}) {
  return renderMap(`/maps/test_map${query}`, { services: { gameData }, ...options });
}
