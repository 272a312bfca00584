import { findClosestGoal, summarizeGoals } from './goalSummary';
import { createCatalog, createProgress, createStation } from '../../../tests/support/builders';
import { buildKeepContext } from '../keep/keepContext';

const catalog = createCatalog({
  stations: [
    createStation('bench', [{ gear: 4 }, { gear: 2, wire: 4 }]),
    createStation('lab', [{ wire: 4 }]),
  ],
});
const benchGoal = { kind: 'hideout', refId: 'bench', targetLevel: 2 };
const labGoal = { kind: 'hideout', refId: 'lab', targetLevel: 1 };

function summarizeProgress(progress) {
  return summarizeGoals(buildKeepContext(catalog, createProgress(progress)));
}

it('counts the materials of every level up to the target, without the surplus', () => {
  const [summary] = summarizeProgress({ goals: [benchGoal], inventory: { gear: 1, wire: 99 } });

  expect(summary.completion).toEqual({ unit: 'materials', current: 5, total: 10 });
});

it('selects the goal with the largest completed share', () => {
  expect(
    findClosestGoal(summarizeProgress({ goals: [benchGoal, labGoal], inventory: { wire: 3 } }))
      ?.goal,
  ).toBe(labGoal);
});

it('never selects a goal whose record was removed', () => {
  expect(
    findClosestGoal(summarizeProgress({ goals: [{ kind: 'quest', refId: 'removed' }] })),
  ).toBeUndefined();
});
