import type { PlayerProgress, TrackedGoal } from '@/types/progress';

import { computeHideoutPlan } from './hideoutPlan';
import {
  createCatalog,
  createIngredients,
  createProgress,
  createQuest,
  createStation,
} from '../../../tests/support/builders';
import { buildKeepContext } from '../keep/keepContext';

const CATALOG = createCatalog({
  stations: [
    createStation('bench', [{ metal: 4 }, { gear: 2, metal: 1 }]),
    createStation('lab', [{ metal: 10 }]),
    {
      ...createStation('stash', []),
      levels: [100, 200, 400].map((coinCost, index) => ({ level: index + 1, cost: [], coinCost })),
    },
  ],
  quests: [createQuest('quest', { requiredItems: createIngredients({ metal: 50 }) })],
});

const GOALS: TrackedGoal[] = [
  { kind: 'hideout', refId: 'bench', targetLevel: 2 },
  { kind: 'hideout', refId: 'lab', targetLevel: 1 },
  { kind: 'hideout', refId: 'stash', targetLevel: 3 },
  { kind: 'quest', refId: 'quest' },
];

function computePlan(fields: Partial<PlayerProgress>) {
  return computeHideoutPlan(buildKeepContext(CATALOG, createProgress(fields)));
}

it('subtracts the inventory once from the combined cost of the tracked levels', () => {
  expect(computePlan({ goals: GOALS, inventory: { metal: 6 } }).shortfalls).toEqual([
    { itemId: 'metal', requiredQuantity: 15, missingQuantity: 9 },
    { itemId: 'gear', requiredQuantity: 2, missingQuantity: 2 },
  ]);
});

it('keeps a covered material at its index', () => {
  expect(computePlan({ goals: GOALS, inventory: { metal: 15 } }).shortfalls).toMatchObject([
    { itemId: 'metal' },
    { itemId: 'gear' },
  ]);
});

it('sums the coins of the levels between the built level and the target', () => {
  expect(computePlan({ goals: GOALS, builtLevels: { stash: 1 } }).coinCost).toBe(600);
});

it.each([
  [{ bench: 2, lab: 1, stash: 3 }, true],
  [{ bench: 3, lab: 0, stash: 3 }, false],
])('for the built levels %j, isFullyBuilt is %s', (builtLevels, expected) => {
  expect(computePlan({ builtLevels }).isFullyBuilt).toBe(expected);
});
