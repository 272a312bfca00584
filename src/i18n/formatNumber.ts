import memoize from 'lodash/memoize';

const getNumberFormat = memoize((language?: string) => new Intl.NumberFormat(language));

export function formatNumber(value: number, language?: string): string {
  return getNumberFormat(language).format(value);
}
