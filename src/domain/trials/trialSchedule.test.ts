import * as fc from 'fast-check';

import { findLastScheduleChangeMs, getTrialSchedule } from './trialSchedule';
import { createTrial, FIRST_WEEK, SECOND_WEEK } from '../../../tests/support/trialBuilders';

const TRIALS = [createTrial('second', SECOND_WEEK), createTrial('first')];

it.each([
  [FIRST_WEEK.weekStart, { status: 'active', currentWeek: FIRST_WEEK, nextWeek: SECOND_WEEK }],
  [FIRST_WEEK.weekEnd, { status: 'betweenWeeks', nextWeek: SECOND_WEEK }],
  [SECOND_WEEK.weekStart, { status: 'active', currentWeek: SECOND_WEEK, nextWeek: undefined }],
  [SECOND_WEEK.weekEnd, { status: 'stale', lastWeekEnd: SECOND_WEEK.weekEnd }],
])('selects the weeks at %s', (dateTime, expectedSchedule) => {
  expect(getTrialSchedule(TRIALS, Date.parse(dateTime))).toMatchObject(expectedSchedule);
});

it('is empty without trials', () => {
  expect(getTrialSchedule([], 0)).toEqual({ status: 'empty' });
});

it('previews only the nearest of several future weeks', () => {
  expect(getTrialSchedule(TRIALS, 0)).toMatchObject({ nextWeek: { trials: [{ id: 'first' }] } });
});

it('gives the same schedule at any time as at the last change before it', () => {
  const times = fc.integer({ min: Date.parse('2026-10-26'), max: Date.parse('2026-11-12') });

  fc.assert(
    fc.property(times, (nowMs) => {
      const changeTimeMs = findLastScheduleChangeMs(TRIALS, nowMs);
      expect(getTrialSchedule(TRIALS, changeTimeMs)).toEqual(getTrialSchedule(TRIALS, nowMs));
    }),
  );
});
