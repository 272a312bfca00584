import { useQueries } from '@tanstack/react-query';

import type { DatasetDefinition } from '@/services/sync/datasets';
import { computeSyncMeta, type SyncMeta } from '@/services/sync/syncMeta';

import { useRuntime } from './useRuntime';

export function useSyncMeta(datasets: readonly DatasetDefinition[]): SyncMeta {
  const { datasetSync } = useRuntime();
  return useQueries({
    queries: datasets.map((dataset) => datasetSync.getQueryOptions(dataset)),
    combine: (results) =>
      computeSyncMeta(
        results.map(({ data, error, isFetching }, index) => ({
          isBundled: datasets[index]?.sourceId === 'bundled',
          snapshot: data,
          error,
          isFetching,
        })),
      ),
  });
}
