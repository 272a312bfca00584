import { type DisplayedStat, formatEffects } from '@/i18n/effectText';
import { DATASETS } from '@/services/sync/datasets';
import type { Item } from '@/types/item';

import { useCatalog } from './useCatalog';
import { useDataset } from './useDataset';
import { useLocale } from './useLocale';

/** Returns an item's `effects` as display text in the current language. */
export function useDisplayedEffects(effects: Item['stats']): DisplayedStat[] {
  const locale = useLocale();
  const { items } = useCatalog();
  const statLabels = useDataset(DATASETS.statLabels);
  const maps = useDataset(DATASETS.maps);
  return formatEffects(effects, { statLabels, items, maps }, locale);
}
