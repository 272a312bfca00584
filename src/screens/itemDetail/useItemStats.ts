import { computeBaseStats, omitComputedEffects } from '@/domain/guns/gunStats';
import { useDisplayedEffects } from '@/hooks/useDisplayedEffects';
import { useLocale } from '@/hooks/useLocale';
import type { DisplayedStat } from '@/i18n/effectText';
import { formatStatName, formatStatValue } from '@/i18n/gunText';
import type { Item } from '@/types/item';
import type { Weapon } from '@/types/weapon';

/** Returns the stats of `item` as display text. The figures of its `weapon` record come first. */
export function useItemStats(item: Item, weapon: Weapon | undefined): DisplayedStat[] {
  const locale = useLocale();
  const effects = useDisplayedEffects(weapon ? omitComputedEffects(item.stats) : item.stats);
  if (!weapon) return effects;
  const computedStats = computeBaseStats(weapon, []).map((stat) => ({
    label: formatStatName(stat.statId, locale),
    value: formatStatValue(stat, locale),
  }));
  return [...computedStats, ...effects];
}
