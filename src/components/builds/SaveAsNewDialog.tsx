import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import type { BuildStore } from '@/stores/createBuildStore';

import { BuildNameDialog } from './BuildNameDialog';
import { useBuildLibrary } from './useBuildLibrary';

type SaveAsNewDialogProps<Content> = {
  buildStore: BuildStore<Content>;
  suggestedName?: string;
  onClose(): void;
};

export function SaveAsNewDialog<Content>({
  buildStore,
  suggestedName,
  onClose,
}: SaveAsNewDialogProps<Content>): ReactNode {
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const { builds } = useBuildLibrary(buildStore);

  function saveBuild(name: string): void {
    buildStore.saveDraftAsNew(name);
    showSuccess(t('builds.savedToast', { name }));
  }

  return (
    <BuildNameDialog
      title={t('builds.saveTitle')}
      initialName={suggestedName}
      otherNames={builds.map(({ name }) => name)}
      onSubmit={saveBuild}
      onClose={onClose}
    />
  );
}
