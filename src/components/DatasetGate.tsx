import type { PropsWithChildren, ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { useSyncMeta } from '@/hooks/useSyncMeta';
import { useSyncRetry } from '@/hooks/useSyncRetry';
import type { DatasetDefinition } from '@/services/sync/datasets';
import { useNetworkStore } from '@/stores/networkStore';

import { FullScreenState } from './ui/FullScreenState';
import { ListSkeleton } from './ui/ListSkeleton';

type DatasetGateProps = PropsWithChildren<{
  datasets: readonly DatasetDefinition[];
  skeleton?: ReactNode;
}>;

/** Renders its children once all `datasets` have records; before that, a skeleton or the failure. */
export function DatasetGate({ datasets, skeleton, children }: DatasetGateProps): ReactNode {
  const { t } = useLocale();
  const retrySync = useSyncRetry();
  const { status, failure = 'unreachable' } = useSyncMeta(datasets);
  const isOnline = useNetworkStore((network) => network.isOnline);

  if (status === 'loading') return skeleton ?? <ListSkeleton />;
  if (status !== 'error') return children;
  return (
    <FullScreenState
      icon={isOnline ? 'cloud-alert-outline' : 'wifi-off'}
      color={isOnline ? 'warning' : 'primary'}
      title={isOnline ? t('sync.failedTitle') : t('sync.offline.title')}
      message={isOnline ? t(`sync.failures.${failure}`) : t('sync.offline.message')}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        onPress: () => retrySync(datasets),
      }}
    />
  );
}
