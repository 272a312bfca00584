import { useLoadedDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';

export function useBestiarySummary(): string {
  const { t } = useLocale();
  const enemies = useLoadedDataset(DATASETS.enemies);
  return enemies ? t('bestiary.enemyCount', { count: enemies.length }) : t('bestiary.tabs.enemies');
}
