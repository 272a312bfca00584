import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';

import { TrialsContent } from './TrialsContent';

export function TrialsScreen(): ReactNode {
  const { t } = useLocale();
  return (
    <Screen title={t('trials.title')} requiredDatasets={[DATASETS.trials]}>
      <TrialsContent />
    </Screen>
  );
}
