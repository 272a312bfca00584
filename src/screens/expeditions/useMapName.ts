import { useLoadedDataset } from '@/hooks/useDataset';
import { useLastKnownName } from '@/hooks/useLastKnownName';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';

/** Returns the name of the map `mapId`; its last known name when it was removed from the game. */
export function useMapName(mapId: string): { name: string; isRemoved: boolean } {
  const { t, localizeText } = useLocale();
  const maps = useLoadedDataset(DATASETS.maps);
  const lastKnownName = useLastKnownName('map', mapId);
  const map = maps?.find(({ id }) => id === mapId);
  if (map) return { name: localizeText(map.name), isRemoved: false };
  return { name: lastKnownName ?? t('common.unknownName'), isRemoved: maps !== undefined };
}
