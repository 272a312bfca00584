import { EMPTY_PROGRESS, setInventoryQuantity } from '@/domain/progress';
import { saveNoteDraft } from '@/stores/noteDraftStore';
import { deleteNote, saveNote } from '@/stores/noteStore';
import { progressPersistence, updateProgress } from '@/stores/progressStore';
import { useReferenceNameStore } from '@/stores/referenceNameStore';
import { skillBuildStore } from '@/stores/skillBuildStore';

import { flushPromises } from '../support/flushPromises';
import { listKeys, type MemoryStorage } from '../support/memoryStorage';
import {
  createReleasedStorage,
  getPlayerState,
  launchStores,
  loadPlayerState,
} from '../support/playerState';

const PROGRESS_KEY = 'player/progress';
const NOTE_CONTENT = { title: 'Exits', body: 'Two lifts' };

function setRopeQuantity(quantity: number) {
  updateProgress((progress) => setInventoryQuantity(progress, 'rope', quantity));
  return flushPromises();
}

function saveReferenceName() {
  useReferenceNameStore.setState({ 'item:rope': { englishName: 'Rope', homonymIds: [] } });
}

function listBackups(storage: MemoryStorage) {
  return listKeys(storage, 'player-backup/').map((key) => storage.values.get(key));
}

let storage: MemoryStorage;

beforeEach(() => {
  storage = createReleasedStorage();
});

describe.each([
  ['truncated JSON', '{"version":1,"value":{"inven', 'invalidValue'],
  ['an empty string', '', 'invalidValue'],
  [
    'a mistyped field',
    JSON.stringify({ version: 1, value: { ...EMPTY_PROGRESS, goals: 7 } }),
    'invalidValue',
  ],
  ['a newer version', JSON.stringify({ version: 99, value: EMPTY_PROGRESS }), 'newerVersion'],
])('a player value with %s', (_, json, expectedFault) => {
  beforeEach(() => void storage.values.set(PROGRESS_KEY, json));

  it(`is reported as ${expectedFault}`, async () => {
    expect((await launchStores(storage)).faults).toEqual([expectedFault]);
  });

  it('survives a later change as a backup', async () => {
    await launchStores(storage);

    await setRopeQuantity(1);

    expect(listBackups(storage)).toEqual([json]);
  });

  it('does not affect the other stores', async () => {
    const intactState = await loadPlayerState(createReleasedStorage());

    expect(await loadPlayerState(storage)).toEqual({ ...intactState, progress: EMPTY_PROGRESS });
  });
});

it('moves a record under the key of another id to a backup', async () => {
  const json = storage.values.get('player/notes/plain');
  storage.values.set('player/notes/copy', json);

  await launchStores(storage);

  expect(getPlayerState().notes.map(({ id }) => id)).toEqual(['item', 'price', 'map', 'plain']);
  expect(listBackups(storage)).toEqual([json]);
});

describe('a failed read', () => {
  it('of one note loads the other notes', async () => {
    storage.unreadableKeys.add('player/notes/price');

    await launchStores(storage);

    expect(getPlayerState().notes.map(({ id }) => id)).toEqual(['item', 'map', 'plain']);
  });

  it.each([
    ['a value', () => storage.unreadableKeys.add(PROGRESS_KEY)],
    [
      'the key list',
      () => jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error')),
    ],
  ])('of %s never leads to an overwrite', async (_, injectFault) => {
    injectFault();
    await launchStores(storage);

    await setRopeQuantity(1);

    expect(storage.values).toEqual(createReleasedStorage().values);
  });

  it('makes a change to that value report writeBlocked', async () => {
    storage.unreadableKeys.add(PROGRESS_KEY);
    const { faults } = await launchStores(storage);

    await setRopeQuantity(1);

    expect(faults).toEqual(['readFailed', 'writeBlocked']);
  });

  it.each([PROGRESS_KEY, 'player/referenceNames'])(
    'of %s does not fail the save of a note',
    async (key) => {
      storage.unreadableKeys.add(key);
      const { playerData } = await launchStores(storage);
      saveReferenceName();
      await setRopeQuantity(1);

      saveNote('exits', NOTE_CONTENT);

      expect(await playerData.flushWrites('notes')).toBe(true);
    },
  );
});

describe('a full storage', () => {
  beforeEach(() => {
    storage.capacityBytes = storage.getSizeBytes();
  });

  it('keeps every stored value', async () => {
    await launchStores(storage);

    await setRopeQuantity(1);

    expect(storage.values).toEqual(createReleasedStorage().values);
  });

  it('is reported once for successive changes to a draft', async () => {
    const { faults } = await launchStores(storage);

    for (const body of ['T', 'Tw', 'Two']) {
      saveNoteDraft('exits', { title: '', body });
      await flushPromises();
    }

    expect(faults).toEqual(['writeFailed']);
  });

  it('is reported again when it recurs after a successful write', async () => {
    const { faults } = await launchStores(storage);

    for (const quantity of [1, 0, 1]) await setRopeQuantity(quantity);

    expect(faults).toEqual(['writeFailed', 'writeFailed']);
  });

  it.each([
    ['a reference name', saveReferenceName],
    ['a rename', () => progressPersistence.renameReferences((_, id) => `${id}_renamed`)],
  ])('is not reported for %s', async (_, makeAutomaticChange) => {
    const { playerData, faults } = await launchStores(storage);

    makeAutomaticChange();
    await playerData.flushWrites();

    expect(faults).toEqual([]);
  });

  it('stores the pending change once a deletion frees space', async () => {
    await launchStores(storage);
    await setRopeQuantity(5);

    deleteNote('plain');
    await flushPromises();

    expect((await loadPlayerState(storage)).progress.inventory.rope).toBe(5);
  });

  it('delays the backup of a corrupt value until there is space', async () => {
    storage.values.set(PROGRESS_KEY, 'corrupt');
    storage.capacityBytes = 0;
    await launchStores(storage);
    storage.capacityBytes = Infinity;

    await setRopeQuantity(5);

    expect(listBackups(storage)).toEqual(['corrupt']);
    expect((await loadPlayerState(storage)).progress.inventory).toEqual({ rope: 5 });
  });

  it('can be cleared', async () => {
    const { playerData } = await launchStores(storage);

    await playerData.clearPlayerData();

    expect(listKeys(storage, 'player')).toEqual(['player/entitlement']);
  });
});

it('refuses to replace a value with one that Android could not read back', async () => {
  const { faults } = await launchStores(storage);

  skillBuildStore.saveDraftAsNew('倉'.repeat(700_000));
  await flushPromises();

  expect(faults).toEqual(['writeFailed']);
  expect((await loadPlayerState(storage)).skillBuilds.builds).toHaveLength(1);
});

it('keeps a change that is made while the data is being cleared', async () => {
  const { playerData } = await launchStores(storage);

  await Promise.all([playerData.clearPlayerData(), setRopeQuantity(5)]);

  expect((await loadPlayerState(storage)).progress.inventory).toEqual({ rope: 5 });
});

it('keeps a change that is made after clearing the data failed', async () => {
  const { playerData } = await launchStores(storage);
  jest.spyOn(storage, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'));
  await playerData.clearPlayerData();

  await setRopeQuantity(5);

  expect((await loadPlayerState(storage)).progress.inventory).toEqual({ rope: 5 });
});
