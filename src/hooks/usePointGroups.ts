import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { groupPoints, type PointGroups } from '@/domain/farming/pointGroups';
import { DATASETS, type DatasetSnapshot } from '@/services/sync/datasets';
import { getMapPointsDataset } from '@/services/sync/mapPointsDataset';
import type { MapPoint } from '@/types/map';

import { useDataset } from './useDataset';
import { useRuntime } from './useRuntime';

const groupsCache = new WeakMap<readonly MapPoint[], PointGroups>();

/** Returns `points` grouped, computed once for each loaded list. */
export function getPointGroups(points: readonly MapPoint[]): PointGroups {
  const groups = groupsCache.get(points) ?? groupPoints(points);
  groupsCache.set(points, groups);
  return groups;
}

/** Returns the grouped points of every map that has been loaded, by map id. It starts no request. */
export function usePointGroups(): ReadonlyMap<string, PointGroups> {
  const { datasetSync } = useRuntime();
  const maps = useDataset(DATASETS.maps);

  const combineResults = useCallback(
    (results: UseQueryResult<DatasetSnapshot<MapPoint>>[]) => {
      const groupsByMapId = new Map<string, PointGroups>();
      maps.forEach(({ id }, index) => {
        const points = results[index]?.data?.records;
        if (points) groupsByMapId.set(id, getPointGroups(points));
      });
      return groupsByMapId;
    },
    [maps],
  );

  return useQueries({
    queries: maps.map(({ id }) => datasetSync.getQueryOptions(getMapPointsDataset(id))),
    combine: combineResults,
  });
}
