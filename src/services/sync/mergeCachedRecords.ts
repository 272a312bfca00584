import uniqBy from 'lodash/uniqBy';

import type { IdentifiedRecord } from '@/types/record';

import type { FetchedDataset } from '../gameData/gameDataSource';

/**
 * Returns the fetched records, one per id, plus the cached copy of each record that failed
 * validation. An invalid record without a readable id could be any of them, so all are retained.
 */
export function mergeCachedRecords<T extends IdentifiedRecord>(
  { records, invalidRecordIds = [] }: FetchedDataset<T>,
  cachedRecords: T[],
): T[] {
  const invalidIds = new Set(invalidRecordIds);
  const retainedRecords = cachedRecords.filter(
    ({ id }) => invalidIds.has(id) || invalidIds.has(null),
  );
  return uniqBy([...records, ...retainedRecords], 'id');
}
