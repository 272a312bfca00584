import { QueryClient, type UseQueryOptions } from '@tanstack/react-query';
import once from 'lodash/once';
import uniq from 'lodash/uniq';

import { HOUR_MS } from '@/constants/time';
import type { IdentifiedRecord } from '@/types/record';

import type { SourceFailure } from '../gameData/sourceError';
import type { Services } from '../services';
import { deleteOrphanedChunks, readCachedDataset, writeCachedDataset } from './datasetCache';
import { type DatasetDefinition, type DatasetSnapshot, LAUNCH_DATASETS } from './datasets';
import { mergeCachedRecords } from './mergeCachedRecords';
import { getDatasetFailure } from './syncMeta';

const SYNC_INTERVAL_MS = 6 * HOUR_MS;

/** Moves datasets from the source and the cache into React Query. The sync methods never reject. */
export type DatasetSync = {
  queryClient: QueryClient;
  /** Options for observing `dataset`. An observer never starts a request. */
  getQueryOptions<T extends IdentifiedRecord>(
    dataset: DatasetDefinition<T>,
  ): UseQueryOptions<DatasetSnapshot<T>>;
  /** Loads `datasets` from the cache without fetching. */
  loadCachedDatasets(datasets: readonly DatasetDefinition[]): Promise<void>;
  /** Loads `datasets` from the cache, then fetches those that are missing, failed or 6 hours old. */
  syncDueDatasets(datasets: readonly DatasetDefinition[]): Promise<void>;
  /** Fetches all of `datasets`, whatever their age. */
  syncDatasets(datasets: readonly DatasetDefinition[]): Promise<void>;
  /**
   * Fetches `datasets` and every due launch dataset, so that one Retry recovers all screens.
   * Resolves to the first failure among `datasets`.
   */
  retryDatasets(datasets: readonly DatasetDefinition[]): Promise<SourceFailure | undefined>;
};

function getQueryKey({ name }: DatasetDefinition): string[] {
  return ['dataset', name];
}

export function createDatasetSync({
  gameData,
  storage,
}: Pick<Services, 'gameData' | 'storage'>): DatasetSync {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', gcTime: Infinity, structuralSharing: false },
    },
  });
  const cacheLoads = new Map<string, Promise<void>>();
  // Orphaned chunks only waste space, so a failure to delete them does not block a sync.
  const cleanUpCache = once(() => deleteOrphanedChunks(storage).catch(() => undefined));

  async function fetchSnapshot<T extends IdentifiedRecord>(
    dataset: DatasetDefinition<T>,
  ): Promise<DatasetSnapshot<T>> {
    const fetched = (await dataset.fetchDataset(gameData)) ?? { records: [] };
    const previous = queryClient.getQueryData<DatasetSnapshot<T>>(getQueryKey(dataset));
    const records = mergeCachedRecords(fetched, previous?.records ?? []);
    const snapshot = {
      records,
      lastSyncedAt: new Date().toISOString(),
      patch: fetched.patch,
      ...dataset.findGap?.(fetched, records),
    };
    if (dataset.sourceId === 'bundled') return snapshot;
    try {
      await writeCachedDataset(storage, dataset, snapshot);
      return snapshot;
    } catch {
      return { ...snapshot, isMemoryOnly: true };
    }
  }

  async function loadCache(dataset: DatasetDefinition): Promise<void> {
    const snapshot = await readCachedDataset(storage, dataset);
    if (snapshot) queryClient.setQueryData(getQueryKey(dataset), snapshot);
  }

  async function loadCachedDatasets(datasets: readonly DatasetDefinition[]): Promise<void> {
    for (const dataset of datasets) {
      if (!cacheLoads.has(dataset.name)) cacheLoads.set(dataset.name, loadCache(dataset));
    }
    await Promise.all([...cacheLoads.values(), cleanUpCache()]);
  }

  function isDue(dataset: DatasetDefinition): boolean {
    const state = queryClient.getQueryState<DatasetSnapshot>(getQueryKey(dataset));
    if (!state?.data || state.error) return true;
    // The absolute value also expires a timestamp that a wrong device clock put in the future.
    return Math.abs(Date.now() - Date.parse(state.data.lastSyncedAt)) > SYNC_INTERVAL_MS;
  }

  function getFailure(dataset: DatasetDefinition): SourceFailure | undefined {
    const state = queryClient.getQueryState<DatasetSnapshot>(getQueryKey(dataset));
    return state && getDatasetFailure({ snapshot: state.data, error: state.error });
  }

  /** React Query joins a fetch that is in progress, so overlapping syncs write each dataset once. */
  function startOrJoinFetch(dataset: DatasetDefinition): Promise<void> {
    const queryKey = getQueryKey(dataset);
    // After the device clock is set back, React Query would otherwise consider the data fresh.
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    return queryClient.prefetchQuery({ queryKey, queryFn: () => fetchSnapshot(dataset) });
  }

  async function fetchDataset(dataset: DatasetDefinition): Promise<void> {
    const isJoined = queryClient.isFetching({ queryKey: getQueryKey(dataset) }) > 0;
    await startOrJoinFetch(dataset);
    // A joined request may predate the connection that caused this sync.
    const failure = getFailure(dataset);
    if (isJoined && (failure === 'unreachable' || failure === 'timeout')) {
      await startOrJoinFetch(dataset);
    }
  }

  async function fetchDatasets(datasets: readonly DatasetDefinition[]): Promise<void> {
    await Promise.all(uniq(datasets).map(fetchDataset));
  }

  return {
    queryClient,
    getQueryOptions: (dataset) => ({
      queryKey: getQueryKey(dataset),
      queryFn: () => fetchSnapshot(dataset),
      enabled: false,
    }),
    loadCachedDatasets,
    async syncDueDatasets(datasets) {
      await loadCachedDatasets(datasets);
      await fetchDatasets(datasets.filter(isDue));
    },
    async syncDatasets(datasets) {
      await loadCachedDatasets(datasets);
      await fetchDatasets(datasets);
    },
    async retryDatasets(datasets) {
      await loadCachedDatasets(datasets);
      await fetchDatasets([...datasets, ...LAUNCH_DATASETS.filter(isDue)]);
      return datasets.map(getFailure).find(Boolean);
    },
  };
}
