import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NoticeCard } from '@/components/ui/NoticeCard';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLocale } from '@/hooks/useLocale';
import { useSyncMeta } from '@/hooks/useSyncMeta';
import { useSyncRetry } from '@/hooks/useSyncRetry';
import { getMapPointsDataset } from '@/services/sync/mapPointsDataset';
import { useNetworkStore } from '@/stores/networkStore';

type PendingRouteCardProps = { mapId: string };

/** Stands in for the route while the points of `mapId` load, or after they failed to. */
export function PendingRouteCard({ mapId }: PendingRouteCardProps): ReactNode {
  const { t } = useLocale();
  const retrySync = useSyncRetry();
  const isOnline = useNetworkStore((network) => network.isOnline);
  const datasets = [getMapPointsDataset(mapId)];
  const { failure } = useSyncMeta(datasets);

  if (!failure) {
    return (
      <View className="-mx-4 -mt-3">
        <Skeleton>
          <View className="overflow-hidden rounded-card bg-surface pb-80">
            <View className="aspect-square bg-control" />
          </View>
        </Skeleton>
      </View>
    );
  }
  if (!isOnline) return <NoticeCard icon="wifi-off" message={t('farming.route.offline')} />;
  return (
    <NoticeCard
      icon="cloud-alert-outline"
      message={t('farming.route.failed')}
      detail={t(`sync.failures.${failure}`)}
      action={{ label: t('common.retry'), onPress: () => retrySync(datasets) }}
    />
  );
}
