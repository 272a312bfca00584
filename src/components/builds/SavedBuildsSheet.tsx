import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import type { BuildStore } from '@/stores/createBuildStore';
import type { SavedBuild } from '@/types/build';

import { BuildNameDialog } from './BuildNameDialog';
import { SaveAsNewDialog } from './SaveAsNewDialog';
import { SavedBuildRow } from './SavedBuildRow';
import { useBuildLibrary } from './useBuildLibrary';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { EmptyState } from '../ui/EmptyState';
import { ListSheet } from '../ui/ListSheet';

export type SavedBuildsProps<Content> = {
  buildStore: BuildStore<Content>;
  /** Returns the 44 pt picture at the start of a build's row. */
  renderIcon(content: Content): ReactNode;
  /** Returns non-interactive elements for the space under a build's name. */
  renderSummary(content: Content): ReactNode;
};

type SavedBuildsSheetProps<Content> = SavedBuildsProps<Content> & {
  isOpen: boolean;
  onClose(): void;
};

type DialogState<Content> =
  | { kind: 'saveAsNew' }
  | { kind: 'rename'; build: SavedBuild<Content> }
  | { kind: 'discard'; nextBuild: SavedBuild<Content> | undefined };

export function SavedBuildsSheet<Content>({
  buildStore,
  renderIcon,
  renderSummary,
  isOpen,
  onClose,
}: SavedBuildsSheetProps<Content>): ReactNode {
  const { t } = useLocale();
  const { showUndo } = useToast();
  const { builds, activeBuild, hasUnsavedChanges } = useBuildLibrary(buildStore);
  const [dialog, setDialog] = useState<DialogState<Content>>();
  const closeDialog = (): void => setDialog(undefined);

  /** Loads `nextBuild`, or starts a new build when it is `undefined`. */
  function replaceDraft(nextBuild: SavedBuild<Content> | undefined): void {
    if (nextBuild) buildStore.loadBuild(nextBuild);
    else buildStore.resetDraft();
    closeDialog();
    onClose();
  }

  function requestDraftReplacement(nextBuild?: SavedBuild<Content>): void {
    if (hasUnsavedChanges) setDialog({ kind: 'discard', nextBuild });
    else replaceDraft(nextBuild);
  }

  function deleteBuild(build: SavedBuild<Content>): void {
    showUndo(t('common.deletedToast', { name: build.name }), buildStore.deleteBuild(build));
  }

  return (
    <>
      <ListSheet
        title={t('builds.title')}
        subtitle={hasUnsavedChanges ? t('builds.unsavedChanges') : undefined}
        isOpen={isOpen}
        onClose={onClose}
        rows={builds}
        getRowKey={({ id }) => id}
        renderRow={(build) => (
          <SavedBuildRow
            name={build.name}
            icon={renderIcon(build.content)}
            summary={renderSummary(build.content)}
            isActive={build === activeBuild}
            onLoad={() => requestDraftReplacement(build)}
            onRename={() => setDialog({ kind: 'rename', build })}
            onDelete={() => deleteBuild(build)}
          />
        )}
        controls={
          (activeBuild !== undefined || hasUnsavedChanges) && (
            <View className="flex-row flex-wrap gap-2 pt-1">
              <Button
                label={t('builds.saveAsNew')}
                icon="content-save-plus-outline"
                variant="secondary"
                size="small"
                className="grow"
                onPress={() => setDialog({ kind: 'saveAsNew' })}
              />
              <Button
                label={t('builds.startNew')}
                icon="plus"
                variant="secondary"
                size="small"
                className="grow"
                onPress={requestDraftReplacement}
              />
            </View>
          )
        }
        emptyState={
          <EmptyState
            icon="folder-outline"
            color="planner"
            title={t('builds.empty.title')}
            message={t('builds.empty.message')}
            action={
              hasUnsavedChanges ? undefined : { label: t('builds.empty.action'), onPress: onClose }
            }
          />
        }
      />
      {dialog?.kind === 'saveAsNew' && (
        <SaveAsNewDialog buildStore={buildStore} onClose={closeDialog} />
      )}
      {dialog?.kind === 'rename' && (
        <BuildNameDialog
          title={t('builds.renameTitle')}
          initialName={dialog.build.name}
          otherNames={builds.filter(({ id }) => id !== dialog.build.id).map(({ name }) => name)}
          onSubmit={(name) => buildStore.renameBuild(dialog.build.id, name)}
          onClose={closeDialog}
        />
      )}
      {dialog?.kind === 'discard' && (
        <ConfirmDialog
          isOpen
          title={t('builds.discard.title')}
          message={t('builds.discard.message')}
          confirmLabel={t('builds.discard.confirm')}
          isDestructive
          onConfirm={() => replaceDraft(dialog.nextBuild)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
