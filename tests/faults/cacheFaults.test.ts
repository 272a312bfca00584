import times from 'lodash/times';

import { HOUR_MS } from '@/constants/time';
import { SourceError } from '@/services/gameData/sourceError';
import { DATASETS } from '@/services/sync/datasets';
import { createDatasetSync } from '@/services/sync/datasetSync';

import { createItem } from '../support/builders';
import { flushPromises } from '../support/flushPromises';
import {
  createMemoryStorage,
  interruptAtEachWrite,
  listKeys,
  type MemoryStorage,
} from '../support/memoryStorage';
import { createStubbedGameData } from '../support/stubbedGameData';
import {
  createSyncedStorage,
  getQueryState,
  loadCachedRecords,
  runSync,
} from '../support/syncState';
import {
  createWireGameData,
  ENDPOINTS,
  getWireResponse,
  replaceWireStrings,
  WIRE_DATASETS,
} from '../support/wire/endpoints';

const POINTER_KEY = 'cache/items';

/** Serves `revision` in every endpoint, and items that fill three cache chunks. */
function createRevisedGameData(revision: string) {
  const strings = [
    'Wren',
    'Glow',
    'Loom',
    'Garden',
    'Cork Grip',
    'Grub',
    'Coil Twine',
    'Lamp post',
    'sling_ii',
    'felt_grip',
  ];
  const bodies = replaceWireStrings(
    Object.fromEntries(strings.map((text) => [text, revision + text])),
  );
  const description = { en: revision.repeat(60_000) };
  const records = times(3, (index) => createItem(`item_${index}`, { description }));
  return { ...createWireGameData(bodies), fetchItems: async () => ({ records }) };
}

function getFirstChunkKey(storage: MemoryStorage) {
  return listKeys(storage, 'cache-chunk/items/')[0];
}

afterEach(() => jest.restoreAllMocks());

describe('a sync that is killed at each write', () => {
  async function interruptSync() {
    return interruptAtEachWrite(
      await createSyncedStorage(createRevisedGameData('old')),
      (storage) => runSync(storage, createRevisedGameData('new')),
    );
  }

  it('leaves each dataset wholly old or wholly new', async () => {
    const results = await Promise.all((await interruptSync()).map(loadCachedRecords));

    for (const { name } of ENDPOINTS.flatMap(({ datasets }) => datasets)) {
      const versions = results.map((records) => JSON.stringify(records[name]));
      expect([...new Set(versions)]).toEqual([
        expect.stringContaining('"old'),
        expect.stringContaining('"new'),
      ]);
    }
  });

  it('leaves no orphaned chunk after the next launch', async () => {
    const storages = await interruptSync();
    const expectedKeyCount = storages[0].values.size;

    for (const storage of storages) {
      await createDatasetSync({ storage, gameData: createWireGameData() }).loadCachedDatasets([]);
      expect(storage.values.size).toBe(expectedKeyCount);
    }
  });
});

describe('a sync on a full storage', () => {
  async function createFullStorage() {
    const storage = await createSyncedStorage(createRevisedGameData('old'));
    // Leaves room for the first of the three item chunks.
    storage.capacityBytes = storage.getSizeBytes() + 250_000;
    return storage;
  }

  it('keeps the previous cache', async () => {
    const storage = await createFullStorage();
    const { items: expectedItems } = await loadCachedRecords(storage);

    await runSync(storage, createRevisedGameData('new'));

    expect((await loadCachedRecords(storage)).items).toEqual(expectedItems);
  });

  it('deletes the chunks that it wrote', async () => {
    const storage = await createFullStorage();

    await runSync(storage, createRevisedGameData('new'));

    expect(listKeys(storage, 'cache-chunk/items/')).toHaveLength(3);
  });

  it('serves the new records from memory', async () => {
    const gameData = createRevisedGameData('new');

    const sync = await runSync(await createFullStorage(), gameData);

    expect(getQueryState(sync, DATASETS.items).data).toMatchObject({
      ...(await gameData.fetchItems()),
      isMemoryOnly: true,
    });
  });
});

describe.each<[string, (storage: MemoryStorage) => unknown]>([
  ['a malformed pointer', ({ values }) => values.set(POINTER_KEY, '{"chunks":')],
  [
    'a pointer of another format version',
    ({ values }) =>
      values.set(
        POINTER_KEY,
        JSON.stringify({ ...JSON.parse(values.get(POINTER_KEY)), formatVersion: 0 }),
      ),
  ],
  ['an unreadable pointer', ({ unreadableKeys }) => unreadableKeys.add(POINTER_KEY)],
  ['a missing chunk', (storage) => storage.values.delete(getFirstChunkKey(storage))],
  ['a shortened chunk', (storage) => storage.values.set(getFirstChunkKey(storage), '[]')],
  ['an unreadable chunk', (storage) => storage.unreadableKeys.add(getFirstChunkKey(storage))],
])('a cache with %s', (_, corruptCache) => {
  it('loses only that dataset', async () => {
    const storage = await createSyncedStorage();
    corruptCache(storage);
    const sync = createDatasetSync({ storage, gameData: createWireGameData() });

    await sync.loadCachedDatasets(WIRE_DATASETS);

    expect(getQueryState(sync, DATASETS.items)).toBeUndefined();
    expect(getQueryState(sync, DATASETS.quests).data.records).toHaveLength(2);
  });

  it('is repaired by the launch sync', async () => {
    const storage = await createSyncedStorage();
    corruptCache(storage);
    const sync = createDatasetSync({ storage, gameData: createRevisedGameData('new') });

    await sync.syncDueDatasets(WIRE_DATASETS);

    expect((await loadCachedRecords(storage)).items).toHaveLength(3);
  });
});

it('counts a dataset as saved when only the deletion of its old chunks fails', async () => {
  const storage = await createSyncedStorage();
  storage.multiRemove = () => Promise.reject(new Error('I/O error'));

  const sync = await runSync(storage);

  expect(getQueryState(sync, DATASETS.items).data.isMemoryOnly).toBeUndefined();
});

it('requests each endpoint once for two syncs at once', async () => {
  const respond = jest.fn((url: string) => getWireResponse(url));
  const sync = createDatasetSync({
    storage: createMemoryStorage(),
    gameData: createStubbedGameData(respond),
  });

  await Promise.all([sync.syncDueDatasets(WIRE_DATASETS), sync.syncDatasets(WIRE_DATASETS)]);

  expect(respond).toHaveBeenCalledTimes(ENDPOINTS.length);
});

it('stores a whole cache after two syncs at once', async () => {
  const storage = createMemoryStorage();
  const sync = createDatasetSync({ storage, gameData: createWireGameData() });

  await Promise.all([sync.syncDueDatasets(WIRE_DATASETS), sync.syncDatasets(WIRE_DATASETS)]);

  expect(await loadCachedRecords(storage)).toEqual(
    await loadCachedRecords(await createSyncedStorage()),
  );
});

it.each([
  ['unreachable', 2],
  ['timeout', 2],
  ['rateLimited', 1],
] as const)(
  'after joining a request that ends as %s, a sync totals %i requests',
  async (failure, requestCount) => {
    let rejectRequest: (error: Error) => void;
    const fetchItems = jest
      .fn(createWireGameData().fetchItems)
      .mockReturnValueOnce(new Promise((_, reject) => (rejectRequest = reject)));
    const gameData = { ...createWireGameData(), fetchItems };
    const sync = createDatasetSync({ storage: createMemoryStorage(), gameData });
    const syncs = [sync.syncDatasets([DATASETS.items]), sync.syncDatasets([DATASETS.items])];
    await flushPromises();

    rejectRequest(new SourceError(failure, 'The first request failed'));
    await Promise.all(syncs);

    expect(fetchItems).toHaveBeenCalledTimes(requestCount);
  },
);

it('syncs after the device clock is set back', async () => {
  const fetchItems = jest.fn(createWireGameData().fetchItems);
  const sync = await runSync(createMemoryStorage(), { ...createWireGameData(), fetchItems });
  const earlierTimeMs = Date.now() - HOUR_MS;
  jest.spyOn(Date, 'now').mockReturnValue(earlierTimeMs);

  await sync.syncDatasets([DATASETS.items]);

  expect(fetchItems).toHaveBeenCalledTimes(2);
});
