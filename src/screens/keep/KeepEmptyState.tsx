import type { ReactNode } from 'react';

import { KEEP_LABEL_STYLES } from '@/components/keep/keepLabelStyles';
import { EmptyState } from '@/components/ui/EmptyState';
import { useKeepSelector } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { useRuntime } from '@/hooks/useRuntime';
import { LAUNCH_DATASETS } from '@/services/sync/datasets';
import type { KeepLabel } from '@/types/progress';

type KeepEmptyStateProps = { label: KeepLabel };

export function KeepEmptyState({ label }: KeepEmptyStateProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const { datasetSync } = useRuntime();
  const isDemandKnown = useKeepSelector((context) => context.isDemandKnown);

  if (!isDemandKnown) {
    return (
      <EmptyState
        icon="cloud-question-outline"
        color="warning"
        title={t('keep.unknownLabel')}
        message={t('keep.empty.unknownMessage')}
        action={{
          label: t('common.retry'),
          onPress: () => datasetSync.syncDueDatasets(LAUNCH_DATASETS),
        }}
      />
    );
  }
  return (
    <EmptyState
      {...KEEP_LABEL_STYLES[label]}
      title={t(`keep.empty.${label}.title`)}
      message={t(`keep.empty.${label}.message`)}
      action={
        label === 'keep'
          ? { label: t('keep.empty.chooseGoal'), onPress: () => openScreen('Goals') }
          : {
              label: t('keep.empty.browseItems'),
              onPress: () => openScreen('Tabs', { screen: 'Items' }),
            }
      }
    />
  );
}
