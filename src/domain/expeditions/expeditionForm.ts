import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import maxBy from 'lodash/maxBy';

import type { Expedition, ExpeditionOutcome } from '@/types/expedition';
import { parseWholeNumber, type WholeNumberError } from '@/utils/parseWholeNumber';

import { isFutureDay, isValidExpeditionNotes, MAX_LOOT_VALUE } from './expeditionRules';

export type ExpeditionFormValues = {
  mapId: string | undefined;
  outcome: ExpeditionOutcome;
  lootText: string;
  dateMs: number;
  notes: string;
};

export type ExpeditionFormErrors = {
  mapId?: 'empty';
  lootText?: WholeNumberError;
  dateMs?: 'future';
  notes?: 'tooLong';
};

type ExpeditionFormResult = {
  /** Present only when every value is valid. */
  fields?: Omit<Expedition, 'id'>;
  errors: ExpeditionFormErrors;
};

/** Returns the values of a new expedition, with the most recently played of `mapIds` preselected. */
export function createFormValues(
  expeditions: readonly Expedition[],
  mapIds: readonly string[],
  nowMs: number,
): ExpeditionFormValues {
  const lastExpedition = maxBy(
    expeditions.filter(({ mapId }) => mapIds.includes(mapId)),
    ({ date }) => Date.parse(date),
  );
  return {
    mapId: lastExpedition?.mapId,
    outcome: 'extracted',
    lootText: '',
    dateMs: nowMs,
    notes: '',
  };
}

export function getFormValues({
  mapId,
  outcome,
  lootValue,
  date,
  notes,
}: Expedition): ExpeditionFormValues {
  return { mapId, outcome, lootText: String(lootValue), dateMs: Date.parse(date), notes };
}

/** Returns `dateMs` moved to the local day of `dayMs`, at the same local time. */
export function moveToDay(dateMs: number, dayMs: number): number {
  return addDays(dateMs, differenceInCalendarDays(dayMs, dateMs)).getTime();
}

/** Validates the form. A blank loot value means 0, and a later time of the current day means `nowMs`. */
export function parseFormValues(
  { mapId, outcome, lootText, dateMs, notes }: ExpeditionFormValues,
  nowMs: number,
): ExpeditionFormResult {
  const loot = parseWholeNumber(lootText.trim() || '0', MAX_LOOT_VALUE);
  const errors: ExpeditionFormErrors = {
    mapId: mapId === undefined ? 'empty' : undefined,
    lootText: loot.error,
    dateMs: isFutureDay(dateMs, nowMs) ? 'future' : undefined,
    notes: isValidExpeditionNotes(notes) ? undefined : 'tooLong',
  };
  if (mapId === undefined || loot.error || errors.dateMs || errors.notes) return { errors };

  const date = new Date(Math.min(dateMs, nowMs)).toISOString();
  return { fields: { mapId, date, outcome, lootValue: loot.value, notes: notes.trim() }, errors };
}
