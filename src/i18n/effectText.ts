import type { Item, StatLabel } from '@/types/item';
import type { NamedRecord } from '@/types/record';

import type { Locale } from './locale';

export type DisplayedStat = { label: string; value: string };

/** The datasets that hold the game's own translations of effect labels and values. */
type EffectDatasets = {
  statLabels: readonly StatLabel[];
  items: readonly Item[];
  maps: readonly NamedRecord[];
};

/** Captures the amount and the unit symbol of `+5`, `12.5%`, `20-50 m`, `100/100`, `2/s` or `40 x8`. */
const MEASUREMENT_PATTERN = /^([+-]?[\d.]+(?:[-/][\d.]+| ?x\d*)?) ?(\D*)$/;

const UNIT_NAMES_BY_SYMBOL = new Map(
  Object.entries({
    '%': 'percent',
    '/s': 'perSecond',
    Health: 'health',
    kg: 'kilograms',
    m: 'meters',
    s: 'seconds',
    sec: 'seconds',
  } as const),
);

/** Returns `undefined` unless `text` is an amount with a known unit or with none. */
function formatMeasurement(text: string, { t, formatNumber }: Locale): string | undefined {
  const [, amountText, symbol] = MEASUREMENT_PATTERN.exec(text) ?? [];
  if (amountText === undefined) return undefined;
  const amount = amountText
    .replace(/\d+(\.\d+)?/g, (digits) => formatNumber(Number(digits)))
    .replace(/^-/, '−')
    .replace('-', '–')
    .replace('x', '×');
  if (!symbol) return amount;
  const unitName = UNIT_NAMES_BY_SYMBOL.get(symbol);
  return unitName && t(`terms.units.${unitName}`, { amount });
}

/** Returns an item's `effects` as display text. A value that nothing translates stays in English. */
export function formatEffects(
  effects: Item['stats'],
  { statLabels, items, maps }: EffectDatasets,
  locale: Locale,
): DisplayedStat[] {
  const ammoItems = items.filter(({ category }) => category === 'Ammunition');
  const gameTexts = [
    ...statLabels.flatMap(({ description }) => description ?? []),
    ...[...ammoItems, ...maps].map(({ name }) => name),
  ];

  function formatValue(value: string | number): string {
    if (typeof value === 'number') return locale.formatNumber(value);
    const gameText = gameTexts.find(({ en }) => en === value);
    if (gameText) return locale.localizeText(gameText);
    return formatMeasurement(value, locale) ?? locale.translateTerm('terms.statValues', value);
  }

  return Object.entries(effects).map(([labelId, value]) => ({
    label: locale.localizeText(
      statLabels.find(({ id }) => id === labelId)?.name ?? { en: labelId },
    ),
    value: formatValue(value),
  }));
}
