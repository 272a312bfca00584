import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { indexSourcePoints, type SourcePoints } from '@/domain/farming/sourcePoints';
import { DATASETS, type DatasetSnapshot } from '@/services/sync/datasets';
import { getMapPointsDataset } from '@/services/sync/mapPointsDataset';
import type { MapPoint } from '@/types/map';

import { useDataset } from './useDataset';
import { useRuntime } from './useRuntime';

const sourcePointsCache = new WeakMap<readonly MapPoint[], SourcePoints>();

/** Indexes each loaded list of `points` once, however many screens read it. */
export function getSourcePoints(points: readonly MapPoint[]): SourcePoints {
  const sourcePoints = sourcePointsCache.get(points) ?? indexSourcePoints(points);
  sourcePointsCache.set(points, sourcePoints);
  return sourcePoints;
}

/** Returns the source points of every map that has been loaded, by map id. It starts no request. */
export function useSourcePoints(): ReadonlyMap<string, SourcePoints> {
  const { datasetSync } = useRuntime();
  const maps = useDataset(DATASETS.maps);

  const combineResults = useCallback(
    (results: UseQueryResult<DatasetSnapshot<MapPoint>>[]) => {
      const sourcePointsByMapId = new Map<string, SourcePoints>();
      maps.forEach(({ id }, index) => {
        const points = results[index]?.data?.records;
        if (points) sourcePointsByMapId.set(id, getSourcePoints(points));
      });
      return sourcePointsByMapId;
    },
    [maps],
  );

  return useQueries({
    queries: maps.map(({ id }) => datasetSync.getQueryOptions(getMapPointsDataset(id))),
    combine: combineResults,
  });
}
