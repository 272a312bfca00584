import { useEffect } from 'react';

import { DATASETS } from '@/services/sync/datasets';
import { getMapPointsDataset } from '@/services/sync/mapPointsDataset';
import { useNetworkStore } from '@/stores/networkStore';

import { useDataset } from './useDataset';
import { useRuntime } from './useRuntime';

/** Loads the cached points of every map and, on Wi-Fi, downloads those that are missing or due. */
export function useMapPointPrefetch(): void {
  const { datasetSync } = useRuntime();
  const maps = useDataset(DATASETS.maps);
  const isWifi = useNetworkStore((network) => network.isOnline && network.isWifi);

  useEffect(() => {
    const datasets = maps.map(({ id }) => getMapPointsDataset(id));
    let shouldDownload = isWifi;

    async function prefetchDatasets(): Promise<void> {
      await datasetSync.loadCachedDatasets(datasets);
      // One at a time: a response is several megabytes, and leaving Wi-Fi must stop the rest.
      for (const dataset of datasets) {
        if (shouldDownload) await datasetSync.syncDueDatasets([dataset]);
      }
    }

    void prefetchDatasets();
    return () => {
      shouldDownload = false;
    };
  }, [datasetSync, maps, isWifi]);
}
