import {
  completePhase,
  listTrackedPhases,
  setPhaseDone,
  setProjectSkipped,
} from './projectActions';
import { createProgress, createProject } from '../../../tests/support/builders';

const [FIRST_PHASE] = createProject('ferry', [{ metal: 4 }]).phases;
const TRACKED = createProgress({
  inventory: { metal: 5 },
  goals: [
    { kind: 'project', refId: 'ferry', phase: 1 },
    { kind: 'project', refId: 'ferry', phase: 2 },
    { kind: 'project', refId: 'well', phase: 1 },
  ],
});

it('removes only the goal of the phase that is marked done', () => {
  expect(listTrackedPhases(setPhaseDone(TRACKED, 'ferry', 1, true), 'ferry')).toEqual([2]);
});

it('leaves the inventory unchanged when a phase is marked done', () => {
  expect(setPhaseDone(TRACKED, 'ferry', 1, true).inventory).toEqual({ metal: 5 });
});

it('stores no record once the last done phase is cleared', () => {
  expect(setPhaseDone(setPhaseDone(TRACKED, 'ferry', 1, true), 'ferry', 1, false).projects).toEqual(
    {},
  );
});

it('consumes the cost of a completed phase only once', () => {
  const completed = completePhase(TRACKED, 'ferry', FIRST_PHASE);

  expect(completePhase(completed, 'ferry', FIRST_PHASE).inventory).toEqual({ metal: 1 });
});

it('removes every goal of a skipped project', () => {
  expect(setProjectSkipped(TRACKED, 'ferry', true).goals).toEqual([
    { kind: 'project', refId: 'well', phase: 1 },
  ]);
});

it('keeps the done phases of a skipped project', () => {
  const skipped = setProjectSkipped(setPhaseDone(TRACKED, 'ferry', 1, true), 'ferry', true);

  expect(skipped.projects.ferry.donePhases).toEqual([1]);
});
