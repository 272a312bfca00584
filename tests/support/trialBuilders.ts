import type { Trial } from '@/types/trial';

/** The week that contains `RECORDING_TIME`. */
export const FIRST_WEEK = {
  weekStart: '2026-10-27T12:00:00.000Z',
  weekEnd: '2026-11-03T10:00:00.000Z',
};

export const SECOND_WEEK = {
  weekStart: '2026-11-03T12:00:00.000Z',
  weekEnd: '2026-11-10T10:00:00.000Z',
};

export function createTrial(id: string, fields: Partial<Trial> = {}): Trial {
  return { id, text: { en: id }, kind: 'other', target: 1, mapNames: [], ...FIRST_WEEK, ...fields };
}
