import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { measureText } from '@/utils/measureText';

const VOWELS = 'aeiouyàáâãäąèéêęíîóôõöúûüаеёиоуыэюя';
/** The consonant clusters that can start a syllable, or one consonant. */
const ONSET = `sch[lmnrw]?|s[pt]r?|[bfgp][lr]|[cdt]r|(?<!c)k[rw]|pf|qu|[cdrs]z|c[hk]|[бвгкпс][лр]|[дт]р|ск|ств?|[^${VOWELS}йъь']`;
/** Matches a syllable that another one follows. The group captures its closing consonants. */
const SYLLABLE = new RegExp(`[${VOWELS}]([^${VOWELS}]*?)(?=(?:${ONSET})[${VOWELS}])`, 'gi');
/** First parts of compounds, whose boundary the spelling does not show, as in `Halb-automatisch`. */
const COMPOUND_PREFIX =
  /^(halb|voll|semi|foto|photo|thermo|kamera|labor|spektrum|пневмо|радио|свето|термо|фото)/i;
/** The usual endings of the first part of a German compound. */
const COMPOUND_LINK = /(en|er|ungs|ions|keits)$/;
const MIN_PART_LENGTH = 4;

const CJK = /[\u3000-\uFFEF]/;
const CJK_NON_STARTER = /^[ー・ァィゥェォッャュョンっゃゅょ、。）」”\w]/;
const CJK_NON_TERMINATOR = /[（「“]$/;
const KATAKANA = /[\u30A0-\u30FF]/;
/** Last parts of katakana compounds, whose boundary the script does not show. */
const KATAKANA_SUFFIX = /^(キット|パーツ|ユニット)/;

/** `penalty` is 0 at a probable boundary between the parts of a compound, and higher elsewhere. */
type WordBreak = { head: string; tail: string; penalty: number };

function createHyphenBreak(word: string, index: number, penalty: number): WordBreak {
  return { head: `${word.slice(0, index)}-`, tail: word.slice(index), penalty };
}

function listHyphenBreaks(word: string): WordBreak[] {
  const prefix = COMPOUND_PREFIX.exec(word)?.[0];
  if (prefix) return [createHyphenBreak(word, prefix.length, 0)];

  return Array.from(word.matchAll(SYLLABLE)).flatMap((match) => {
    const [syllable, closingConsonants] = match;
    const index = match.index + syllable.length;
    if (Math.min(index, word.length - index) < MIN_PART_LENGTH) return [];
    if (COMPOUND_LINK.test(word.slice(0, index))) return createHyphenBreak(word, index, 0);
    return createHyphenBreak(word, index, closingConsonants ? 1 : 2);
  });
}

function isCjkCompoundBoundary(word: string, index: number): boolean {
  const isScriptChange =
    KATAKANA.test(word.charAt(index - 1)) !== KATAKANA.test(word.charAt(index));
  return isScriptChange || KATAKANA_SUFFIX.test(word.slice(index));
}

function listCjkBreaks(word: string): WordBreak[] {
  return range(1, word.length)
    .map((index) => ({
      head: word.slice(0, index),
      tail: word.slice(index),
      penalty: isCjkCompoundBoundary(word, index) ? 0 : 1,
    }))
    .filter(({ head, tail }) => !CJK_NON_TERMINATOR.test(head) && !CJK_NON_STARTER.test(tail));
}

/**
 * Splits `word` into parts of similar width, each at most `maxWidth` em. An alphabetic word is
 * hyphenated by spelling rules, because React Native has no hyphenation on iOS.
 */
export function splitWord(word: string, maxWidth: number): string[] {
  const width = measureText(word);
  if (width <= maxWidth) return [word];

  const partWidth = width / Math.ceil(width / maxWidth);
  const wordBreaks = CJK.test(word) ? listCjkBreaks(word) : listHyphenBreaks(word);
  const [bestBreak] = sortBy(
    wordBreaks.filter(({ head }) => measureText(head) <= maxWidth),
    ({ tail }) => Math.ceil(measureText(tail) / maxWidth),
    ({ penalty }) => penalty,
    ({ head }) => Math.abs(measureText(head) - partWidth),
  );
  return bestBreak ? [bestBreak.head, ...splitWord(bestBreak.tail, maxWidth)] : [word];
}
