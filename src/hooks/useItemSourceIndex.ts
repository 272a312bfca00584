import { memoizeOne } from 'memoize-one';

import { buildItemSourceIndex, type ItemSourceIndex } from '@/domain/farming/farmingIndex';
import { DATASETS } from '@/services/sync/datasets';

import { useCatalog } from './useCatalog';
import { useDataset } from './useDataset';

const getItemSourceIndex = memoizeOne(buildItemSourceIndex);

export function useItemSourceIndex(): ItemSourceIndex {
  return getItemSourceIndex(useCatalog(), useDataset(DATASETS.enemies));
}
