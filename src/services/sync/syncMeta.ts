import min from 'lodash/min';

import type { DatasetSnapshot } from './datasets';
import { getSourceFailure, type SourceFailure } from '../gameData/sourceError';

export type DatasetState = {
  isBundled: boolean;
  snapshot: DatasetSnapshot | undefined;
  error: Error | null;
  isFetching: boolean;
};

/** The combined sync state of a group of datasets. */
export type SyncMeta = {
  /**
   * `ok` and `stale`: every dataset has records, and the last fetch succeeded or failed.
   * `loading` and `error`: a dataset has no records, and its fetch is pending or failed.
   */
  status: 'ok' | 'stale' | 'loading' | 'error';
  /** The oldest successful download in the group, as an ISO 8601 date-time. */
  lastSyncedAt?: string;
  patch?: string;
  failure?: SourceFailure;
  isFetching: boolean;
  /** True when a dataset could not be written to the cache. */
  isMemoryOnly: boolean;
  /** True when a loaded dataset lacks a record that the keep rule needs. */
  isIncomplete: boolean;
};

export function getDatasetFailure({
  snapshot,
  error,
}: Pick<DatasetState, 'snapshot' | 'error'>): SourceFailure | undefined {
  if (error) return getSourceFailure(error);
  return snapshot?.isIncomplete ? 'invalidResponse' : undefined;
}

function getSyncStatus(states: DatasetState[]): SyncMeta['status'] {
  const missingStates = states.filter(({ snapshot }) => !snapshot);
  if (missingStates.length > 0)
    return missingStates.some(({ error }) => error) ? 'error' : 'loading';
  return states.some(({ error }) => error) ? 'stale' : 'ok';
}

export function computeSyncMeta(states: DatasetState[]): SyncMeta {
  // A dataset that its source does not provide has an empty snapshot, and no request was made for it.
  const downloads = states.flatMap(({ snapshot, isBundled }) =>
    snapshot?.records.length && !isBundled ? [snapshot] : [],
  );
  return {
    status: getSyncStatus(states),
    lastSyncedAt: min(downloads.map(({ lastSyncedAt }) => lastSyncedAt)),
    patch: downloads.find(({ patch }) => patch)?.patch,
    failure: states.map(getDatasetFailure).find(Boolean),
    isFetching: states.some(({ isFetching }) => isFetching),
    isMemoryOnly: downloads.some(({ isMemoryOnly }) => isMemoryOnly),
    isIncomplete: downloads.some(({ isIncomplete }) => isIncomplete),
  };
}
