import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { fakeGameData } from '../../dev/fakeGameData';
import { setScenario } from '../../dev/scenario';
import { createGameMap, createMapArea, createMapPoint } from '../support/mapBuilders';
import {
  finishCameraAnimation,
  getMapSheet,
  getViewCenter,
  listMarkerLabels,
  openFirstSearchResult,
  renderMap,
  typeMapQuery,
} from '../support/mapScreen';
import { pressElement, pressRole, renderApp } from '../support/renderApp';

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

function renderTestMap(query = '', options = {}) {
  return renderMap(`/maps/test_map${query}`, { services: { gameData }, ...options });
}

describe('map picker', () => {
  it('shows a picture of every map', async () => {
    await renderApp({ path: '/maps' });

    expect(screen.getAllByTestId('map-preview', { includeHiddenElements: true })).toHaveLength(6);
  });

  it('opens a map', async () => {
    await renderApp({ path: '/maps' });

    await pressRole('button', /Glasswood/);

    expect(screen.getByLabelText('Search Glasswood')).toBeOnTheScreen();
  });

  it('counts the active quests of a map', async () => {
    const quests = { first_light: { status: 'active' as const, objectiveCounts: {} } };
    await renderApp({ path: '/maps', progress: { quests } });

    expect(screen.getByRole('button', { name: /Cinder Flats/ })).toHaveTextContent(
      /1 active quest/,
    );
  });
});

describe('map filters', () => {
  it('starts with the points of an ordinary raid on the top floor', async () => {
    await renderTestMap();

    expect(listMarkerLabels().sort()).toEqual([
      'First Light · Quest',
      'Gnat · Enemy',
      'Loot · 2 spots',
      'North Lift · Extract',
      'Weapon case · Loot',
      'Yarrow · Loot',
    ]);
  });

  it('hides a layer', async () => {
    await renderTestMap();

    await pressRole('checkbox', 'Loot');

    expect(listMarkerLabels().sort()).toEqual([
      'First Light · Quest',
      'Gnat · Enemy',
      'North Lift · Extract',
    ]);
  });

  it('persists a hidden kind across a restart', async () => {
    const { storage } = await renderTestMap();
    await pressRole('button', 'Filter markers');
    await pressRole('checkbox', 'Weapon case');
    screen.unmount();

    await renderTestMap('', { storage });

    expect(listMarkerLabels().filter((label) => label.endsWith('Loot'))).toEqual(['Yarrow · Loot']);
  });

  it('adds the points of the chosen condition', async () => {
    await renderTestMap();

    await pressRole('button', 'Ordinary raid');
    await pressRole('radio', 'Night Raid');

    expect(listMarkerLabels()).toContain('Bag · Loot');
  });

  it('switches the floor', async () => {
    await renderTestMap();

    await pressRole('radio', 'Lower floor');

    expect(listMarkerLabels()).toContain('Car · Loot');
  });
});

describe('map markers', () => {
  it('shows no area names at the initial scale', async () => {
    await renderTestMap();

    expect(screen.queryByText('Pump House')).toBeNull();
  });

  it('shows area names after zooming in', async () => {
    await renderTestMap();

    await pressRole('button', 'Zoom in');
    await finishCameraAnimation();

    expect(screen.getByText('Pump House')).toBeOnTheScreen();
  });

  it('gives the kind, area and floor of a point', async () => {
    await renderTestMap();

    await pressRole('button', 'Weapon case · Loot');

    expect(screen.getByTestId('map-sheet')).toHaveTextContent(
      /Weapon caseLoot · Pump House · Upper floor/,
    );
  });

  it('links a plant to its item', async () => {
    await renderTestMap('?pointId=plant');

    await pressRole('button', /Value and uses/);

    expect(screen.queryByTestId('map-sheet')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Yarrow' })).toBeOnTheScreen();
  });

  it('lists the points of a cluster that the largest scale does not separate', async () => {
    await renderTestMap();
    await pressRole('button', 'Loot · 2 spots');
    await finishCameraAnimation();

    await pressRole('button', 'Loot · 2 spots');

    expect(screen.getByTestId('map-sheet')).toHaveTextContent(/Locker.*Ammo crate/);
  });
});

describe('map search', () => {
  it('opens an area with its loot zones', async () => {
    await renderTestMap();

    await openFirstSearchResult('pump');

    expect(getMapSheet().getByText('Industrial')).toBeOnTheScreen();
  });

  it('names the condition of a point that an ordinary raid lacks', async () => {
    await renderTestMap();

    await openFirstSearchResult('bag');

    expect(getMapSheet().getByText('Only during: Night Raid')).toBeOnTheScreen();
  });

  it('reports a query without results', async () => {
    await renderTestMap();

    await typeMapQuery('zzzz');

    expect(screen.getByRole('heading', { name: 'No results' })).toBeOnTheScreen();
  });
});

describe('map links', () => {
  it.each([
    ['pointId=cellar', { x: 2500, y: 5500 }],
    ['areaName=Pump%20House', { x: 4000, y: 4000 }],
    ['questId=first_light', { x: 5000, y: 3300 }],
    ['itemId=yarrow', { x: 2500, y: 2500 }],
    ['enemyId=gnat', { x: 3200, y: 4800 }],
  ])('centres on %s', async (query, expectedCenter) => {
    await renderTestMap(`?${query}`);

    expect(getViewCenter()).toEqual(expectedCenter);
  });

  it('numbers the stops of a route, whatever their floor or condition', async () => {
    await renderTestMap('?routePointIds=cellar,night,lift');

    expect(listMarkerLabels()).toEqual(['1. Car', '2. Bag', '3. North Lift']);
  });

  it('returns to the route when the sheet of a stop is closed', async () => {
    await renderTestMap('?routePointIds=case,lift&pointId=case');

    await pressElement(getMapSheet().getByRole('button', { name: 'Close' }));

    expect(getMapSheet().getByRole('heading', { name: 'Farming route' })).toBeOnTheScreen();
  });

  it.each(['enemyId=warden', 'pointId=__proto__', 'questId=constructor', 'routePointIds=a,b'])(
    'reports that the map has no point for %s',
    async (query) => {
      await renderTestMap(`?${query}`);

      expect(getMapSheet().getByText('This isn’t marked on this map.')).toBeOnTheScreen();
    },
  );

  it('links an enemy that has no point on the map', async () => {
    await renderTestMap('?enemyId=warden');

    expect(getMapSheet().getByRole('button', { name: /Weak points and loot/ })).toBeOnTheScreen();
  });

  it.each(['nowhere', 'constructor', '__proto__'])('reports map %s as not found', async (mapId) => {
    await renderApp({ path: `/maps/${mapId}` });

    expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
  });
});

describe('map availability', () => {
  it.each([
    ['delay', 'Loading markers…'],
    ['http500', 'Couldn’t load the markers'],
  ] as const)('shows the tiles under a notice in the scenario %s', async (source, notice) => {
    await renderMap('/maps/glasswood', { scenario: { source } });

    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(screen.getAllByTestId('map-tile')).toHaveLength(1);
  });

  it('loads the points on Retry', async () => {
    await renderMap('/maps/glasswood', { scenario: { source: 'http500' } });
    act(() => setScenario({ source: 'success' }));

    await pressRole('button', 'Retry');

    expect(listMarkerLabels()).toContain('Hamlet Lift · Extract');
  });

  it('shows the points of a map opened earlier while offline', async () => {
    const { storage } = await renderMap('/maps/glasswood');
    screen.unmount();

    await renderMap('/maps/glasswood', { storage, scenario: { network: 'offline' } });

    expect(listMarkerLabels()).toContain('Hamlet Lift · Extract');
  });

  it('saves the coarse tiles of every floor to the disk cache', async () => {
    const prefetch = jest.spyOn(Image, 'prefetch');

    await renderTestMap();

    expect(prefetch).toHaveBeenLastCalledWith(['top/0/0', 'bottom/0/0'], 'disk');
  });
});
