import { memoizeOne } from 'memoize-one';

import { buildGunCatalog, type GunCatalog } from '@/domain/guns/gunCatalog';
import { useCatalog } from '@/hooks/useCatalog';
import { useDataset } from '@/hooks/useDataset';
import { DATASETS } from '@/services/sync/datasets';

const getGunCatalog = memoizeOne(buildGunCatalog);

export function useGunCatalog(): GunCatalog {
  const weapons = useDataset(DATASETS.weapons);
  const attachments = useDataset(DATASETS.attachments);
  return getGunCatalog(weapons, attachments, useCatalog().itemsById);
}
