import { startOfDay } from 'date-fns/startOfDay';

import type { Expedition } from '@/types/expedition';

export type ExpeditionHistoryRow = {
  kind: 'expedition';
  key: string;
  expedition: Expedition;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
};

type HistoryRow = { kind: 'dayHeader'; key: string; dayMs: number } | ExpeditionHistoryRow;

/** Returns `expeditions` newest first, with a header row before each local day. */
export function buildHistoryRows(expeditions: readonly Expedition[]): HistoryRow[] {
  const entries = expeditions
    .map((expedition) => ({ expedition, dateMs: Date.parse(expedition.date) }))
    .sort((left, right) => right.dateMs - left.dateMs);

  const rows: HistoryRow[] = [];
  let dayMs = Infinity;
  entries.forEach(({ expedition, dateMs }, index) => {
    const isFirstOfDay = dateMs < dayMs;
    if (isFirstOfDay) {
      dayMs = startOfDay(dateMs).getTime();
      rows.push({ kind: 'dayHeader', key: `day:${dayMs}`, dayMs });
    }
    const nextEntry = entries[index + 1];
    const isLastOfDay = !nextEntry || nextEntry.dateMs < dayMs;
    rows.push({ kind: 'expedition', key: expedition.id, expedition, isFirstOfDay, isLastOfDay });
  });
  return rows;
}
