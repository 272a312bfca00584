import { create } from 'zustand';

import { mapNoteReferences } from '@/domain/notes/noteContent';
import { noteDraftSchema } from '@/domain/notes/noteRules';
import type { NoteContent, NoteRevision } from '@/types/note';
import { upsertRecord } from '@/utils/collections';

import { type CollectionState, persistCollection } from './persistence/persistence';

/** Unsaved edits, one per note id, so that editing one note never overwrites another's draft. */
export const useNoteDraftStore = create<CollectionState<NoteRevision>>(() => ({ records: [] }));

export const noteDraftPersistence = persistCollection(useNoteDraftStore, {
  name: 'noteDrafts',
  schema: noteDraftSchema,
  mapReferences: mapNoteReferences,
});

/** Creates or updates the draft of the note `noteId`. Throws if `content` fails `isValidDraft`. */
export function saveNoteDraft(noteId: string, content: NoteContent): void {
  const updatedAt = new Date().toISOString();
  const draft = noteDraftSchema.parse({ ...content, id: noteId, updatedAt });
  useNoteDraftStore.setState(({ records }) => ({ records: upsertRecord(records, draft) }));
}

export function deleteNoteDraft(noteId: string): void {
  useNoteDraftStore.setState(({ records }) => ({
    records: records.filter(({ id }) => id !== noteId),
  }));
}

export function useNoteDraft(noteId: string): NoteRevision | undefined {
  return useNoteDraftStore(({ records }) => records.find(({ id }) => id === noteId));
}
