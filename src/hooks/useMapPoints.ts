import { useMemo } from 'react';

import { getMapPointsDataset } from '@/services/sync/mapPointsDataset';
import type { MapPoint } from '@/types/map';

import { useAutomaticSync } from './useAutomaticSync';
import { useLoadedDataset } from './useDataset';

/** Loads the points of `mapId` on demand. Returns `undefined` until they have been loaded. */
export function useMapPoints(mapId: string): readonly MapPoint[] | undefined {
  const datasets = useMemo(() => [getMapPointsDataset(mapId)], [mapId]);
  useAutomaticSync(datasets);
  return useLoadedDataset(getMapPointsDataset(mapId));
}
