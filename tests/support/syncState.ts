import type { GameDataSource } from '@/services/gameData/gameDataSource';
import type { DatasetDefinition, DatasetSnapshot } from '@/services/sync/datasets';
import { createDatasetSync, type DatasetSync } from '@/services/sync/datasetSync';

import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { createWireGameData, WIRE_DATASETS } from './wire/endpoints';

export function getQueryState(sync: DatasetSync, dataset: DatasetDefinition) {
  return sync.queryClient.getQueryState<DatasetSnapshot>(sync.getQueryOptions(dataset).queryKey);
}

/** Starts the sync service on `storage` and fetches every dataset. */
export async function runSync(
  storage: MemoryStorage,
  gameData: GameDataSource = createWireGameData(),
) {
  const sync = createDatasetSync({ storage, gameData });
  await sync.syncDatasets(WIRE_DATASETS);
  return sync;
}

export async function createSyncedStorage(gameData?: GameDataSource) {
  const storage = createMemoryStorage();
  await runSync(storage, gameData);
  return createMemoryStorage(storage.values);
}

/** Returns the records that a launch loads from a copy of `storage`, by dataset name. */
export async function loadCachedRecords({ values }: MemoryStorage) {
  const sync = createDatasetSync({
    storage: createMemoryStorage(values),
    gameData: createWireGameData(),
  });
  await sync.loadCachedDatasets(WIRE_DATASETS);
  return Object.fromEntries(
    WIRE_DATASETS.map((dataset) => [dataset.name, getQueryState(sync, dataset)?.data?.records]),
  );
}
