import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import type { Expedition } from '@/types/expedition';

import { listWeekDays } from './calendar';

export type DayTotal = { dayMs: number; earnedValue: number };

export type WeekSummary = {
  days: DayTotal[];
  earnedValue: number;
  lostValue: number;
  extractedCount: number;
  diedCount: number;
  /** From 0 to 100; absent for a week without expeditions. */
  extractionPercent?: number;
};

/** Totals the `expeditions` in the local week of `nowMs`. */
export function summarizeWeek(expeditions: readonly Expedition[], nowMs: number): WeekSummary {
  const weekDays = listWeekDays(nowMs);
  const startMs = Math.min(...weekDays);
  const endMs = endOfDay(Math.max(...weekDays)).getTime();
  const weekExpeditions = expeditions.filter(({ date }) => {
    const dateMs = Date.parse(date);
    return dateMs >= startMs && dateMs <= endMs;
  });
  const [extractions, deaths] = partition(
    weekExpeditions,
    ({ outcome }) => outcome === 'extracted',
  );
  const extractionsByDay = groupBy(extractions, ({ date }) => startOfDay(date).getTime());
  return {
    days: weekDays.map((dayMs) => ({
      dayMs,
      earnedValue: sumBy(extractionsByDay[dayMs], 'lootValue'),
    })),
    earnedValue: sumBy(extractions, 'lootValue'),
    lostValue: sumBy(deaths, 'lootValue'),
    extractedCount: extractions.length,
    diedCount: deaths.length,
    extractionPercent:
      weekExpeditions.length > 0
        ? Math.round((extractions.length / weekExpeditions.length) * 100)
        : undefined,
  };
}
