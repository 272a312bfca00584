import { groupUnlocksByLevel } from './levelUnlocks';
import { createItem, createRecipe } from '../../../tests/support/builders';
import { buildItemIndex } from '../items/itemIndex';

const RECIPE = { ...createRecipe({}), stationIds: ['bench'] };
const RESEARCH = { stationId: 'bench', stationLevel: 3, points: 1, cost: [] };

it.each([
  ['a recipe', { recipe: { ...RECIPE, stationLevel: 2 } }, 2, 'craft'],
  ['a recipe without a level', { recipe: RECIPE }, 1, 'craft'],
  ['research', { research: RESEARCH }, 3, 'research'],
])('assigns %s to its level', (_, fields, expectedLevel, kind) => {
  const item = createItem('item', fields);

  expect([...groupUnlocksByLevel(buildItemIndex([item]), 'bench')]).toEqual([
    [expectedLevel, [{ item, kind }]],
  ]);
});

it('ignores the items of other stations', () => {
  const index = buildItemIndex([createItem('item', { recipe: RECIPE, research: RESEARCH })]);

  expect(groupUnlocksByLevel(index, 'lab').size).toBe(0);
});
