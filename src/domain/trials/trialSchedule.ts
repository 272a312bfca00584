import max from 'lodash/max';
import minBy from 'lodash/minBy';

import type { Trial } from '@/types/trial';

export type TrialWeek = { weekStart: string; weekEnd: string; trials: Trial[] };

export type TrialSchedule =
  | { status: 'active'; currentWeek: TrialWeek; nextWeek: TrialWeek | undefined }
  | { status: 'betweenWeeks'; nextWeek: TrialWeek }
  | { status: 'stale'; lastWeekEnd: string }
  | { status: 'empty' };

/** Returns the week of `trial`: all of `trials` that start at the same time. */
function collectWeek(trials: readonly Trial[], { weekStart, weekEnd }: Trial): TrialWeek {
  return { weekStart, weekEnd, trials: trials.filter((trial) => trial.weekStart === weekStart) };
}

export function findLastWeekEnd(trials: readonly Trial[]): string | undefined {
  return max(trials.map(({ weekEnd }) => weekEnd));
}

export function getTrialSchedule(trials: readonly Trial[], nowMs: number): TrialSchedule {
  const openTrials = trials.filter(({ weekEnd }) => nowMs < Date.parse(weekEnd));
  const currentTrials = openTrials.filter(({ weekStart }) => Date.parse(weekStart) <= nowMs);
  const futureTrials = openTrials.filter(({ weekStart }) => nowMs < Date.parse(weekStart));

  const firstCurrentTrial = minBy(currentTrials, 'weekStart');
  const firstFutureTrial = minBy(futureTrials, 'weekStart');
  const nextWeek = firstFutureTrial && collectWeek(futureTrials, firstFutureTrial);

  if (firstCurrentTrial) {
    const { weekStart, weekEnd } = firstCurrentTrial;
    return {
      status: 'active',
      currentWeek: { weekStart, weekEnd, trials: currentTrials },
      nextWeek,
    };
  }
  if (nextWeek) return { status: 'betweenWeeks', nextWeek };
  const lastWeekEnd = findLastWeekEnd(trials);
  return lastWeekEnd === undefined ? { status: 'empty' } : { status: 'stale', lastWeekEnd };
}

/** Returns the last start or end of a week at or before `nowMs`; the schedule is unchanged since. */
export function findLastScheduleChangeMs(trials: readonly Trial[], nowMs: number): number {
  const pastTimesMs = trials
    .flatMap(({ weekStart, weekEnd }) => [Date.parse(weekStart), Date.parse(weekEnd)])
    .filter((timeMs) => timeMs <= nowMs);
  return max(pastTimesMs) ?? 0;
}
