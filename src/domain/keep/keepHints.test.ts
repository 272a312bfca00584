import { buildKeepContext } from './keepContext';
import { listKeepHints } from './keepHints';
import {
  createCatalog,
  createIngredients,
  createItem,
  createProgress,
  createRecipe,
  createStation,
} from '../../../tests/support/builders';

const barterOffer = {
  id: 'offer',
  kind: 'barter',
  rewardItems: [{ itemId: 'motor', englishName: 'Motor', quantity: 1 }],
  costItems: [{ itemId: 'other-id', englishName: 'GEAR', quantity: 1 }],
};
const motor = createItem('motor', { recipe: createRecipe({ gear: 1 }) });

it.each([
  {
    expected: 'neededLater',
    datasets: { stations: [createStation('bench', [{ gear: 1 }])] },
    progress: { demandScope: 'tracked' },
  },
  {
    expected: 'craftsIntoNeeded',
    otherItems: [motor],
    datasets: { stations: [createStation('bench', [{ motor: 1 }])] },
  },
  {
    expected: 'paysTrader',
    datasets: { traders: [{ id: 'ada', name: 'Ada', offers: [barterOffer] }] },
  },
  {
    expected: 'feedsResearch',
    otherItems: [createItem('plan', { research: { cost: createIngredients({ gear: 1 }) } })],
  },
  { expected: 'teachesBlueprint', fields: { category: 'Blueprint' } },
  { expected: 'opensDoor', fields: { category: 'Key' } },
])('gives the hint $expected', ({ expected, fields, otherItems = [], datasets, progress }) => {
  const gear = createItem('gear', fields);
  const context = buildKeepContext(
    createCatalog({ items: [gear, ...otherItems], ...datasets }),
    createProgress(progress),
  );

  expect(listKeepHints(gear, context).map(({ kind }) => kind)).toEqual([expected]);
});

it('gives no hint for a craft whose product is not needed', () => {
  const gear = createItem('gear');

  expect(
    listKeepHints(
      gear,
      buildKeepContext(createCatalog({ items: [gear, motor] }), createProgress()),
    ),
  ).toEqual([]);
});
