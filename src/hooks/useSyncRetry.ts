import type { DatasetDefinition } from '@/services/sync/datasets';
import { useNetworkStore } from '@/stores/networkStore';

import { useLocale } from './useLocale';
import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

/**
 * Returns the action of a Retry button. A repeated failure leaves the screen unchanged, so a toast
 * states its cause.
 */
export function useSyncRetry(): (datasets: readonly DatasetDefinition[]) => Promise<void> {
  const { t } = useLocale();
  const { datasetSync } = useRuntime();
  const { showError } = useToast();
  const isOnline = useNetworkStore((network) => network.isOnline);

  return async (datasets) => {
    const failure = await datasetSync.retryDatasets(datasets);
    if (failure) showError(isOnline ? t(`sync.failures.${failure}`) : t('sync.banner.offline'));
  };
}
