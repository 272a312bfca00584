import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/constants/time';
import { useProgressStore } from '@/stores/progressStore';

import { createMemoryStorage, listKeys } from '../support/memoryStorage';
import { openLink } from '../support/openLink';
import { createReleasedStorage } from '../support/playerState';
import {
  pressElement,
  pressRole,
  renderApp,
  resumeAppAfter,
  settleApp,
  typeText,
} from '../support/renderApp';
import { createSyncedStorage } from '../support/syncState';
import { createWireGameData, replaceWireStrings } from '../support/wire/endpoints';

const WRITE_FAULT_TITLE = 'Couldn’t save your change';
const services = { gameData: createWireGameData() };

async function clearData() {
  await pressRole('button', 'Clear my data');
  await pressRole('button', 'Clear everything');
}

it.each([
  ['a corrupt value', 'corrupt', /^It was damaged/],
  ['a newer version', '{"version":99,"value":{}}', /^It comes from a newer version/],
  ['an unreadable value', 'x'.repeat(2_100_000), /^Your phone’s storage didn’t answer/],
])('explains %s at launch', async (_, json, expectedMessage) => {
  await renderApp({ services, storage: createMemoryStorage([['player/progress', json]]) });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('shows a second fault after the first is closed', async () => {
  const storage = createMemoryStorage([
    ['player/notes/first', 'corrupt'],
    ['player/notes/second', '{"version":99,"value":{}}'],
  ]);
  await renderApp({ services, storage });

  await pressRole('button', 'Close');

  expect(screen.getByText(/^It comes from a newer version/)).toBeOnTheScreen();
});

describe('after a change on a full storage', () => {
  async function changeInventory() {
    const { storage } = await renderApp({ services, path: '/items/twine' });
    storage.capacityBytes = 0;
    await typeText('Twine in my stash', '7');
    return storage;
  }

  it('shows the failure again when Retry fails', async () => {
    await changeInventory();

    await pressRole('button', 'Retry');

    expect(screen.getByText(WRITE_FAULT_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ['Retry', () => pressRole('button', 'Retry')],
    ['a return to the foreground', () => resumeAppAfter(0)],
  ])('%s stores the change once there is space', async (_, retryWrites) => {
    const storage = await changeInventory();
    storage.capacityBytes = Infinity;

    await retryWrites();

    expect(storage.values.get('player/progress')).toContain('"twine":7');
    expect(screen.queryByText(WRITE_FAULT_TITLE)).toBeNull();
  });
});

it('restores nothing when Undo is pressed after Clear my data', async () => {
  const storage = createReleasedStorage();
  await renderApp({ services, storage, path: '/quests/errand' });
  await pressRole('button', 'Complete');
  await openLink('/settings');
  await clearData();

  for (const button of screen.queryAllByText('Undo')) await pressElement(button);

  expect(listKeys(storage, 'player')).toEqual(['player/entitlement']);
});

it('stays cleared when a sync with renamed ids finishes after Clear my data', async () => {
  const { values: cacheValues } = await createSyncedStorage();
  const storage = createMemoryStorage([...cacheValues, ...createReleasedStorage().values]);
  const renamedItems = await createWireGameData(
    replaceWireStrings({ lantern: 'lamp' }),
  ).fetchItems();
  let finishRequest: () => void;
  const fetchItems = () => new Promise((resolve) => (finishRequest = () => resolve(renamedItems)));
  jest.setSystemTime(Date.now() + 7 * HOUR_MS);
  await renderApp({
    path: '/settings',
    storage,
    services: { gameData: { ...services.gameData, fetchItems } },
  });
  await clearData();

  act(() => finishRequest());
  await settleApp();

  expect(listKeys(storage, 'player')).toEqual(['player/entitlement']);
  expect(storage.values.get(listKeys(storage, 'cache-chunk/items/')[0])).toContain('"lamp"');
});

it.each([
  ['objective id', { bring: 'deliver' }, 'errand'],
  ['quest and objective ids', { bring: 'deliver', errand: 'chore' }, 'chore'],
])('keeps an objective count when a patch changes the %s', async (_, replacements, questId) => {
  const gameData = createWireGameData(replaceWireStrings(replacements));

  await renderApp({ storage: createReleasedStorage(), services: { gameData } });

  expect(useProgressStore.getState().quests[questId].objectiveCounts).toEqual({ deliver: 1 });
});
