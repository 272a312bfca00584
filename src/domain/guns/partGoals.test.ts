import * as fc from 'fast-check';

import type { PlayerProgress } from '@/types/progress';

import { computePartShortfalls, createPartGoal, trackParts } from './partGoals';
import {
  createCatalog,
  createIngredients,
  createItem,
  createProgress,
  createRecipe,
} from '../../../tests/support/builders';
import { listRequirements } from '../goals/requirements';
import { untrackGoal } from '../goals/trackedGoals';
import { computeDemand } from '../keep/demand';
import { buildKeepContext } from '../keep/keepContext';
import { decideKeepLabel } from '../keep/keepRule';
import { setInventoryQuantity } from '../progress';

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

function decideLabel(itemId: string, progress: PlayerProgress) {
  return decideKeepLabel(catalog.itemsById.get(itemId), buildKeepContext(catalog, progress));
}

describe('trackParts', () => {
  it('adds a craft goal for each part', () => {
    expect(trackParts(createProgress(), ['rifle_ii', 'grip']).goals).toEqual([
      { kind: 'craft', refId: 'rifle_ii', quantity: 1, isGunPart: true },
      { kind: 'craft', refId: 'grip', quantity: 1, isGunPart: true },
    ]);
  });

  it('reserves one unit of an owned part', () => {
    const progress = trackParts(createProgress({ inventory: { grip: 2 } }), ['grip']);

    expect(decideLabel('grip', progress)).toMatchObject({
      requiredQuantity: 1,
      isSurplusOnly: true,
    });
  });

  it('restores the label of an owned part when its goal is removed', () => {
    const progress = createProgress({ inventory: { grip: 1 } });

    const untrackedProgress = untrackGoal(trackParts(progress, ['grip']), createPartGoal('grip'));

    expect(decideLabel('grip', untrackedProgress)).toEqual(decideLabel('grip', progress));
  });

  it('releases the materials of a part once it is in the inventory', () => {
    const progress = setInventoryQuantity(trackParts(createProgress(), ['grip']), 'grip', 1);

    expect(decideLabel('metal', progress).requiredQuantity).toBe(0);
  });

  it('keeps the quantity of an existing goal', () => {
    const goals = [{ kind: 'craft' as const, refId: 'grip', quantity: 3 }];

    expect(trackParts(createProgress({ goals }), ['grip']).goals).toEqual(goals);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(progressArbitrary, (progress) => {
        const trackedProgress = trackParts(progress, PART_IDS);

        expect(trackParts(trackedProgress, PART_IDS)).toEqual(trackedProgress);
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
    ['requires an owned part instead of its materials', ['grip'], { grip: 1 }, { grip: 1 }],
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
        const demand = computeDemand(listRequirements(catalog, trackParts(progress, PART_IDS)));

        expect(computeRequiredQuantities(PART_IDS, progress)).toEqual(
          Object.fromEntries(
            Array.from(demand, ([itemId, { requiredQuantity }]) => [itemId, requiredQuantity]),
          ),
        );
      }),
    );
  });
});
