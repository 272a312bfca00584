import { PLAYER_PERSISTENCES } from '@/stores/persistence/playerPersistences';

import version1 from './releasedStorage/version1.json';
import { createReleasedStorage, getPlayerState, launchStores } from '../support/playerState';

// A failure here calls for a migration (docs/storage.md), never for a change to version1.json.

const STORE_NAMES = [...new Set(Object.keys(version1).map((key) => key.split('/')[1]))];

function listStoredValues(storeName: string) {
  return Object.entries(version1)
    .filter(([key]) => key.split('/')[1] === storeName)
    .map(([, json]) => JSON.parse(json).value);
}

it('has a released value for every persisted store', () => {
  expect(STORE_NAMES).toEqual(expect.arrayContaining(PLAYER_PERSISTENCES.map(({ name }) => name)));
});

it('hydrates version 1 without a fault', async () => {
  const { faults } = await launchStores(createReleasedStorage());

  expect(faults).toEqual([]);
});

it.each(STORE_NAMES)('loads every field of %s from version 1', async (storeName) => {
  await launchStores(createReleasedStorage());

  expect([getPlayerState()[storeName]].flat()).toMatchObject(listStoredValues(storeName));
});
