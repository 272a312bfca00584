import { DATASETS } from '@/services/sync/datasets';
import type { Item } from '@/types/item';
import { indexById } from '@/utils/collections';

import { useDataset } from './useDataset';
import { useLocale } from './useLocale';

export type DisplayedStat = { label: string; value: string };

/** Returns an item's `effects` as display text in the current language. */
export function useDisplayedEffects(effects: Item['stats']): DisplayedStat[] {
  const { localizeText, translateTerm, formatNumber } = useLocale();
  const labelsById = indexById(useDataset(DATASETS.statLabels));
  return Object.entries(effects).map(([id, value]) => ({
    label: localizeText(labelsById.get(id)?.name ?? { en: id }),
    value:
      typeof value === 'number'
        ? formatNumber(value)
        : value && translateTerm('terms.statValues', value),
  }));
}
