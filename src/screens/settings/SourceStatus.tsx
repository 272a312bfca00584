import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import { MINUTE_MS } from '@/constants/time';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { useSyncMeta } from '@/hooks/useSyncMeta';
import { LAUNCH_DATASETS, type SourceId } from '@/services/sync/datasets';
import type { SyncMeta } from '@/services/sync/syncMeta';

import { CREDITS } from './credits';

const CHIP_STYLES = {
  syncing: { icon: 'sync', color: 'info' },
  ok: { icon: 'check-circle', color: 'primary' },
  stale: { icon: 'cloud-alert-outline', color: 'warning' },
  memoryOnly: { icon: 'content-save-alert-outline', color: 'warning' },
  error: { icon: 'alert-circle-outline', color: 'error' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

function getChipStatus({
  status,
  isFetching,
  isIncomplete,
  isMemoryOnly,
}: SyncMeta): keyof typeof CHIP_STYLES {
  if (isFetching || status === 'loading') return 'syncing';
  if (isIncomplete) return 'error';
  return status === 'ok' && isMemoryOnly ? 'memoryOnly' : status;
}

type SourceStatusProps = { sourceId: Exclude<SourceId, 'bundled'> };

export function SourceStatus({ sourceId }: SourceStatusProps): ReactNode {
  const { t, formatPastTime } = useLocale();
  const nowMs = useNow(MINUTE_MS);
  const syncMeta = useSyncMeta(LAUNCH_DATASETS.filter((dataset) => dataset.sourceId === sourceId));
  const { status, lastSyncedAt, failure } = syncMeta;
  const chipStatus = getChipStatus(syncMeta);
  const hasAllDatasets = status === 'ok' || status === 'stale';
  return (
    <View accessible testID={`source-status-${sourceId}`} className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
        <Text variant="label">{CREDITS[sourceId].name}</Text>
        <Chip
          {...CHIP_STYLES[chipStatus]}
          label={
            chipStatus === 'syncing' ? t('sync.syncing') : t(`settings.sourceStatus.${chipStatus}`)
          }
          className="max-w-full"
        />
      </View>
      <Text variant="secondary">
        {hasAllDatasets && lastSyncedAt
          ? t('sync.syncedAt', { when: formatPastTime(lastSyncedAt, nowMs) })
          : t('settings.neverSynced')}
      </Text>
      {failure && (
        <Text variant="secondary" color="foreground">
          {t(`sync.failures.${failure}`)}
        </Text>
      )}
    </View>
  );
}
