import camelCase from 'lodash/camelCase';

import { BOSS_STRATEGIES } from '@/content/bossStrategies';
import { en } from '@/i18n/locales/en';

import { ENEMY_FACTS_BY_ID } from './enemyFacts';

it('has exactly one translation for each weak point', () => {
  const terms = [...ENEMY_FACTS_BY_ID.values()].flatMap(({ weakPoints }) => weakPoints);

  expect(new Set(terms.map(camelCase))).toEqual(new Set(Object.keys(en.bestiary.weakPointNames)));
});

it('has exactly one translation for each phase and tip', () => {
  const terms = [...BOSS_STRATEGIES.values()].flatMap(({ phases, tips }) => [...phases, ...tips]);

  expect(new Set(terms.map(camelCase))).toEqual(new Set(Object.keys(en.bestiary.advice)));
});
