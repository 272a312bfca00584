import xor from 'lodash/xor';

import { LANGUAGES } from '@/types/language';

import { i18n } from './index';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenResource(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );
}

function getTexts(language: string) {
  return new Map(flattenResource(i18n.getResourceBundle(language, 'translation')));
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join();
}

const englishTexts = getTexts('en');

describe.each(LANGUAGES)('the %s locale', (language) => {
  const texts = getTexts(language);

  it('has the English keys, with its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(xor([...texts.keys()], expectedKeys)).toEqual([]);
  });

  it('has the English placeholders in every text', () => {
    const mismatches = [...texts].filter(
      ([key, text]) =>
        listPlaceholders(text) !==
        listPlaceholders(englishTexts.get(key.replace(PLURAL_SUFFIX, '_other'))),
    );

    expect(mismatches).toEqual([]);
  });

  it('has no blank text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
