import { trackGoal, untrackGoal } from './goals/trackedGoals';
import { setInventoryQuantity } from './progress';
import { revertProgressChange } from './revertProgressChange';
import { createProgress } from '../../tests/support/builders';

it('returns consumed items on top of a later inventory edit', () => {
  const before = createProgress({ inventory: { wire: 5 } });
  const after = setInventoryQuantity(before, 'wire', 2);

  expect(
    revertProgressChange(setInventoryQuantity(after, 'wire', 3), before, after).inventory,
  ).toEqual({ wire: 6 });
});

it('restores a removed goal and keeps a goal that was tracked later', () => {
  const removedGoal = { kind: 'quest', refId: 'first' };
  const laterGoal = { kind: 'quest', refId: 'second' };
  const before = createProgress({ goals: [removedGoal] });
  const after = untrackGoal(before, removedGoal);

  expect(revertProgressChange(trackGoal(after, laterGoal), before, after).goals).toEqual([
    laterGoal,
    removedGoal,
  ]);
});
