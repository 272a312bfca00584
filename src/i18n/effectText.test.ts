import type { Language } from '@/types/language';

import { formatEffects } from './effectText';
import { getLocale } from './locale';
import { createItem } from '../../tests/support/builders';

const DATASETS = {
  statLabels: [
    {
      id: 'Glow',
      name: { en: 'Glow', de: 'Leuchten' },
      description: { en: 'Lights the way.', de: 'Erhellt den Weg.' },
    },
  ],
  items: [createItem('darts', { name: { en: 'Darts', de: 'Pfeile' }, category: 'Ammunition' })],
  maps: [{ id: 'harbor', name: { en: 'Harbor', de: 'Hafen' } }],
};

function formatValue(value: string | number, language: Language) {
  return formatEffects({ Glow: value }, DATASETS, getLocale(language))[0].value;
}

it.each<[string | number, Language, string]>([
  [2.5, 'de', '2,5'],
  ['+5', 'de', '+5'],
  ['100/100', 'de', '100/100'],
  ['1.75x', 'de', '1,75×'],
  ['40 x8', 'de', '40 ×8'],
  ['-12.5%', 'de', '−12,5\u00A0%'],
  ['20-50 m', 'ru', '20–50\u00A0м'],
  ['32 kg', 'ru', '32\u00A0кг'],
  ['0.4/s', 'ru', '0,4/с'],
  ['7.5s', 'ja', '7.5秒'],
  ['10 sec', 'ja', '10秒'],
])('formats the measurement %j in %s as %j', (value, language, expectedText) => {
  expect(formatValue(value, language)).toBe(expectedText);
});

it.each([
  ['a term', 'Semi-Automatic', 'Halbautomatisch'],
  ['an ammunition name', 'Darts', 'Pfeile'],
  ['a map name', 'Harbor', 'Hafen'],
  ['a perk description', 'Lights the way.', 'Erhellt den Weg.'],
])('translates %s', (_, value, expectedText) => {
  expect(formatValue(value, 'de')).toBe(expectedText);
});

it.each(['', '2.5 lux', '7-Round Burst', '1 constructor'])(
  'returns the unknown value %j unchanged',
  (value) => {
    expect(formatValue(value, 'de')).toBe(value);
  },
);

it.each([
  ['Glow', 'Leuchten'],
  ['Unlisted', 'Unlisted'],
])('formats the label %j in German as %j', (labelId, expectedLabel) => {
  expect(formatEffects({ [labelId]: 1 }, DATASETS, getLocale('de'))[0].label).toBe(expectedLabel);
});
