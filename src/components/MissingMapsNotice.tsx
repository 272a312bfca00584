import type { ReactNode } from 'react';

import { useDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { useSourcePoints } from '@/hooks/useSourcePoints';
import { useSyncMeta } from '@/hooks/useSyncMeta';
import { DATASETS } from '@/services/sync/datasets';
import { getMapPointsDataset } from '@/services/sync/mapPointsDataset';
import { useNetworkStore } from '@/stores/networkStore';

import { NoticeCard } from './ui/NoticeCard';

/** Says how many maps have no points on the device, and offers to download them. */
export function MissingMapsNotice(): ReactNode {
  const { t } = useLocale();
  const { datasetSync } = useRuntime();
  const isOnline = useNetworkStore((network) => network.isOnline);
  const sourcePointsByMapId = useSourcePoints();
  const datasets = useDataset(DATASETS.maps)
    .filter(({ id }) => !sourcePointsByMapId.has(id))
    .map(({ id }) => getMapPointsDataset(id));
  const { isFetching, failure } = useSyncMeta(datasets);
  if (datasets.length === 0) return null;

  function getDetail(): string {
    if (!isOnline) return t('farming.missingMaps.offline');
    if (isFetching) return t('farming.missingMaps.loading');
    return failure ? t(`sync.failures.${failure}`) : t('farming.missingMaps.cellular');
  }

  return (
    <NoticeCard
      icon={isOnline ? 'map-marker-down' : 'wifi-off'}
      message={t('farming.missingMaps.message', { count: datasets.length })}
      detail={getDetail()}
      action={
        isOnline
          ? {
              label: failure ? t('common.retry') : t('farming.missingMaps.download'),
              isLoading: isFetching,
              onPress: () => datasetSync.syncDueDatasets(datasets),
            }
          : undefined
      }
    />
  );
}
