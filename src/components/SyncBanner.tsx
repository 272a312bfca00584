import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MINUTE_MS } from '@/constants/time';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { useSyncMeta } from '@/hooks/useSyncMeta';
import { useSyncRetry } from '@/hooks/useSyncRetry';
import type { DatasetDefinition } from '@/services/sync/datasets';
import type { SyncMeta } from '@/services/sync/syncMeta';
import { useNetworkStore } from '@/stores/networkStore';

import { Icon } from './ui/Icon';
import { Text } from './ui/Text';
import { Touchable } from './ui/Touchable';

type SyncWarning = 'offline' | 'stale' | 'incomplete' | 'memoryOnly';

function getSyncWarning(
  { status, isIncomplete, isMemoryOnly }: SyncMeta,
  isOnline: boolean,
): SyncWarning | undefined {
  if (!isOnline) return 'offline';
  if (status === 'stale') return 'stale';
  if (status === 'error' || isIncomplete) return 'incomplete';
  return isMemoryOnly ? 'memoryOnly' : undefined;
}

type SyncBannerProps = { datasets: readonly DatasetDefinition[] };

/** Renders nothing while the device is online and `datasets` are current. */
export function SyncBanner({ datasets }: SyncBannerProps): ReactNode {
  const { t, formatPastTime } = useLocale();
  const retrySync = useSyncRetry();
  const nowMs = useNow(MINUTE_MS);
  const syncMeta = useSyncMeta(datasets);
  const isOnline = useNetworkStore((network) => network.isOnline);
  const warning = getSyncWarning(syncMeta, isOnline);
  if (!warning) return null;

  const { lastSyncedAt, isFetching } = syncMeta;
  return (
    <View role="alert" className="min-h-11 flex-row items-center gap-2 bg-warning/15 px-4">
      <Icon name={isOnline ? 'cloud-alert-outline' : 'wifi-off'} color="warning" size={18} />
      <Text variant="secondary" color="foreground" className="flex-1 py-1.5">
        {t(`sync.banner.${warning}`)}
        {lastSyncedAt &&
          ` ${t('sync.banner.lastSynced', { when: formatPastTime(lastSyncedAt, nowMs) })}`}
      </Text>
      {isOnline && (
        <Touchable
          disabled={isFetching}
          onPress={() => retrySync(datasets)}
          className="min-h-11 min-w-11 items-end justify-center"
        >
          <Text variant="caption" color="warning">
            {isFetching ? t('sync.syncing') : t('common.retry')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
