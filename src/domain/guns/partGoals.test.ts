import * as fc from 'fast-check';

import { computePartShortfalls, createPartGoal, trackParts } from './partGoals';
import {
  createCatalog,
  createIngredients,
  createItem,
  createProgress,
  createRecipe,
} from '../../../tests/support/builders';
import { listRequirements } from '../goals/requirements';
import { computeDemand } from '../keep/demand';

const items = [
  createItem('metal'),
  createItem('spring'),
  createItem('rifle_i', {
    recipe: createRecipe({ metal: 10 }),
    upgrades: [{ toItemId: 'rifle_ii', cost: createIngredients({ spring: 2 }) }],
  }),
  createItem('rifle_ii'),
  createItem('grip', { recipe: createRecipe({ metal: 3 }) }),
  createItem('rare_stock'),
];
const catalog = createCatalog({ items });
const PART_IDS = ['rifle_ii', 'grip', 'rare_stock'];
const UPDATED_AT = '2026-11-03T12:00:00.000Z';

const progressArbitrary = fc
  .record({
    inventory: fc.dictionary(
      fc.constantFrom(...items.map(({ id }) => id)),
      fc.integer({ min: 1, max: 20 }),
    ),
    goals: fc
      .tuple(fc.shuffledSubarray(PART_IDS), fc.integer({ min: 1, max: 3 }))
      .map(([ids, quantity]) => ids.map((id) => ({ ...createPartGoal(id), quantity }))),
  })
  .map(createProgress);

describe('trackParts', () => {
  it('adds a craft goal for each part', () => {
    expect(trackParts(createProgress(), ['rifle_ii', 'grip'], UPDATED_AT).goals).toEqual([
      { kind: 'craft', refId: 'rifle_ii', quantity: 1 },
      { kind: 'craft', refId: 'grip', quantity: 1 },
    ]);
  });

  it('adds no goal for an owned part', () => {
    const progress = createProgress({ inventory: { grip: 1 } });

    expect(trackParts(progress, ['grip'], UPDATED_AT).goals).toEqual([]);
  });

  it('adds a keep override for the owned parts only', () => {
    const progress = createProgress({ inventory: { grip: 1 } });

    expect(trackParts(progress, PART_IDS, UPDATED_AT).overrides).toEqual({
      grip: { label: 'keep', updatedAt: UPDATED_AT },
    });
  });

  it('keeps the existing override of an owned part', () => {
    const overrides = { grip: { label: 'sell' as const, updatedAt: UPDATED_AT } };
    const progress = createProgress({ inventory: { grip: 1 }, overrides });

    expect(trackParts(progress, ['grip'], UPDATED_AT).overrides).toEqual(overrides);
  });

  it('keeps the quantity of an existing goal', () => {
    const goals = [{ kind: 'craft' as const, refId: 'grip', quantity: 3 }];

    expect(trackParts(createProgress({ goals }), ['grip'], UPDATED_AT).goals).toEqual(goals);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(progressArbitrary, (progress) => {
        const trackedProgress = trackParts(progress, PART_IDS, UPDATED_AT);

        expect(trackParts(trackedProgress, PART_IDS, UPDATED_AT)).toEqual(trackedProgress);
      }),
    );
  });
});

describe('computePartShortfalls', () => {
  function computeRequiredQuantities(partIds: string[], progress = createProgress()) {
    const shortfalls = computePartShortfalls(catalog, progress, partIds);
    return Object.fromEntries(
      shortfalls.map(({ itemId, requiredQuantity }) => [itemId, requiredQuantity]),
    );
  }

  it.each([
    [
      'sums the recipes and upgrades of all parts',
      ['rifle_ii', 'grip'],
      {},
      { metal: 13, spring: 2 },
    ],
    ['requires the part itself when it has no recipe', ['rare_stock'], {}, { rare_stock: 1 }],
    ['upgrades an owned lower tier', ['rifle_ii'], { rifle_i: 1 }, { rifle_i: 1, spring: 2 }],
    ['requires nothing for an owned part', ['grip'], { grip: 1 }, {}],
  ])('%s', (_, partIds, inventory, expectedQuantities) => {
    expect(computeRequiredQuantities(partIds, createProgress({ inventory }))).toEqual(
      expectedQuantities,
    );
  });

  it('excludes the goals of other items', () => {
    const progress = createProgress({ goals: [createPartGoal('rifle_i')] });

    expect(computeRequiredQuantities(['grip'], progress)).toEqual({ metal: 3 });
  });

  it('equals the demand of the keep list after tracking', () => {
    fc.assert(
      fc.property(progressArbitrary, (progress) => {
        const demand = computeDemand(
          listRequirements(catalog, trackParts(progress, PART_IDS, UPDATED_AT)),
        );

        expect(computeRequiredQuantities(PART_IDS, progress)).toEqual(
          Object.fromEntries(
            Array.from(demand, ([itemId, { requiredQuantity }]) => [itemId, requiredQuantity]),
          ),
        );
      }),
    );
  });
});
