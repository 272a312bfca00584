import { countCompletedTrials, getTrialCount, setTrialCount } from './trialProgress';
import { createTrial, FIRST_WEEK, SECOND_WEEK } from '../../../tests/support/trialBuilders';

const TRIAL = createTrial('crates', { target: 8 });
const WEEK = { ...FIRST_WEEK, trials: [TRIAL, createTrial('extract')] };
const NEXT_WEEK = { ...SECOND_WEEK, trials: [TRIAL] };
const PROGRESS = { weekStart: WEEK.weekStart, counts: { crates: 3, extract: 1 } };

it('counts a trial as completed only at its target', () => {
  expect(countCompletedTrials(PROGRESS, WEEK)).toBe(1);
});

it('reads 0 for a trial that returns with the same id in a new week', () => {
  expect(getTrialCount(PROGRESS, NEXT_WEEK, TRIAL)).toBe(0);
});

it('limits a stored count to a target that was lowered', () => {
  expect(getTrialCount(PROGRESS, WEEK, { ...TRIAL, target: 2 })).toBe(2);
});

it('discards the previous week at the first change of a new week', () => {
  expect(setTrialCount(PROGRESS, NEXT_WEEK, TRIAL, 1)).toEqual({
    weekStart: NEXT_WEEK.weekStart,
    counts: { crates: 1 },
  });
});

it.each([
  [-1, 0],
  [5, 5],
  [9, 8],
])('stores a count of %d as %d', (count, expectedCount) => {
  expect(setTrialCount(PROGRESS, WEEK, TRIAL, count).counts).toEqual({
    crates: expectedCount,
    extract: 1,
  });
});
