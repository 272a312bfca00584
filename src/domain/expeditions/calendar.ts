import { addDays } from 'date-fns/addDays';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import times from 'lodash/times';

const DAYS_PER_WEEK = 7;

/** Weeks start on Monday in every language, so that the totals do not depend on the language. */
const WEEK_OPTIONS = { weekStartsOn: 1 } as const;

/** Returns the start of each local day in the week of `dateMs`, in epoch milliseconds. */
export function listWeekDays(dateMs: number): number[] {
  const weekStart = startOfWeek(dateMs, WEEK_OPTIONS);
  return times(DAYS_PER_WEEK, (index) => startOfDay(addDays(weekStart, index)).getTime());
}

/** Returns the days of each week that overlaps the local month of `dateMs`. */
export function listMonthWeeks(dateMs: number): number[][] {
  const month = { start: startOfMonth(dateMs), end: endOfMonth(dateMs) };
  return eachWeekOfInterval(month, WEEK_OPTIONS).map((week) => listWeekDays(week.getTime()));
}
