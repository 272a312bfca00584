import { type ReactNode, useState } from 'react';

import { MissingRecordScreen } from '@/components/forms/MissingRecordScreen';
import { useLinkTargets } from '@/components/notes/useLinkTargets';
import { parseNoteLink } from '@/domain/notes/noteContent';
import { useLocale } from '@/hooks/useLocale';
import { useNoteDraft } from '@/stores/noteDraftStore';
import { useSavedNote } from '@/stores/noteStore';
import type { StackScreenProps } from '@/types/navigation';
import { createRecordId } from '@/utils/createRecordId';

import { NoteEditor } from './NoteEditor';

export function NoteEditorScreen({ route }: StackScreenProps<'NoteEditor'>): ReactNode {
  const { params = {} } = route;
  const { t } = useLocale();
  const targets = useLinkTargets();
  const [noteId] = useState(() => params.noteId ?? createRecordId());
  const savedNote = useSavedNote(noteId);
  const draft = useNoteDraft(noteId);
  // Decided once, so that deleting the note does not replace the editor while it animates out.
  const [isMissing] = useState(params.noteId !== undefined && !savedNote && !draft);
  if (isMissing) return <MissingRecordScreen message={t('notes.notFound')} />;

  const link = parseNoteLink(params);
  const isLinkKnown = link && targets[link.linkType].has(link.linkId);
  return <NoteEditor noteId={noteId} initialLink={isLinkKnown ? link : undefined} />;
}
