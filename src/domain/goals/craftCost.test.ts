import { computeCraftCost } from './craftCost';
import { listRequirements } from './requirements';
import {
  createCatalog,
  createIngredients,
  createItem,
  createProgress,
  createRecipe,
} from '../../../tests/support/builders';

function createUpgrade(toItemId: string, metalQuantity: number) {
  return { toItemId, cost: createIngredients({ metal: metalQuantity }) };
}

const catalog = createCatalog({
  items: [
    createItem('metal', { sellValue: 1 }),
    createItem('ammo', { recipe: createRecipe({ metal: 3 }, 25) }),
    createItem('gun_1', {
      recipe: createRecipe({ metal: 1 }),
      upgrades: [createUpgrade('gun_2', 10)],
    }),
    createItem('gun_2', {
      upgrades: [createUpgrade('gun_scope', 900), createUpgrade('gun_drum', 100)],
    }),
    createItem('gun_scope', { upgrades: [createUpgrade('gun_both', 1000)] }),
    createItem('gun_drum', { upgrades: [createUpgrade('gun_both', 1000)] }),
    createItem('relic_1', { upgrades: [createUpgrade('relic_2', 5)] }),
    createItem('relic_2'),
    createItem('gun_both'),
    createItem('cycle_a', {
      recipe: createRecipe({ metal: 1 }),
      upgrades: [createUpgrade('cycle_b', 2)],
    }),
    createItem('cycle_b', { upgrades: [createUpgrade('cycle_a', 2)] }),
  ],
});

it.each([
  ['rounds a partial batch up', 'ammo', 60, {}, { metal: 9 }],
  ['adds every upgrade to the recipe of the first tier', 'gun_drum', 1, {}, { metal: 111 }],
  ['takes the cheapest of several paths', 'gun_both', 1, {}, { metal: 1111 }],
  [
    'starts from the highest owned tier and requires it',
    'gun_drum',
    1,
    { gun_1: 1, gun_2: 1 },
    { gun_2: 1, metal: 100 },
  ],
  [
    'crafts the units for which no lower tier is owned',
    'gun_2',
    2,
    { gun_1: 1 },
    { gun_1: 1, metal: 21 },
  ],
  ['requires a first tier that has no recipe', 'relic_2', 1, {}, { relic_1: 1, metal: 5 }],
  ['terminates on cyclic upgrades', 'cycle_b', 1, {}, { metal: 3 }],
])('%s', (_, itemId, quantity, inventory, expected) => {
  expect(computeCraftCost(catalog.itemsById.get(itemId), quantity, catalog, inventory)).toEqual(
    createIngredients(expected),
  );
});

it('uses one owned weapon for only one of two goals', () => {
  const goals = ['gun_drum', 'gun_scope'].map((refId) => ({ kind: 'craft', refId, quantity: 1 }));

  const requirements = listRequirements(
    catalog,
    createProgress({ goals, inventory: { gun_2: 1 } }),
  );

  expect(requirements.map(({ cost }) => cost)).toEqual([
    createIngredients({ gun_2: 1, metal: 100 }),
    createIngredients({ metal: 911 }),
  ]);
});
