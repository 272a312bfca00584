export const NOTE_LINK_TYPES = ['map', 'item', 'enemy'] as const;

export type NoteLinkType = (typeof NOTE_LINK_TYPES)[number];

export type NoteLink = { linkType: NoteLinkType; linkId: string };

/** The fields that the player edits. */
export type NoteContent = { title: string; body: string } & Partial<NoteLink>;

/** The content of the note `id` at `updatedAt` (ISO 8601), whether saved or still a draft. */
export type NoteRevision = NoteContent & { id: string; updatedAt: string };

export type FieldNote = NoteRevision & { createdAt: string };
