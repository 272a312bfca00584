import { useDeferredValue, useMemo } from 'react';

import { listLatestRevisions } from '@/domain/notes/noteContent';
import { useNoteDraftStore } from '@/stores/noteDraftStore';
import { useNoteStore } from '@/stores/noteStore';
import type { NoteRevision } from '@/types/note';

/** Returns every note in list order, each replaced by its draft if it has one. */
export function useLatestRevisions(): NoteRevision[] {
  const notes = useNoteStore(({ records }) => records);
  // Deferred, because a list stays mounted below the editor, which updates its draft on each keystroke.
  const drafts = useDeferredValue(useNoteDraftStore(({ records }) => records));
  return useMemo(() => listLatestRevisions(notes, drafts), [notes, drafts]);
}
