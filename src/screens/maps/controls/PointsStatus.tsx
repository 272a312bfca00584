import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { SyncBanner } from '@/components/SyncBanner';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useSyncMeta } from '@/hooks/useSyncMeta';
import { useSyncRetry } from '@/hooks/useSyncRetry';
import { getMapPointsDataset } from '@/services/sync/mapPointsDataset';
import { useNetworkStore } from '@/stores/networkStore';

type PointsStatusProps = { mapId: string };

/** Reports loading, failed and stale points above the map, which stays usable. */
export function PointsStatus({ mapId }: PointsStatusProps): ReactNode {
  const { t } = useLocale();
  const retrySync = useSyncRetry();
  const datasets = [getMapPointsDataset(mapId)];
  const { status, failure = 'unreachable' } = useSyncMeta(datasets);
  const isOnline = useNetworkStore((network) => network.isOnline);

  if (status === 'loading') {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        className="my-1 flex-row items-center gap-2 self-center rounded-full bg-raised px-4 py-2"
      >
        <ActivityIndicator aria-hidden color={COLORS.primary} />
        <Text variant="label">{t('maps.loadingPoints')}</Text>
      </View>
    );
  }
  if (status === 'error') {
    return (
      <View role="alert" className="mx-4 my-1">
        <NoticeCard
          icon={isOnline ? 'cloud-alert-outline' : 'wifi-off'}
          message={t('maps.pointsFailed')}
          detail={isOnline ? t(`sync.failures.${failure}`) : t('maps.pointsOffline')}
          action={{ label: t('common.retry'), onPress: () => retrySync(datasets) }}
        />
      </View>
    );
  }
  return (
    <View className="mx-4 mt-1 overflow-hidden rounded-control bg-background">
      <SyncBanner datasets={datasets} />
    </View>
  );
}
