import { createContext, useContext, useMemo } from 'react';

import { MINUTE_MS } from '@/constants/time';
import { buildCatalog, type Catalog, findLastProjectChangeMs } from '@/domain/catalog';
import { buildItemIndex } from '@/domain/items/itemIndex';
import { DATASETS } from '@/services/sync/datasets';

import { useDataset, useDatasetSnapshot } from './useDataset';
import { useNow } from './useNow';

export const CatalogContext = createContext<Catalog | null>(null);

/** Builds the value of `CatalogContext` from the loaded datasets. */
export function useCatalogValue(): Catalog {
  const items = useDataset(DATASETS.items);
  const itemSnapshot = useDatasetSnapshot(DATASETS.items);
  const quests = useDatasetSnapshot(DATASETS.quests);
  const stations = useDatasetSnapshot(DATASETS.stations);
  const projects = useDatasetSnapshot(DATASETS.projects);
  const fixedTraders = useDataset(DATASETS.traders);
  const rotatingTraders = useDataset(DATASETS.rotatingTraders);
  const projectTimeMs = findLastProjectChangeMs(projects?.records ?? [], useNow(MINUTE_MS));

  const itemIndex = useMemo(() => buildItemIndex(items), [items]);
  return useMemo(() => {
    const datasets = {
      quests: quests?.records,
      stations: stations?.records,
      projects: projects?.records,
      traders: [...fixedTraders, ...rotatingTraders],
      gaps: [itemSnapshot, quests, stations, projects].filter((snapshot) => snapshot !== undefined),
    };
    return buildCatalog(itemIndex, datasets, projectTimeMs);
  }, [
    itemIndex,
    itemSnapshot,
    quests,
    stations,
    projects,
    fixedTraders,
    rotatingTraders,
    projectTimeMs,
  ]);
}

export function useCatalog(): Catalog {
  const catalog = useContext(CatalogContext);
  if (!catalog) throw new Error('useCatalog was called outside CatalogContext');
  return catalog;
}
