import deburr from 'lodash/deburr';

const ASCII_WORDS = /^[A-Za-z]+(?: [A-Za-z]+)*$/;
const APOSTROPHES = /['’`]/g;
/** ASCII, general and CJK punctuation, and white space. */
const SEPARATORS = /[\s!-/:-@[-`{-~¡«·»¿\u2010-\u205E\u3001-\u3003\u3008-\u3011\u30FB]+/g;
const DIGIT_AFTER_LETTER = /([a-z])(\d)/g;
const KATAKANA = /[\u30A1-\u30F6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

/**
 * Folds case, accents, character width and kana, and reduces punctuation to single spaces.
 * Hangul is decomposed into jamo, so a partly typed syllable is a prefix of the complete one.
 */
export function normalizeText(text: string): string {
  // Most English names need only this step.
  if (ASCII_WORDS.test(text)) return text.toLowerCase();
  return deburr(text.normalize('NFKD').toLowerCase())
    .replace(KATAKANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(APOSTROPHES, '')
    .replace(DIGIT_AFTER_LETTER, '$1 $2')
    .replace(SEPARATORS, ' ')
    .trim();
}
