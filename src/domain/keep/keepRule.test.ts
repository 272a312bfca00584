import { buildKeepContext } from './keepContext';
import { decideKeepLabel } from './keepRule';
import {
  createCatalog,
  createIngredients,
  createItem,
  createProgress,
  createProject,
  createQuest,
  createStation,
} from '../../../tests/support/builders';

const coin = createItem('coin', { sellValue: 1 });
const stations = [createStation('bench', [{ gear: 4 }, { gear: 2 }])];

function decideItemLabel({ item = {}, datasets = {}, progress = {} }) {
  const gear = createItem('gear', { sellValue: 100, ...item });
  const catalog = createCatalog({ items: [gear, coin], ...datasets });
  return decideKeepLabel(gear, buildKeepContext(catalog, createProgress(progress)));
}

it.each([
  { sellValue: 100, recycleValue: 150, expected: 'scrap' },
  { sellValue: 100, recycleValue: 111, expected: 'scrap' },
  { sellValue: 100, recycleValue: 110, expected: 'sell' },
  { sellValue: 100, recycleValue: 50, expected: 'sell' },
  { sellValue: undefined, recycleValue: 1, expected: 'scrap' },
])(
  'labels sell value $sellValue and recycle value $recycleValue as $expected',
  ({ sellValue, recycleValue, expected }) => {
    expect(
      decideItemLabel({ item: { sellValue, recycle: createIngredients({ coin: recycleValue }) } })
        .label,
    ).toBe(expected);
  },
);

it('labels an item with neither a price nor a yield as sell', () => {
  expect(decideItemLabel({ item: { sellValue: undefined } }).label).toBe('sell');
});

it('subtracts the inventory from the demand of all unbuilt levels', () => {
  expect(
    decideItemLabel({ datasets: { stations }, progress: { inventory: { gear: 1 } } }),
  ).toMatchObject({
    label: 'keep',
    remainingDemand: 5,
  });
});

it('applies the label to the surplus only when the inventory covers the demand', () => {
  expect(
    decideItemLabel({ datasets: { stations }, progress: { inventory: { gear: 6 } } }),
  ).toMatchObject({
    label: 'sell',
    isSurplusOnly: true,
    requiredQuantity: 6,
  });
});

it('counts only levels up to the target in the tracked scope', () => {
  const progress = {
    demandScope: 'tracked',
    goals: [{ kind: 'hideout', refId: 'bench', targetLevel: 1 }],
  };
  expect(decideItemLabel({ datasets: { stations }, progress }).remainingDemand).toBe(4);
});

it('gives an override precedence over demand and still reports the demand', () => {
  const progress = { overrides: { gear: { label: 'scrap', updatedAt: '' } } };
  expect(decideItemLabel({ datasets: { stations }, progress })).toMatchObject({
    label: 'scrap',
    remainingDemand: 6,
  });
});

it.each(['quests', 'stations', 'projects'])('gives no label until %s are loaded', (datasetName) => {
  expect(decideItemLabel({ datasets: { [datasetName]: undefined } }).label).toBeUndefined();
});

it('labels a needed item as keep while another dataset is not loaded', () => {
  expect(decideItemLabel({ datasets: { stations, quests: undefined } }).label).toBe('keep');
});

const gearCost = createIngredients({ gear: 3 });
const listProjects = (fields = {}) => ({
  projects: [createProject('tower', [{ gear: 3 }], fields)],
});

it.each([
  ['an unfinished quest', 3, { quests: [createQuest('repair', { requiredItems: gearCost })] }, {}],
  [
    'a done quest',
    0,
    { quests: [createQuest('repair', { requiredItems: gearCost })] },
    { quests: { repair: { status: 'done' } } },
  ],
  ['a quest reward', 0, { quests: [createQuest('repair', { rewards: gearCost })] }, {}],
  ['a built level', 2, { stations }, { builtLevels: { bench: 1 } }],
  ['an open project', 3, listProjects(), {}],
  ['an ended project', 0, listProjects({ endsAt: '2026-09-07T09:00:00Z' }), {}],
  ['a future project', 0, listProjects({ startsAt: '2027-01-01T00:00:00Z' }), {}],
  ['a disabled project', 0, listProjects({ isDisabled: true }), {}],
  [
    'a skipped project',
    0,
    listProjects(),
    { projects: { tower: { donePhases: [], isSkipped: true } } },
  ],
  [
    'a done phase',
    0,
    listProjects(),
    { projects: { tower: { donePhases: [1], isSkipped: false } } },
  ],
])('computes the demand with %s as %i', (_, expected, datasets, progress) => {
  expect(decideItemLabel({ datasets, progress }).remainingDemand).toBe(expected);
});
