import { useMemo } from 'react';

import type { FarmingIndex } from '@/domain/farming/farmingIndex';
import { useDataset } from '@/hooks/useDataset';
import { useItemSourceIndex } from '@/hooks/useItemSourceIndex';
import { useSourcePoints } from '@/hooks/useSourcePoints';
import { DATASETS, KEEP_RULE_DATASETS } from '@/services/sync/datasets';

/** The launch datasets that the farming rules read. */
export const FARMING_DATASETS = [
  ...KEEP_RULE_DATASETS,
  DATASETS.enemies,
  DATASETS.traders,
  DATASETS.rotatingTraders,
  DATASETS.maps,
];

export function useFarmingIndex(): FarmingIndex {
  const sourceIndex = useItemSourceIndex();
  const maps = useDataset(DATASETS.maps);
  const sourcePointsByMapId = useSourcePoints();
  return useMemo(
    () => ({ ...sourceIndex, maps, sourcePointsByMapId }),
    [sourceIndex, maps, sourcePointsByMapId],
  );
}
