import { useLoadedDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';

export function useMapsSummary(): string {
  const { t } = useLocale();
  const maps = useLoadedDataset(DATASETS.maps);
  return maps ? t('maps.summary', { count: maps.length }) : '';
}
