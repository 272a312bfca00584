import { getLocale } from './locale';

it.each([
  ['en', '12,400'],
  ['de', '12.400'],
  ['ru', '12\u00A0400'],
])('formats a number in %s', (language, expected) => {
  expect(getLocale(language).formatNumber(12400)).toBe(expected);
});

it.each([
  [1, '1 moneta'],
  [22, '22 monety'],
  [25, '25 monet'],
])('selects the Polish plural form for %i', (count, expected) => {
  expect(getLocale('pl').t('common.coins', { count })).toBe(expected);
});

it('formats a date in the language', () => {
  expect(getLocale('ja').formatDate('2026-11-03T12:00:00Z')).toBe('11月3日');
});

it('sorts by the alphabet of the language', () => {
  expect(['Zange', 'Öl', 'Pumpe'].sort(getLocale('de').compareText)).toEqual([
    'Öl',
    'Pumpe',
    'Zange',
  ]);
});

it('falls back to English for empty game text', () => {
  expect(getLocale('de').localizeText({ en: 'Gear', de: '' })).toBe('Gear');
});

it.each(['New Category', '100/100', 'constructor', '$t(common.back)'])(
  'returns the unknown term %j unchanged',
  (term) => {
    expect(getLocale('de').translateTerm('terms.categories', term)).toBe(term);
  },
);

it('inserts a name that looks like a placeholder as text', () => {
  const name = '{{name}} $t(common.back) $&';

  expect(getLocale('en').t('common.deleteNamed', { name })).toBe(`Delete ${name}`);
});

it('formats an interpolated number in the language', () => {
  expect(getLocale('de').t('common.coins', { count: 12400 })).toBe('12.400 Münzen');
});

it('reuses one number format for all interpolated values', () => {
  const { t } = getLocale('fr');
  t('common.coins', { count: 1 });
  const createNumberFormat = jest.spyOn(Intl, 'NumberFormat');

  t('common.coins', { count: 2 });

  expect(createNumberFormat).not.toHaveBeenCalled();
  createNumberFormat.mockRestore();
});
