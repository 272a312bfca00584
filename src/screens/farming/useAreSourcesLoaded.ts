import { useSyncMeta } from '@/hooks/useSyncMeta';

import { FARMING_DATASETS } from './useFarmingIndex';

/** Returns false while a dataset is missing, in which case "no known source" could be untrue. */
export function useAreSourcesLoaded(): boolean {
  const { status } = useSyncMeta(FARMING_DATASETS);
  return status === 'ok' || status === 'stale';
}
