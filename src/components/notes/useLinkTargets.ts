import { useMemo } from 'react';

import { useCatalog } from '@/hooks/useCatalog';
import { useDataset } from '@/hooks/useDataset';
import { DATASETS } from '@/services/sync/datasets';
import type { Enemy } from '@/types/enemy';
import type { Item } from '@/types/item';
import type { GameMap } from '@/types/map';
import { indexById } from '@/utils/collections';

export type LinkTargets = {
  map: ReadonlyMap<string, GameMap>;
  item: ReadonlyMap<string, Item>;
  enemy: ReadonlyMap<string, Enemy>;
};

/** Returns the game records that a note can link to, by link type and id; none until they are loaded. */
export function useLinkTargets(): LinkTargets {
  const maps = useDataset(DATASETS.maps);
  const enemies = useDataset(DATASETS.enemies);
  const { itemsById } = useCatalog();
  return useMemo(
    () => ({ map: indexById(maps), item: itemsById, enemy: indexById(enemies) }),
    [maps, itemsById, enemies],
  );
}
