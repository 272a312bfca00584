import { useDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';
import type { Quest } from '@/types/quest';

/** Returns the name of the quest's only map, or else the number of its maps. */
export function useQuestMapsLabel({ mapIds }: Quest): string {
  const { t, localizeText } = useLocale();
  const maps = useDataset(DATASETS.maps);

  if (mapIds.length === 0) return t('quests.anyMap');
  const onlyMap = mapIds.length === 1 ? maps.find(({ id }) => id === mapIds[0]) : undefined;
  return onlyMap ? localizeText(onlyMap.name) : t('quests.mapCount', { count: mapIds.length });
}
