import UFuzzy from '@leeoniya/ufuzzy';

import { normalizeText } from './normalizeText';

const MIN_TYPO_TERM_LENGTH = 4;

/** Players type weapon tiers as digits; names spell them in Roman numerals. */
const ROMAN_NUMERALS = new Map([
  ['1', 'i'],
  ['2', 'ii'],
  ['3', 'iii'],
  ['4', 'iv'],
  ['5', 'v'],
]);

/** Matches one normalized term, in any script, with one wrong, missing, extra or swapped character. */
const typoMatcher = new UFuzzy({
  intraMode: 1,
  interSplit: ' ',
  intraSplit: null,
  intraChars: '.',
  intraRules: () => ({
    intraSlice: [0, Infinity],
    intraIns: 1,
    intraSub: 1,
    intraTrn: 1,
    intraDel: 1,
  }),
});

export type SearchIndex<T> = {
  records: readonly T[];
  /** For each record, its normalized names, each padded as `| name |` so that boundaries are searchable. */
  haystack: string[];
};

/** Indexes `records` under every text that `getNames` returns for them. */
export function buildSearchIndex<T>(
  records: readonly T[],
  getNames: (record: T) => string[],
): SearchIndex<T> {
  const haystack = records.map(
    (record) => `| ${[...new Set(getNames(record))].map(normalizeText).join(' | ')} |`,
  );
  return { records, haystack };
}

function findSubstringMatches(
  haystack: string[],
  candidates: number[],
  substring: string,
): number[] {
  return candidates.filter((index) => haystack[index]?.includes(substring));
}

/** Returns the `candidates` that contain `term`; only if none does, those that contain a variant of it. */
function findTermMatches(haystack: string[], candidates: number[], term: string): number[] {
  const matches = findSubstringMatches(haystack, candidates, term);
  if (matches.length > 0) return matches;
  const romanNumeral = ROMAN_NUMERALS.get(term);
  if (romanNumeral) return findSubstringMatches(haystack, candidates, ` ${romanNumeral} `);
  return findTypoMatches(haystack, candidates, term);
}

function findTypoMatches(haystack: string[], candidates: number[], term: string): number[] {
  if (term.length < MIN_TYPO_TERM_LENGTH) return findSubstringMatches(haystack, candidates, term);
  return typoMatcher.filter(haystack, term, candidates) ?? [];
}

/** Returns 0 for the whole name, 1 for a prefix of it, 2 for whole words, 3 for word prefixes, else 4. */
function rankMatch(text: string, phrase: string, terms: string[]): number {
  if (text.includes(`| ${phrase}`)) return text.includes(`| ${phrase} |`) ? 0 : 1;
  if (!terms.every((term) => text.includes(` ${term}`))) return 4;
  return terms.every((term) => text.includes(` ${term} `)) ? 2 : 3;
}

/**
 * Returns the records that match every word of `query`, in any order: by rank, then shortest first.
 * A blank `query` returns all records in their original order.
 */
export function searchRecords<T>(
  { records, haystack }: SearchIndex<T>,
  query: string,
): readonly T[] {
  const phrase = normalizeText(query);
  if (phrase === '') return records;
  const terms = phrase.split(' ');
  const allIndexes = haystack.map((_, index) => index);

  let matches = terms.reduce(
    (candidates, term) => findTermMatches(haystack, candidates, term),
    allIndexes,
  );
  if (matches.length === 0 && terms.length > 1) {
    // A mistyped word can be a substring of an unrelated name, which excludes the intended record.
    matches = terms.reduce(
      (candidates, term) => findTypoMatches(haystack, candidates, term),
      allIndexes,
    );
  }

  return matches
    .map((index) => {
      const text = haystack[index]!;
      return { record: records[index]!, rank: rankMatch(text, phrase, terms), length: text.length };
    })
    .sort((left, right) => left.rank - right.rank || left.length - right.length)
    .map(({ record }) => record);
}
