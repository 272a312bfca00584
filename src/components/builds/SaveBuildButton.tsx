import { type ReactNode, useState } from 'react';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import type { BuildStore } from '@/stores/createBuildStore';
import { playSelectionHaptic } from '@/utils/haptics';

import { SaveAsNewDialog } from './SaveAsNewDialog';
import { useBuildLibrary } from './useBuildLibrary';
import { Button, type ButtonProps } from '../ui/Button';

type SaveBuildButtonProps<Content> = Pick<ButtonProps, 'size' | 'className'> & {
  buildStore: BuildStore<Content>;
  /** Prefills the name of a new build. */
  suggestedName?: string;
};

/** Saves the draft over the active build, or asks for a name when there is none. */
export function SaveBuildButton<Content>({
  buildStore,
  suggestedName,
  size,
  className,
}: SaveBuildButtonProps<Content>): ReactNode {
  const { t } = useLocale();
  const isNarrow = useIsNarrow();
  const { activeBuild, hasUnsavedChanges } = useBuildLibrary(buildStore);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isSaved = activeBuild !== undefined && !hasUnsavedChanges;
  const saveLabel = size === 'small' || isNarrow ? t('common.save') : t('builds.save');

  function saveBuild(): void {
    playSelectionHaptic();
    if (activeBuild) buildStore.saveDraft(activeBuild.id);
    else setIsDialogOpen(true);
  }

  return (
    <>
      <Button
        label={isSaved ? t('builds.saved') : saveLabel}
        accessibilityLabel={isSaved ? t('builds.saved') : t('builds.save')}
        icon={isSaved && size !== 'small' ? 'check' : undefined}
        variant={hasUnsavedChanges ? 'primary' : 'secondary'}
        isDisabled={!hasUnsavedChanges}
        size={size}
        className={className}
        onPress={saveBuild}
      />
      {isDialogOpen && (
        <SaveAsNewDialog
          buildStore={buildStore}
          suggestedName={suggestedName}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
