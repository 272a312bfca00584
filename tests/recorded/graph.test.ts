import { buildDependencyGraph } from '@/domain/graph/dependencyGraph';
import { computeGraphLayout } from '@/domain/graph/graphLayout';

import { loadCatalog } from '../support/builders';
import { listLayoutViolations } from '../support/graphChecks';
import { createRecordedGameData } from '../support/stubbedGameData';

it.each([
  { edgeKinds: ['craft', 'recycle'], density: 'regular', width: 390, height: 550 },
  { edgeKinds: ['craft', 'recycle'], density: 'compact', width: 320, height: 310 },
  { edgeKinds: ['craft'], density: 'regular', width: 430, height: 620 },
  { edgeKinds: ['recycle'], density: 'regular', width: 390, height: 550 },
])(
  'overlaps no nodes or labels for any item with $edgeKinds at width $width',
  async ({ edgeKinds, density, ...viewport }) => {
    const catalog = await loadCatalog(createRecordedGameData());

    const violations = catalog.items.flatMap((item) => {
      const graph = buildDependencyGraph(item, catalog, {
        edgeKinds,
        density,
        hopCount: 2,
        neededItemIds: new Set(),
      });
      return listLayoutViolations(computeGraphLayout(graph, viewport));
    });

    expect(violations).toEqual([]);
  },
);
