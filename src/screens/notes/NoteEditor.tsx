import { type ReactNode, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { FormScreen } from '@/components/forms/FormScreen';
import type { FormScrollViewHandle } from '@/components/forms/FormScrollView';
import { UnsavedChangesDialog } from '@/components/forms/UnsavedChangesDialog';
import { Button } from '@/components/ui/Button';
import { isValidBody, validateTitle } from '@/domain/notes/noteRules';
import { useLocale } from '@/hooks/useLocale';
import { useNavigationGuard } from '@/hooks/useNavigationGuard';
import { useRuntime } from '@/hooks/useRuntime';
import { useToast } from '@/hooks/useToast';
import { deleteNoteDraft } from '@/stores/noteDraftStore';
import { deleteNote, notePersistence, saveNote } from '@/stores/noteStore';
import type { NoteLink } from '@/types/note';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

import { NoteFields } from './NoteFields';
import { useNoteContent } from './useNoteContent';

type NoteEditorProps = { noteId: string; initialLink: NoteLink | undefined };

export function NoteEditor({ noteId, initialLink }: NoteEditorProps): ReactNode {
  const { t } = useLocale();
  const { playerData } = useRuntime();
  const { showSuccess } = useToast();
  const formRef = useRef<FormScrollViewHandle>(null);
  const { content, isNew, hasUnsavedChanges, changeContent } = useNoteContent(noteId, initialLink);
  const guard = useNavigationGuard(hasUnsavedChanges);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const titleError = validateTitle(content.title);

  function closeWithoutDraft(): void {
    deleteNoteDraft(noteId);
    guard.leaveScreen();
  }

  async function submitForm(): Promise<void> {
    Keyboard.dismiss();
    if (!isNew && !hasUnsavedChanges) return guard.leaveScreen();
    setWasSubmitted(true);
    if (titleError || !isValidBody(content.body)) {
      formRef.current?.revealField(titleError ? 'title' : 'body');
      return playErrorHaptic();
    }

    setIsSaving(true);
    saveNote(noteId, content);
    // The draft is the only stored copy of the text until this write succeeds.
    if (!(await playerData.flushWrites(notePersistence.name))) return setIsSaving(false);
    playSuccessHaptic();
    showSuccess(t('notes.savedToast'));
    closeWithoutDraft();
  }

  function handleDelete(): void {
    closeWithoutDraft();
    deleteNote(noteId);
  }

  const deletion = {
    accessibilityLabel: t('notes.deletion.action'),
    dialogTitle: t('notes.deletion.title'),
    dialogMessage: t('notes.deletion.message'),
    onDelete: handleDelete,
  };
  return (
    <FormScreen
      title={isNew ? t('notes.newNote') : t('notes.editNote')}
      deletion={isNew ? undefined : deletion}
      isSaving={isSaving}
      onSave={submitForm}
    >
      <NoteFields
        formRef={formRef}
        noteId={noteId}
        content={content}
        titleError={wasSubmitted && titleError === 'empty' ? t('notes.form.titleError') : undefined}
        isReadOnly={isSaving}
        onChange={changeContent}
      />
      <UnsavedChangesDialog guard={guard} onDiscard={closeWithoutDraft}>
        <Button label={t('notes.draft.keep')} variant="secondary" onPress={guard.leaveScreen} />
      </UnsavedChangesDialog>
    </FormScreen>
  );
}
