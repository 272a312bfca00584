import { createContext, useContext, useMemo } from 'react';

import { MINUTE_MS } from '@/constants/time';
import { buildCatalog, type Catalog, findLastProjectChangeMs } from '@/domain/catalog';
import { buildItemIndex } from '@/domain/items/itemIndex';
import { DATASETS } from '@/services/sync/datasets';

import { useDataset, useLoadedDataset } from './useDataset';
import { useNow } from './useNow';

export const CatalogContext = createContext<Catalog | null>(null);

/** Builds the value of `CatalogContext` from the loaded datasets. */
export function useCatalogValue(): Catalog {
  const items = useDataset(DATASETS.items);
  const quests = useLoadedDataset(DATASETS.quests);
  const stations = useLoadedDataset(DATASETS.stations);
  const projects = useLoadedDataset(DATASETS.projects);
  const fixedTraders = useDataset(DATASETS.traders);
  const rotatingTraders = useDataset(DATASETS.rotatingTraders);
  const projectTimeMs = findLastProjectChangeMs(projects ?? [], useNow(MINUTE_MS));

  const itemIndex = useMemo(() => buildItemIndex(items), [items]);
  return useMemo(() => {
    const traders = [...fixedTraders, ...rotatingTraders];
    return buildCatalog(itemIndex, { quests, stations, projects, traders }, projectTimeMs);
  }, [itemIndex, quests, stations, projects, fixedTraders, rotatingTraders, projectTimeMs]);
}

export function useCatalog(): Catalog {
  const catalog = useContext(CatalogContext);
  if (!catalog) throw new Error('useCatalog was called outside CatalogContext');
  return catalog;
}
