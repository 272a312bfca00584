import clamp from 'lodash/clamp';

import type { Trial, TrialProgress } from '@/types/trial';

import type { TrialWeek } from './trialSchedule';

/** Counts from another week do not apply, even to a trial that returns with the same id. */
function getWeekCounts(progress: TrialProgress, week: TrialWeek): TrialProgress['counts'] {
  return progress.weekStart === week.weekStart ? progress.counts : {};
}

export function getTrialCount(progress: TrialProgress, week: TrialWeek, trial: Trial): number {
  return Math.min(getWeekCounts(progress, week)[trial.id] ?? 0, trial.target);
}

export function countCompletedTrials(progress: TrialProgress, week: TrialWeek): number {
  return week.trials.filter((trial) => getTrialCount(progress, week, trial) === trial.target)
    .length;
}

export function setTrialCount(
  progress: TrialProgress,
  week: TrialWeek,
  trial: Trial,
  count: number,
): TrialProgress {
  return {
    weekStart: week.weekStart,
    counts: { ...getWeekCounts(progress, week), [trial.id]: clamp(count, 0, trial.target) },
  };
}
