import { useState } from 'react';

import { isSameContent } from '@/domain/notes/noteContent';
import { isValidDraft } from '@/domain/notes/noteRules';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { deleteNoteDraft, saveNoteDraft, useNoteDraft } from '@/stores/noteDraftStore';
import { useSavedNote } from '@/stores/noteStore';
import type { NoteContent, NoteLink } from '@/types/note';

type EditableNoteContent = {
  content: NoteContent;
  /** True when the note had never been saved at the time the editor opened. */
  isNew: boolean;
  hasUnsavedChanges: boolean;
  changeContent(changes: Partial<NoteContent>): void;
};

/** The editor's state. Every change is written to the draft store, so it survives a force-close. */
export function useNoteContent(
  noteId: string,
  initialLink: NoteLink | undefined,
): EditableNoteContent {
  const { t } = useLocale();
  const { showError } = useToast();
  const draft = useNoteDraft(noteId);
  const savedNote = useSavedNote(noteId);
  // Keeps the text on screen while the editor of a deleted note animates out.
  const [initialNote] = useState(savedNote);
  const savedContent = savedNote ?? initialNote ?? { title: '', body: '', ...initialLink };
  const content = draft ?? savedContent;

  function changeContent(changes: Partial<NoteContent>): void {
    const nextContent = { ...content, ...changes };
    if (!isValidDraft(nextContent)) showError(t('notes.form.pasteError'));
    else if (isSameContent(nextContent, savedContent)) deleteNoteDraft(noteId);
    else saveNoteDraft(noteId, nextContent);
  }

  return { content, isNew: !initialNote, hasUnsavedChanges: draft !== undefined, changeContent };
}
