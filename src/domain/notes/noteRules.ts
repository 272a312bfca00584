import * as z from 'zod';

import { type FieldNote, NOTE_LINK_TYPES, type NoteContent } from '@/types/note';
import { isWithinLength } from '@/utils/textLength';

export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 10_000;

/**
 * A draft may exceed the limits above, so that the player can shorten pasted text. This limit on
 * each field keeps the draft below the largest value that Android's storage can read.
 */
const MAX_DRAFT_TEXT_LENGTH = 50_000;

export function validateTitle(title: string): 'empty' | 'tooLong' | undefined {
  if (title.trim() === '') return 'empty';
  return isWithinLength(title, MAX_TITLE_LENGTH) ? undefined : 'tooLong';
}

export function isValidBody(body: string): boolean {
  return isWithinLength(body, MAX_BODY_LENGTH);
}

export function isValidDraft({ title, body }: NoteContent): boolean {
  return [title, body].every((text) => isWithinLength(text, MAX_DRAFT_TEXT_LENGTH));
}

const revisionSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  linkType: z.enum(NOTE_LINK_TYPES).optional(),
  linkId: z.string().optional(),
  updatedAt: z.iso.datetime(),
});

export const noteDraftSchema = revisionSchema.refine(isValidDraft);

export const noteSchema: z.ZodType<FieldNote> = revisionSchema.extend({
  title: z.string().refine((title) => validateTitle(title) === undefined),
  body: z.string().refine(isValidBody),
  createdAt: z.iso.datetime(),
});
