import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { useSyncMeta } from '@/hooks/useSyncMeta';
import { LAUNCH_DATASETS } from '@/services/sync/datasets';

import { SourceStatus } from './SourceStatus';

/** "Sync now", above the status of each source. */
export function GameDataRow(): ReactNode {
  const { t } = useLocale();
  const { datasetSync } = useRuntime();
  const { patch, isFetching } = useSyncMeta(LAUNCH_DATASETS);
  return (
    <View>
      <ListRow
        title={t('settings.gameData')}
        subtitle={patch && t('sync.patch', { patch })}
        leading={<Icon name="sync" color="muted" />}
        control={
          <Button
            label={t('settings.syncNow')}
            variant="secondary"
            size="small"
            isDisabled={isFetching}
            onPress={() => datasetSync.syncDatasets(LAUNCH_DATASETS)}
            className="my-2.5 max-w-[50%]"
          />
        }
      />
      <View className="mx-4 mb-3.5 gap-4 rounded-control bg-background/50 p-3">
        <SourceStatus sourceId="arctracker" />
        <SourceStatus sourceId="metaforge" />
      </View>
    </View>
  );
}
