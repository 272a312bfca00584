import { useQuery } from '@tanstack/react-query';

import type { DatasetDefinition, DatasetSnapshot } from '@/services/sync/datasets';
import type { IdentifiedRecord } from '@/types/record';

import { useRuntime } from './useRuntime';

const NO_RECORDS: readonly never[] = [];

/** Returns the snapshot of `dataset`, or `undefined` until it has been loaded. */
export function useDatasetSnapshot<T extends IdentifiedRecord>(
  dataset: DatasetDefinition<T>,
): DatasetSnapshot<T> | undefined {
  const { datasetSync } = useRuntime();
  return useQuery(datasetSync.getQueryOptions(dataset)).data;
}

/** Returns the records of `dataset`, or `undefined` until it has been loaded. */
export function useLoadedDataset<T extends IdentifiedRecord>(
  dataset: DatasetDefinition<T>,
): readonly T[] | undefined {
  return useDatasetSnapshot(dataset)?.records;
}

/** Returns the records of `dataset`; none until it has been loaded. */
export function useDataset<T extends IdentifiedRecord>(
  dataset: DatasetDefinition<T>,
): readonly T[] {
  return useLoadedDataset(dataset) ?? NO_RECORDS;
}
