import { matchLanguage } from './languages';

it.each([
  [['pt-PT'], 'pt-BR'],
  [['zh-Hans-SG'], 'zh-CN'],
  [['de-AT'], 'de'],
  [['sv-SE'], 'en'],
  [['sv-SE', 'fr-FR'], 'fr'],
])('maps the device languages %j to %s', (languageTags, expected) => {
  expect(matchLanguage(languageTags)).toBe(expected);
});
