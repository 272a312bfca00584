import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MINUTE_MS } from '@/constants/time';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { useSyncMeta } from '@/hooks/useSyncMeta';
import { LAUNCH_DATASETS } from '@/services/sync/datasets';
import { useNetworkStore } from '@/stores/networkStore';
import { joinDetails } from '@/utils/joinDetails';

export function SyncStatusLine(): ReactNode {
  const { t, formatPastTime } = useLocale();
  const nowMs = useNow(MINUTE_MS);
  const { status, lastSyncedAt, patch, isFetching } = useSyncMeta(LAUNCH_DATASETS);
  const isOnline = useNetworkStore((network) => network.isOnline);
  // The sync banner gives the time of the last sync in these states.
  if (!isOnline || status === 'stale') return null;

  const isCurrent = status === 'ok' && !isFetching;
  const syncText =
    isFetching || !lastSyncedAt
      ? t('sync.syncing')
      : t('sync.syncedAt', { when: formatPastTime(lastSyncedAt, nowMs) });
  return (
    <View className="-my-1 flex-row items-center justify-center gap-1.5">
      <Icon
        name={isCurrent ? 'check-circle' : 'sync'}
        color={isCurrent ? 'primary' : 'muted'}
        size={14}
      />
      <Text variant="secondary" maxFontSizeMultiplier={1.15} className="shrink text-center">
        {joinDetails(syncText, patch && t('sync.patch', { patch }))}
      </Text>
    </View>
  );
}
