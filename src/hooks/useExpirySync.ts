import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { SECOND_MS } from '@/constants/time';
import type { DatasetDefinition } from '@/services/sync/datasets';

import { useNow } from './useNow';
import { useRuntime } from './useRuntime';

export type ExpirySync = { isExpired: boolean; isSyncing: boolean; syncDataset(): void };

/**
 * Fetches `dataset` once when `expiresAt` passes. A snapshot or a failure after `expiresAt` is the
 * record of that attempt, so neither a remount nor an unchanged response causes another request.
 */
export function useExpirySync(
  dataset: DatasetDefinition,
  expiresAt: string | undefined,
): ExpirySync {
  const { datasetSync } = useRuntime();
  const { data, errorUpdatedAt, isFetching } = useQuery(datasetSync.getQueryOptions(dataset));
  const expiryMs = expiresAt === undefined ? Infinity : Date.parse(expiresAt);
  const isExpired = useNow(SECOND_MS) >= expiryMs;
  const lastAttemptMs = Math.max(data ? Date.parse(data.lastSyncedAt) : 0, errorUpdatedAt);
  const isDue = isExpired && lastAttemptMs < expiryMs;

  useEffect(() => {
    if (isDue) void datasetSync.syncDatasets([dataset]);
  }, [isDue, datasetSync, dataset]);

  return {
    isExpired,
    isSyncing: isDue || isFetching,
    syncDataset: () => void datasetSync.syncDatasets([dataset]),
  };
}
