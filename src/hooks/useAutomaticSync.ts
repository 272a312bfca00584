import { useEffect } from 'react';

import type { DatasetDefinition } from '@/services/sync/datasets';
import { subscribeReconnect } from '@/stores/networkStore';

import { useForegroundEffect } from './useForegroundEffect';
import { useRuntime } from './useRuntime';

/**
 * Loads `datasets` and syncs the due ones on mount, on reconnect and on return to the foreground.
 * The identity of `datasets` must be stable across renders.
 */
export function useAutomaticSync(datasets: readonly DatasetDefinition[]): void {
  const { datasetSync } = useRuntime();

  useEffect(() => {
    void datasetSync.syncDueDatasets(datasets);
    return subscribeReconnect(() => void datasetSync.syncDueDatasets(datasets));
  }, [datasetSync, datasets]);

  useForegroundEffect(() => void datasetSync.syncDueDatasets(datasets));
}
