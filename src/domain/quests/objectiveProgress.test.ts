import { countRequiredObjectives, groupObjectives } from './objectiveProgress';
import { createQuest } from '../../../tests/support/builders';
import { createObjective } from '../../../tests/support/quests';

function createOption(id: string, optionId?: string, requiredCount = 1) {
  return createObjective(id, { choice: { groupId: 'group', requiredCount, optionId } });
}

const TWO_STEP_CHOICE = [createOption('a', 'first'), createOption('b', 'first'), createOption('c')];

it.each([
  ['a counter below its target', [createObjective('a', { target: 3 })], { a: 2 }, 0, 1],
  ['a counter above a lowered target', [createObjective('a', { target: 3 })], { a: 5 }, 1, 1],
  ['an optional objective', [createObjective('a', { isOptional: true })], { a: 1 }, 0, 0],
  [
    'more options than a choice needs',
    [createOption('a'), createOption('b')],
    { a: 1, b: 1 },
    1,
    1,
  ],
  ['one step of a two-step option', TWO_STEP_CHOICE, { a: 1 }, 0, 1],
  ['both steps of a two-step option', TWO_STEP_CHOICE, { a: 1, b: 1 }, 1, 1],
  [
    'a choice that needs more options than it has',
    [createOption('a', undefined, 2)],
    { a: 1 },
    1,
    1,
  ],
])('counts %s', (_, objectives, objectiveCounts, current, total) => {
  const quest = createQuest('quest', { objectives });

  expect(countRequiredObjectives(quest, { status: 'active', objectiveCounts })).toEqual({
    current,
    total,
  });
});

it('keeps the source order of objectives with numeric ids', () => {
  expect(groupObjectives([createObjective('9'), createObjective('1')])).toMatchObject([
    { id: '9' },
    { id: '1' },
  ]);
});
