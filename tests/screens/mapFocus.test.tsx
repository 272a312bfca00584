import { screen } from '@testing-library/react-native';

import {
  getMapSheet,
  getViewCenter,
  listMarkerLabels,
  openFirstSearchResult,
  typeMapQuery,
} from '../support/mapScreen';
import { pressElement, renderApp } from '../support/renderApp';
import { renderTestMap } from '../support/testMap';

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
