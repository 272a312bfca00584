import { type ReactNode, useState } from 'react';

import { MissingRecordScreen } from '@/components/forms/MissingRecordScreen';
import { createFormValues, getFormValues } from '@/domain/expeditions/expeditionForm';
import { useDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';
import { getExpeditions } from '@/stores/expeditionStore';
import type { StackScreenProps } from '@/types/navigation';

import { ExpeditionEditor } from './ExpeditionEditor';

export function ExpeditionEditorScreen({ route }: StackScreenProps<'ExpeditionEditor'>): ReactNode {
  const { t } = useLocale();
  const mapIds = useDataset(DATASETS.maps).map(({ id }) => id);
  // Read once, so that neither a save, a deletion nor an incoming link resets the open form.
  const [{ expeditionId, expeditions, openedAtMs }] = useState(() => ({
    expeditionId: route.params?.expeditionId,
    expeditions: getExpeditions(),
    openedAtMs: Date.now(),
  }));
  const expedition = expeditions.find(({ id }) => id === expeditionId);

  if (expeditionId !== undefined && !expedition) {
    return <MissingRecordScreen message={t('expeditions.notFound')} />;
  }
  return (
    <ExpeditionEditor
      expeditionId={expeditionId}
      initialValues={
        expedition ? getFormValues(expedition) : createFormValues(expeditions, mapIds, openedAtMs)
      }
    />
  );
}
