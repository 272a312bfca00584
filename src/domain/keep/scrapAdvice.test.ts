import { buildKeepContext } from './keepContext';
import { buildScrapAdvice, rankScrapCandidates } from './scrapAdvice';
import {
  createCatalog,
  createIngredients,
  createItem,
  createProgress,
  createStation,
} from '../../../tests/support/builders';

function createSource(id: string, metalYield: number, fields = {}) {
  return createItem(id, {
    sellValue: 500,
    recycle: createIngredients({ metal: metalYield }),
    ...fields,
  });
}

/** The tracked level needs 5 metal; the untracked level above it needs the toaster. */
function listAdvice(sources, progress = {}, gaps = []) {
  const catalog = createCatalog({
    items: [createItem('metal', { sellValue: 10 }), ...sources],
    stations: [createStation('bench', [{ metal: 5 }, { toaster: 1 }])],
    gaps,
  });
  const goals = [{ kind: 'hideout', refId: 'bench', targetLevel: 1 }];
  const context = buildKeepContext(
    catalog,
    createProgress({ demandScope: 'tracked', goals, ...progress }),
  );
  return rankScrapCandidates(context).map((item) => buildScrapAdvice(item, context));
}

it('ranks the larger yield first', () => {
  expect(
    listAdvice([createSource('can', 1), createSource('pipe', 4)]).map(({ item }) => item.id),
  ).toEqual(['pipe', 'can']);
});

it('ranks gear last', () => {
  const advice = listAdvice([
    createSource('pistol', 5, { category: 'Pistol' }),
    createSource('can', 1),
  ]);

  expect(advice.map(({ item }) => item.id)).toEqual(['can', 'pistol']);
});

it('caps the covered quantity at the shortfall', () => {
  expect(listAdvice([createSource('pipe', 9)])[0].coveredShortfalls).toMatchObject([
    { coveredQuantity: 5, remainingDemand: 5 },
  ]);
});

it('omits an item that an untracked goal needs', () => {
  expect(listAdvice([createSource('toaster', 4)])).toEqual([]);
});

it('gives no advice once the shortfall is covered', () => {
  expect(listAdvice([createSource('pipe', 4)], { inventory: { metal: 5 } })).toEqual([]);
});

it('omits an item with an override', () => {
  const overrides = { pipe: { label: 'sell', updatedAt: '' } };

  expect(listAdvice([createSource('pipe', 4)], { overrides })).toEqual([]);
});

it('omits an item that is labelled Scrap', () => {
  expect(listAdvice([createSource('pipe', 4, { sellValue: 1 })])).toEqual([]);
});

it.each([
  ['that item', ['pipe']],
  ['any item', undefined],
])('omits an item while an invalid record may need %s', (_, affectedItemIds) => {
  const gaps = [{ isIncomplete: true, affectedItemIds }];

  expect(listAdvice([createSource('pipe', 4)], {}, gaps)).toEqual([]);
});
