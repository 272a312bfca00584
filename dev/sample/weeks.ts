import { millisecondsInWeek } from 'date-fns/constants';

/** Week 0 starts on a Thursday at 18:00 UTC. */
const FIRST_WEEK_START_MS = Date.parse('1970-01-01T18:00:00Z');

/** Returns the index of the sample week that contains `nowMs`. */
export function getWeekIndex(nowMs: number): number {
  return Math.floor((nowMs - FIRST_WEEK_START_MS) / millisecondsInWeek);
}

/** Returns the start of the sample week `weekIndex` as an ISO 8601 date-time. */
export function getWeekStart(weekIndex: number): string {
  return new Date(FIRST_WEEK_START_MS + weekIndex * millisecondsInWeek).toISOString();
}
