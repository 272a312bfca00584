import { create } from 'zustand';

import { mapNoteReferences } from '@/domain/notes/noteContent';
import { noteSchema } from '@/domain/notes/noteRules';
import type { FieldNote, NoteContent } from '@/types/note';
import { upsertRecord } from '@/utils/collections';

import { type CollectionState, persistCollection } from './persistence/persistence';

export const useNoteStore = create<CollectionState<FieldNote>>(() => ({ records: [] }));

export const notePersistence = persistCollection(useNoteStore, {
  name: 'notes',
  schema: noteSchema,
  mapReferences: mapNoteReferences,
});

/** Creates or updates the note `noteId`. Throws if `content` is invalid. */
export function saveNote(noteId: string, content: NoteContent): void {
  const { records } = useNoteStore.getState();
  const updatedAt = new Date().toISOString();
  const createdAt = records.find(({ id }) => id === noteId)?.createdAt ?? updatedAt;
  const title = content.title.trim();
  const note = noteSchema.parse({ ...content, id: noteId, title, createdAt, updatedAt });
  useNoteStore.setState({ records: upsertRecord(records, note) });
}

export function deleteNote(noteId: string): void {
  useNoteStore.setState(({ records }) => ({ records: records.filter(({ id }) => id !== noteId) }));
}

export function useSavedNote(noteId: string): FieldNote | undefined {
  return useNoteStore(({ records }) => records.find(({ id }) => id === noteId));
}
