import groupBy from 'lodash/groupBy';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { Item } from '@/types/item';
import type { Attachment, StatModifier, Weapon, WeaponStats } from '@/types/weapon';

import type { CatalogAttachment, CatalogWeapon } from './gunCatalog';

/** In display order. A higher value is a benefit for each of them. */
const BASE_STATS = [
  { statId: 'damage', effectLabel: 'Damage', precision: 1 },
  { statId: 'magazineSize', effectLabel: 'Magazine Size', precision: 0 },
  { statId: 'fireRate', effectLabel: 'Fire Rate', precision: 1 },
] as const;

const WEIGHT_PRECISION = 2;

export type StatValue = { baseValue: number; value: number; change: number };

export type BaseStat = StatValue & { statId: keyof WeaponStats };

function createStatValue(exactBaseValue: number, exactValue: number, precision: number): StatValue {
  const baseValue = round(exactBaseValue, precision);
  const value = round(exactValue, precision);
  return { baseValue, value, change: round(value - baseValue, precision) };
}

/** Returns the stats that `weapon` has a figure for. Flat modifiers apply first, then the summed percentages. */
export function computeBaseStats(weapon: Weapon, attachments: readonly Attachment[]): BaseStat[] {
  const modifiers = attachments.flatMap((attachment) => attachment.modifiers);

  function sumAmounts(statId: string, unit: StatModifier['unit']): number {
    return sumBy(
      modifiers.filter((modifier) => modifier.statId === statId && modifier.unit === unit),
      'amount',
    );
  }

  return BASE_STATS.flatMap(({ statId, precision }) => {
    const baseValue = weapon.stats[statId];
    if (baseValue === undefined) return [];
    const value =
      (baseValue + sumAmounts(statId, 'flat')) * (1 + sumAmounts(statId, 'percent') / 100);
    return { statId, ...createStatValue(baseValue, value, precision) };
  });
}

/** Sums the modifiers of each stat that has no base value, benefits first. A total of 0 is omitted. */
export function computeRelativeStats(attachments: readonly Attachment[]): StatModifier[] {
  const modifiers = attachments
    .flatMap((attachment) => attachment.modifiers)
    .filter((modifier) => !BASE_STATS.some(({ statId }) => statId === modifier.statId));

  const totals = Object.values(groupBy(modifiers, getModifierKey)).flatMap((statModifiers) => {
    const amount = sumBy(statModifiers, 'amount');
    // The total is a benefit when a modifier with the same sign is one.
    const sameSignModifier = statModifiers.find((modifier) => modifier.amount * amount > 0);
    return sameSignModifier ? { ...sameSignModifier, amount } : [];
  });
  return sortBy(totals, ({ isBenefit }) => !isBenefit);
}

/** Modifiers with the same key can be summed. */
export function getModifierKey({ statId, unit }: StatModifier): string {
  return `${statId}:${unit}`;
}

/** Returns the weight in kilograms, or `undefined` when the source lists none for `weapon`. */
export function computeWeight(
  weapon: CatalogWeapon,
  attachments: readonly CatalogAttachment[],
): StatValue | undefined {
  const { weightKg } = weapon.item;
  if (weightKg === undefined) return undefined;
  const attachmentWeightKg = sumBy(attachments, ({ item }) => item.weightKg ?? 0);
  return createStatValue(weightKg, weightKg + attachmentWeightKg, WEIGHT_PRECISION);
}

/** Removes the effects of a weapon item that `computeBaseStats` replaces; some of them disagree with it. */
export function omitComputedEffects(effects: Item['stats']): Item['stats'] {
  return Object.fromEntries(
    Object.entries(effects).filter(
      ([label]) => !BASE_STATS.some(({ effectLabel }) => effectLabel === label),
    ),
  );
}
