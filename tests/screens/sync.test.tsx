import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/constants/time';
import { SourceError } from '@/services/gameData/sourceError';

import { fakeGameData } from '../../dev/fakeGameData';
import { setScenario } from '../../dev/scenario';
import { pressRole, renderApp, resumeAppAfter, settleApp } from '../support/renderApp';

async function renderWithFetchSpy() {
  const fetchItems = jest.fn(fakeGameData.fetchItems);
  const app = await renderApp({ services: { gameData: { ...fakeGameData, fetchItems } } });
  fetchItems.mockClear();
  return { ...app, fetchItems };
}

const gameDataWithoutQuests = {
  ...fakeGameData,
  fetchQuests: () => Promise.reject(new SourceError('serverError', 'HTTP 500')),
};

describe.each([
  { ageHours: 5.9, requestCount: 0 },
  { ageHours: 6.1, requestCount: 1 },
])('with a cache that is $ageHours hours old', ({ ageHours, requestCount }) => {
  it(`makes ${requestCount} item requests at launch`, async () => {
    const { fetchItems, restartApp } = await renderWithFetchSpy();
    jest.setSystemTime(Date.now() + ageHours * HOUR_MS);

    await restartApp();

    expect(fetchItems).toHaveBeenCalledTimes(requestCount);
  });

  it(`makes ${requestCount} item requests on return to the foreground`, async () => {
    const { fetchItems } = await renderWithFetchSpy();

    await resumeAppAfter(ageHours * HOUR_MS);

    expect(fetchItems).toHaveBeenCalledTimes(requestCount);
  });
});

it('fetches a fresh dataset again on pull to refresh', async () => {
  const { fetchItems } = await renderWithFetchSpy();

  await act(() => screen.getByTestId('screen-scroll-view').props.refreshControl.props.onRefresh());
  await settleApp();

  expect(fetchItems).toHaveBeenCalledTimes(1);
});

it('syncs on reconnect after a first launch offline', async () => {
  await renderApp({ scenario: { network: 'offline' } });

  act(() => setScenario({ network: 'cellular' }));
  await settleApp();

  expect(screen.getByRole('button', { name: 'Items, 597' })).toBeOnTheScreen();
});

it('loads every dataset with one Retry', async () => {
  await renderApp({ scenario: { source: 'http500' } });
  act(() => setScenario({ source: 'success' }));

  await pressRole('button', 'Retry');

  expect(screen.getByRole('button', { name: /^Keep list, 115/ })).toBeOnTheScreen();
});

it('shows the cache while a slow sync is pending', async () => {
  const { restartApp } = await renderApp();
  jest.setSystemTime(Date.now() + 7 * HOUR_MS);

  await restartApp({ scenario: { source: 'delay' } });

  expect(screen.getByRole('button', { name: 'Items, 597' })).toBeOnTheScreen();
});

it('shows the offline banner with the last sync time above cached content', async () => {
  const { restartApp } = await renderApp();

  await restartApp({ scenario: { network: 'offline' } });

  expect(screen.getByText(/^You’re offline\. Last sync today at/)).toBeOnTheScreen();
});

it('lists the items when the quests fail to load', async () => {
  await renderApp({ path: '/items', services: { gameData: gameDataWithoutQuests } });

  expect(screen.getByText('597 items')).toBeOnTheScreen();
});

it('labels no item Sell or Scrap until the quests have loaded', async () => {
  await renderApp({ path: '/keep', services: { gameData: gameDataWithoutQuests } });

  expect(screen.getAllByRole('tab', { name: /^(Sell|Scrap) 0$/ })).toHaveLength(2);
});
