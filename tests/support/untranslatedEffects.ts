import uniq from 'lodash/uniq';

import { formatEffects } from '@/i18n/effectText';
import { getLocale } from '@/i18n/locale';
import type { GameDataSource } from '@/services/gameData/gameDataSource';

/** Japanese text has lower-case Latin letters only in the unit symbols `m` and `kg`. */
export function isUntranslated(japaneseText: string) {
  return /[a-z]/.test(japaneseText.replace(/\s(m|kg)$/, ''));
}

/** Returns the effect labels and values of `gameData` that stay English in Japanese. */
export async function listUntranslatedEffects(gameData: GameDataSource) {
  const datasets = {
    statLabels: (await gameData.fetchStatLabels()).records,
    items: (await gameData.fetchItems()).records,
    maps: (await gameData.fetchMaps()).records,
  };
  const texts = datasets.items
    .flatMap(({ stats }) => formatEffects(stats, datasets, getLocale('ja')))
    .flatMap(({ label, value }) => [label, value]);
  return uniq(texts).filter(isUntranslated);
}
