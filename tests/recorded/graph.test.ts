import type { Catalog } from '@/domain/catalog';
import { buildDependencyGraph } from '@/domain/graph/dependencyGraph';
import { computeGraphLayout } from '@/domain/graph/graphLayout';
import { wrapLabel } from '@/domain/graph/nodeLabel';
import { getLocale } from '@/i18n/locale';
import { formatNodeLabel } from '@/screens/graph/nodeText';
import { LANGUAGES } from '@/types/language';

import { loadCatalog } from '../support/builders';
import { listLayoutViolations } from '../support/graphChecks';
import { createRecordedGameData } from '../support/stubbedGameData';

const MIN_LABEL_WIDTH = 66;

let catalog: Catalog;

beforeAll(async () => {
  catalog = await loadCatalog(createRecordedGameData());
});

it.each([
  ['en', ['craft', 'recycle'], 390, 550, 'regular'],
  ['de', ['craft', 'recycle'], 320, 310, 'compact'],
  ['ru', ['craft'], 430, 620, 'regular'],
  ['ja', ['recycle'], 390, 550, 'regular'],
] as const)(
  'overlaps no node, label or edge for any item in %s with %j at %i×%i',
  (language, edgeKinds, width, height, density) => {
    const options = { edgeKinds, density, hopCount: 2, neededItemIds: new Set<string>() } as const;

    const layouts = catalog.items.map((item) =>
      computeGraphLayout(buildDependencyGraph(item, catalog, options), { width, height }, (node) =>
        formatNodeLabel(node, getLocale(language)),
      ),
    );

    expect(layouts.flatMap(listLayoutViolations)).toEqual([]);
  },
);

it.each(LANGUAGES)('wraps every item name in %s within the narrowest column', (language) => {
  const names = catalog.items.map(({ name }) => getLocale(language).localizeText(name));

  expect(
    names.filter((name) => wrapLabel(name, MIN_LABEL_WIDTH).width > MIN_LABEL_WIDTH + 0.01),
  ).toEqual([]);
});
