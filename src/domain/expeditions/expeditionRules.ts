import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import * as z from 'zod';

import { type Expedition, EXPEDITION_OUTCOMES } from '@/types/expedition';
import { isWithinLength } from '@/utils/textLength';

export const MAX_LOOT_VALUE = 99_999_999;
export const MAX_EXPEDITION_NOTES_LENGTH = 1000;

export function isValidExpeditionNotes(notes: string): boolean {
  return isWithinLength(notes, MAX_EXPEDITION_NOTES_LENGTH);
}

/** Compares local calendar days, so no time of the current day is in the future. */
export function isFutureDay(dateMs: number, nowMs: number): boolean {
  return differenceInCalendarDays(dateMs, nowMs) > 0;
}

/** Accepts a future date, so that setting the device clock back never invalidates a stored record. */
export const expeditionSchema: z.ZodType<Expedition> = z.object({
  id: z.string(),
  mapId: z.string(),
  date: z.iso.datetime(),
  outcome: z.enum(EXPEDITION_OUTCOMES),
  lootValue: z.int().nonnegative().max(MAX_LOOT_VALUE),
  notes: z.string().refine(isValidExpeditionNotes),
});
