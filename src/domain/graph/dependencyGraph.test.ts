import * as fc from 'fast-check';
import times from 'lodash/times';

import { buildDependencyGraph } from './dependencyGraph';
import { computeGraphLayout } from './graphLayout';
import { createIngredients, createItem, createRecipe } from '../../../tests/support/builders';
import { listLayoutViolations } from '../../../tests/support/graphChecks';
import { buildItemIndex } from '../items/itemIndex';

/** Builds the graph around the first of `items`. */
function buildGraph(items, options = {}) {
  return buildDependencyGraph(items[0], buildItemIndex(items), {
    edgeKinds: ['craft', 'recycle'],
    hopCount: 2,
    density: 'regular',
    neededItemIds: new Set(),
    ...options,
  });
}

function getColumns({ nodes }) {
  return Object.fromEntries(nodes.map(({ id, column }) => [id, column]));
}

function createProduct(id: string, ingredientId: string, fields = {}) {
  return createItem(id, { recipe: createRecipe({ [ingredientId]: 1 }), ...fields });
}

const chain = [
  createProduct('d', 'c'),
  createItem('a'),
  createProduct('b', 'a'),
  createProduct('c', 'b'),
  createProduct('e', 'd'),
  createProduct('f', 'e'),
  createProduct('g', 'f'),
];
const cycle = [
  createItem('fabric'),
  createProduct('bandage', 'fabric', { recycle: createIngredients({ fabric: 2 }) }),
];
const hub = [
  createItem('metal'),
  ...times(95, (index) => createProduct(`product_${index}`, 'metal')),
];

it('puts inputs left and outputs right, up to two hops', () => {
  expect(getColumns(buildGraph(chain))).toEqual({ b: -2, c: -1, d: 0, e: 1, f: 2 });
});

it('stops at one hop when hopCount is 1', () => {
  expect(getColumns(buildGraph(chain, { hopCount: 1 }))).toEqual({ c: -1, d: 0, e: 1 });
});

it('draws a cycle once, as its craft edge', () => {
  expect(buildGraph(cycle).edges).toEqual([{ fromId: 'fabric', toId: 'bandage', kind: 'craft' }]);
});

it('draws the recycle edge of a cycle when craft edges are off', () => {
  expect(buildGraph(cycle, { edgeKinds: ['recycle'] }).edges).toEqual([
    { fromId: 'bandage', toId: 'fabric', kind: 'recycle' },
  ]);
});

it('puts the neighbours beyond the column capacity in an overflow node', () => {
  expect(buildGraph(hub).nodes.map((node) => node.neighbors?.length ?? 1)).toEqual([
    1, 1, 1, 1, 1, 91,
  ]);
});

it('ranks a needed item first', () => {
  expect(buildGraph(hub, { neededItemIds: new Set(['product_70']) }).nodes[1].id).toBe(
    'product_70',
  );
});

describe('for any links between items', () => {
  const ITEM_COUNT = 30;
  const quantitiesArbitrary = fc.dictionary(
    fc.nat(ITEM_COUNT - 1).map((index) => `item_${index}`),
    fc.integer({ min: 1, max: 9 }),
    { maxKeys: 5 },
  );
  const graphArbitrary = fc
    .array(fc.tuple(quantitiesArbitrary, quantitiesArbitrary), {
      minLength: ITEM_COUNT,
      maxLength: ITEM_COUNT,
    })
    .map((links) =>
      buildGraph(
        links.map(([recipe, recycle], index) =>
          createItem(`item_${index}`, {
            recipe: createRecipe(recipe),
            recycle: createIngredients(recycle),
          }),
        ),
      ),
    );

  function assertForAllGraphs(assertGraph) {
    fc.assert(fc.property(graphArbitrary, assertGraph), { seed: 1 });
  }

  it('draws each item once', () => {
    assertForAllGraphs(({ nodes }) =>
      expect(new Set(nodes.map(({ id }) => id)).size).toBe(nodes.length),
    );
  });

  it('draws each pair once', () => {
    assertForAllGraphs(({ edges }) =>
      expect(new Set(edges.map(({ fromId, toId }) => [fromId, toId].sort().join())).size).toBe(
        edges.length,
      ),
    );
  });

  it('lays out nodes, labels and edges without overlap', () => {
    assertForAllGraphs((graph) =>
      expect(
        listLayoutViolations(
          computeGraphLayout(
            graph,
            { width: 320, height: 300 },
            ({ id }) => `Mechanical Components ${id}`,
          ),
        ),
      ).toEqual([]),
    );
  });
});
