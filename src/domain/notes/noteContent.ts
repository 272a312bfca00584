import { NOTE_LINK_TYPES, type NoteContent, type NoteLink, type NoteRevision } from '@/types/note';
import type { ReferenceMapper } from '@/types/reference';

/** Returns the link that `linkType` and `linkId` describe, if both are present and valid. */
export function parseNoteLink({
  linkType,
  linkId,
}: {
  linkType?: string;
  linkId?: string;
}): NoteLink | undefined {
  const validType = NOTE_LINK_TYPES.find((type) => type === linkType);
  return validType && linkId ? { linkType: validType, linkId } : undefined;
}

export function isSameContent(left: NoteContent, right: NoteContent): boolean {
  return (
    left.title === right.title &&
    left.body === right.body &&
    left.linkType === right.linkType &&
    left.linkId === right.linkId
  );
}

export function mapNoteReferences<T extends NoteContent>(note: T, mapId: ReferenceMapper): T {
  if (!note.linkType || !note.linkId) return note;
  const linkId = mapId(note.linkType, note.linkId);
  return linkId === note.linkId ? note : { ...note, linkId };
}

function sortNewestFirst(revisions: readonly NoteRevision[]): NoteRevision[] {
  return revisions
    .map((revision) => ({ revision, updatedAtMs: Date.parse(revision.updatedAt) }))
    .sort((left, right) => right.updatedAtMs - left.updatedAtMs)
    .map(({ revision }) => revision);
}

/** Returns one revision per note: the `drafts`, then the `notes` that have none, each newest first. */
export function listLatestRevisions(
  notes: readonly NoteRevision[],
  drafts: readonly NoteRevision[],
): NoteRevision[] {
  const draftIds = new Set(drafts.map(({ id }) => id));
  return [
    ...sortNewestFirst(drafts),
    ...sortNewestFirst(notes.filter(({ id }) => !draftIds.has(id))),
  ];
}
