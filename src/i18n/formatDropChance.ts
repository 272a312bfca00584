import round from 'lodash/round';

import type { Locale } from './locale';

/** Returns `undefined` when the source publishes no `chance`. */
export function formatDropChance(chance: number | undefined, { t }: Locale): string | undefined {
  return chance === undefined
    ? undefined
    : t('bestiary.chance', { percent: round(chance * 100, 1) });
}
