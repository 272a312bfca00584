import { splitWord } from './splitWord';

const MAX_WIDTH_EM = 6.7;

it.each([
  ['Bandage', ['Bandage']],
  ['Adrenalinspritze', ['Adrenalin-', 'spritze']],
  ['Professorentisch', ['Professoren-', 'tisch']],
  ['Halbautomatisch', ['Halb-', 'automatisch']],
  ['Дифференциальный', ['Дифферен-', 'циальный']],
  ['Zanieczyszczony', ['Zanieczysz-', 'czony']],
  ['高性能電気パーツ', ['高性能電気', 'パーツ']],
  ['レシーバーキット', ['レシーバー', 'キット']],
  ['增强型“远日点”', ['增强型', '“远日点”']],
])('splits %s into %j', (word, expectedParts) => {
  expect(splitWord(word, MAX_WIDTH_EM)).toEqual(expectedParts);
});

it('returns a word without syllables whole', () => {
  expect(splitWord('0123456789012345', MAX_WIDTH_EM)).toEqual(['0123456789012345']);
});
