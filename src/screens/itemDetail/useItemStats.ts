import { useDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';
import type { Item } from '@/types/item';
import { indexById } from '@/utils/collections';

type DisplayedStat = { label: string; value: string };

/** Returns the stats of `item` as display text in the current language. */
export function useItemStats(item: Item): DisplayedStat[] {
  const { localizeText, translateTerm, formatNumber } = useLocale();
  const labelsById = indexById(useDataset(DATASETS.statLabels));
  return Object.entries(item.stats).map(([id, value]) => ({
    label: localizeText(labelsById.get(id)?.name ?? { en: id }),
    value:
      typeof value === 'number'
        ? formatNumber(value)
        : value && translateTerm('terms.statValues', value),
  }));
}
