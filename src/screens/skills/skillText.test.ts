import { getLocale } from '@/i18n/locale';
import { en } from '@/i18n/locales/en';

import { formatEffect, formatRankValue, formatRefusal } from './skillText';
import { SAMPLE_SKILL_TREES } from '../../../dev/sample/skillTrees';
import { GAME_TREE, getGameNode } from '../../../tests/support/skillTree';

const locale = getLocale('en');

it('has exactly one effect text for each skill of the game', () => {
  expect(GAME_TREE.nodes.map((node) => formatEffect(locale, node)).sort()).toEqual(
    Object.values(en.skills.effects).sort(),
  );
});

it('localizes an effect text that the tree supplies', () => {
  const porter = SAMPLE_SKILL_TREES[0].nodes.find(({ id }) => id === 'porter');

  expect(formatEffect(getLocale('de'), porter)).toBe('Dein Rucksack fasst mehr Gewicht.');
});

it.each([
  ['multiplier', 0.934, '−6.6%'],
  ['multiplier', 1.175, '+17.5%'],
  ['probability', 0.33, '33%'],
  ['addend', 2.5, '+2.5'],
  ['absolute', 18, '18'],
] as const)('formats the %s %d as %s', (kind, value, expectedText) => {
  expect(formatRankValue(locale, kind, value)).toBe(expectedText);
});

it.each([
  [
    'Unlock Swift Start, Off The Wall or Slip and Slide first',
    {
      kind: 'prerequisite',
      prerequisiteNodes: ['Swift Start', 'Off The Wall', 'Slip and Slide'].map(getGameNode),
    },
  ],
  [
    'You already chose Weapon Bash and Bull Rush',
    { kind: 'choice', pickedNodes: ['Weapon Bash', 'Bull Rush'].map(getGameNode) },
  ],
  ['Spend 1 more point in Mobility', { kind: 'gate', branchId: 'mobility', missingPoints: 1 }],
  ['You’ve reached the cap of 76 points', { kind: 'cap', pointCap: 76 }],
] as const)('formats the refusal "%s"', (expectedText, refusal) => {
  expect(formatRefusal(locale, GAME_TREE, refusal)).toBe(expectedText);
});
