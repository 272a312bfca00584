import { act, screen, within } from '@testing-library/react-native';

import { SourceError } from '@/services/gameData/sourceError';
import type { PlayerProgress } from '@/types/progress';

import { fakeGameData } from '../../dev/fakeGameData';
import { setScenario } from '../../dev/scenario';
import { createItem } from '../support/builders';
import { finishCameraAnimation, getMapSheet } from '../support/mapScreen';
import {
  layOutCanvas,
  pressElement,
  pressRole,
  renderApp,
  settleApp,
  typeText,
} from '../support/renderApp';

const LEDGER_PROGRESS: Partial<PlayerProgress> = {
  demandScope: 'tracked',
  goals: [{ kind: 'quest', refId: 'cooking_the_books' }],
  quests: { cooking_the_books: { status: 'active', objectiveCounts: {} } },
};

const ARMORY_PROGRESS: Partial<PlayerProgress> = {
  demandScope: 'tracked',
  goals: [{ kind: 'hideout', refId: 'armory', targetLevel: 2 }],
};

function spyOnMapPoints() {
  const fetchMapPoints = jest.fn(fakeGameData.fetchMapPoints);
  return { fetchMapPoints, services: { gameData: { ...fakeGameData, fetchMapPoints } } };
}

describe('the list', () => {
  it('names the best map for the next raid, and why', async () => {
    await renderApp({ path: '/farming', progress: LEDGER_PROGRESS });

    expect(screen.getByTestId('best-raid-option')).toHaveTextContent(
      /Harrow Docks.*1 item you need · 1 active quest/,
    );
  });

  it('opens a sheet with the quests that a map serves', async () => {
    await renderApp({ path: '/farming', progress: LEDGER_PROGRESS });

    await pressElement(screen.getByTestId('best-raid-option'));

    expect(screen.getByRole('button', { name: /Cooking the Books/ })).toBeOnTheScreen();
  });

  it('counts the needed items that exceed the preview of the best map', async () => {
    await renderApp({ path: '/farming', progress: ARMORY_PROGRESS });

    expect(screen.getByLabelText('6 items you need')).toHaveTextContent('+1');
  });

  it('starts with what the player still needs', async () => {
    await renderApp({ path: '/farming', progress: LEDGER_PROGRESS });

    expect(screen.getAllByTestId('farming-row')[0]).toHaveTextContent(/Ledger.*Need 1/);
  });

  it('offers to choose a goal when nothing is needed', async () => {
    await renderApp({ path: '/farming', progress: { demandScope: 'tracked' } });

    expect(screen.getByText('Your goals need no items right now.')).toBeOnTheScreen();
  });

  it('names the source of a search result', async () => {
    await renderApp({ path: '/farming' });
    await pressRole('button', 'Search');

    await typeText('Search an item to farm', 'gnat rotor');

    expect(screen.getByTestId('farming-row')).toHaveTextContent(/Dropped by Gnat/);
  });

  it.each([
    [0, 'cellular'],
    [6, 'wifi'],
  ] as const)('downloads the points of %d maps on %s', async (expectedCount, network) => {
    const { fetchMapPoints, services } = spyOnMapPoints();

    await renderApp({ path: '/farming', scenario: { network }, services });

    expect(fetchMapPoints).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('a guide', () => {
  it('downloads only the map of its route on mobile data', async () => {
    const { fetchMapPoints, services } = spyOnMapPoints();

    await renderApp({ path: '/farming/scrap_metal', services });

    expect(fetchMapPoints).toHaveBeenCalledTimes(1);
  });

  it('routes a quest item to the spot of its quest', async () => {
    await renderApp({ path: '/farming/harbor_ledger' });

    expect(screen.getByText('1 quest spot')).toBeOnTheScreen();
  });

  it('opens a stop of its route on the map', async () => {
    await renderApp({ path: '/farming/harbor_ledger' });

    await pressRole('button', /1 quest spot/);
    await layOutCanvas();
    await finishCameraAnimation();

    expect(getMapSheet().getByRole('heading', { name: 'Cooking the Books' })).toBeOnTheScreen();
  });

  it('opens a ranked map on the gathering points of a plant', async () => {
    await renderApp({ path: '/farming/yarrow' });
    const mapRow = within(screen.getAllByTestId(/^map-sources-/)[0]!);

    await pressElement(mapRow.getByRole('button'));

    expect(getMapSheet().getByRole('heading', { name: 'Yarrow' })).toBeOnTheScreen();
  });

  it('shows the route after a failed download is retried', async () => {
    const { fetchMapPoints, services } = spyOnMapPoints();
    fetchMapPoints.mockRejectedValueOnce(new SourceError('serverError', 'HTTP 500'));
    await renderApp({ path: '/farming/harbor_ledger', services });

    await pressElement(screen.getAllByRole('button', { name: 'Retry' })[0]!);

    expect(screen.getByText('Extract here')).toBeOnTheScreen();
  });

  it('ranks the maps offline without any points', async () => {
    const { restartApp } = await renderApp();

    await restartApp({ path: '/farming/scrap_metal', scenario: { network: 'offline' } });

    expect(screen.getAllByText(/areas? with this loot/)).toHaveLength(3);
  });

  it('shows the route when the connection returns', async () => {
    const { restartApp } = await renderApp();
    await restartApp({ path: '/farming/scrap_metal', scenario: { network: 'offline' } });

    act(() => setScenario({ network: 'cellular' }));
    await settleApp();

    expect(screen.getByText('Extract here')).toBeOnTheScreen();
  });

  describe('for an item without a source', () => {
    const fetchItems = async () => ({ records: [createItem('relic')] });

    it('shows the empty state', async () => {
      await renderApp({
        path: '/farming/relic',
        services: { gameData: { ...fakeGameData, fetchItems } },
      });

      expect(screen.getByRole('heading', { name: 'No known source' })).toBeOnTheScreen();
    });

    it('shows no empty state while the enemies are not loaded', async () => {
      const fetchEnemies = () => Promise.reject(new SourceError('serverError', 'HTTP 500'));

      await renderApp({
        path: '/farming/relic',
        services: { gameData: { ...fakeGameData, fetchItems, fetchEnemies } },
      });

      expect(screen.queryByText('No known source')).toBeNull();
    });
  });

  it('is not found for an unknown item', async () => {
    await renderApp({ path: '/farming/constructor' });

    expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
  });
});
