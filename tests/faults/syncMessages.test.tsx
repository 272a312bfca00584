import { screen } from '@testing-library/react-native';

import { pressRole, renderApp } from '../support/renderApp';
import { getSourceStatus } from '../support/settings';
import { createStubbedGameData } from '../support/stubbedGameData';
import { createSyncedStorage } from '../support/syncState';
import { createWireGameData, WIRE_BODIES } from '../support/wire/endpoints';
import { applyMutation } from '../support/wire/mutations';

const SERVER_ERROR_MESSAGE = 'The data source is having trouble right now.';

it.each([
  ['The data source can’t be reached. Check your connection.', { errorCode: 'ERR_NETWORK' }],
  ['The data source took too long to answer.', { errorCode: 'ETIMEDOUT' }],
  ['The data source refused the request.', { status: 403, body: '<html>Blocked</html>' }],
  ['The data source is getting too many requests. Try again in a few minutes.', { status: 429 }],
  [SERVER_ERROR_MESSAGE, { status: 500 }],
  ['The data source sent incomplete or unreadable data.', { body: '{"items":[{"id":' }],
  [
    'The data source sent more than Keepsack accepts (50 MB or 100,000 entries).',
    { body: JSON.stringify({ items: Array(100_001).fill(0) }) },
  ],
])('shows “%s” for that failure', async (expectedMessage, response) => {
  await renderApp({
    path: '/items',
    services: { gameData: createStubbedGameData(() => response) },
  });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('states the cause when Retry in the banner fails again', async () => {
  await renderApp({
    path: '/settings',
    storage: await createSyncedStorage(),
    services: { gameData: createStubbedGameData(() => ({ status: 500 })) },
  });
  await pressRole('button', 'Sync now');
  await pressRole('button', 'Back');

  await pressRole('button', 'Retry');

  expect(screen.getByText(SERVER_ERROR_MESSAGE)).toBeOnTheScreen();
});

it('responds to Retry while the device is offline', async () => {
  await renderApp({ scenario: { network: 'offline' } });

  await pressRole('button', 'Retry');

  expect(screen.getByText('You’re offline.')).toBeOnTheScreen();
});

describe('with a quest that arrives invalid', () => {
  const mutation = { path: ['quests', 'quests', 'errand', 'trader'], value: null };
  const services = { gameData: createWireGameData(applyMutation(WIRE_BODIES, mutation)) };

  it('warns on the keep list, also after a restart', async () => {
    const { restartApp } = await renderApp({ services });

    await restartApp({ path: '/keep' });

    expect(screen.getByText(/^Some game data is missing/)).toBeOnTheScreen();
  });

  it('does not label the item that it needs, also after a restart', async () => {
    const { restartApp } = await renderApp({ services });

    await restartApp({ path: '/items/lantern' });

    expect(screen.getByText('Not sure yet')).toBeOnTheScreen();
  });

  it('does not warn when the quest has a cached copy', async () => {
    await renderApp({ path: '/settings', storage: await createSyncedStorage(), services });

    await pressRole('button', 'Sync now');

    expect(getSourceStatus('arctracker')).toHaveTextContent(/Up to date/);
  });
});
