import startCase from 'lodash/startCase';

import type { BaseStat } from '@/domain/guns/gunStats';
import type { StatModifier } from '@/types/weapon';

import type { Locale } from './locale';

export function formatStatName(statId: string, { translateTerm }: Locale): string {
  return translateTerm('guns.stats', startCase(statId));
}

export function formatSlotName(slotId: string, { translateTerm }: Locale): string {
  return translateTerm('guns.slots', startCase(slotId));
}

export function formatStatValue({ statId, value }: BaseStat, { t, formatNumber }: Locale): string {
  return statId === 'fireRate' ? t('guns.fireRate', { value }) : formatNumber(value);
}

/** Hermes on iOS has no `signDisplay` option. */
export function formatSignedNumber(value: number, { formatNumber }: Locale): string {
  return `${value < 0 ? '−' : '+'}${formatNumber(Math.abs(value))}`;
}

export function formatModifierAmount({ amount, unit }: StatModifier, locale: Locale): string {
  const signedAmount = formatSignedNumber(amount, locale);
  return unit === 'percent'
    ? locale.t('terms.units.percent', { amount: signedAmount })
    : signedAmount;
}

/** States for a screen reader what the colour of `change` shows. */
export function describeChange(change: string, isBenefit: boolean, { t }: Locale): string {
  return isBenefit ? t('guns.benefit', { change }) : t('guns.drawback', { change });
}

export function describeModifier(modifier: StatModifier, locale: Locale): string {
  return locale.t('guns.labelledValue', {
    label: formatStatName(modifier.statId, locale),
    value: describeChange(formatModifierAmount(modifier, locale), modifier.isBenefit, locale),
  });
}
