import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { useBuildDraft, useBuildLibrary } from '@/components/builds/useBuildLibrary';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { countAttachments } from '@/domain/guns/loadout';
import { useLocale } from '@/hooks/useLocale';
import { gunBuildStore } from '@/stores/gunBuildStore';

type NewBuildRequestProps = { weaponId: string; onFinish(): void };

/** Starts a new build with `weaponId`, unless the draft has it. Asks before discarding unsaved changes. */
export function NewBuildRequest({ weaponId, onFinish }: NewBuildRequestProps): ReactNode {
  const { t } = useLocale();
  const draft = useBuildDraft(gunBuildStore);
  const { activeBuild, hasUnsavedChanges } = useBuildLibrary(gunBuildStore);
  const isDraftReplaced = draft.weaponId !== weaponId;
  // Viewing a weapon leaves such a draft behind, and asking about it would interrupt every link.
  const isWeaponOnlyDraft = !activeBuild && countAttachments(draft) === 0;
  const needsConfirmation = isDraftReplaced && hasUnsavedChanges && !isWeaponOnlyDraft;

  function startBuild(): void {
    if (isDraftReplaced) {
      gunBuildStore.resetDraft();
      gunBuildStore.updateDraft((emptyDraft) => ({ ...emptyDraft, weaponId }));
    }
    onFinish();
  }

  const startBuildWithoutConfirmation = useEffectEvent(startBuild);
  useEffect(() => {
    if (!needsConfirmation) startBuildWithoutConfirmation();
  }, [needsConfirmation]);

  return (
    <ConfirmDialog
      isOpen={needsConfirmation}
      title={t('builds.discard.title')}
      message={t('builds.discard.message')}
      confirmLabel={t('builds.discard.confirm')}
      isDestructive
      onConfirm={startBuild}
      onClose={onFinish}
    />
  );
}
