import UFuzzy from '@leeoniya/ufuzzy';

import { bucketSortBy, concatLists } from '@/utils/collections';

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
  /** The indexes of `haystack`, shortest text first. A search keeps this order, so it needs no sort. */
  indexesByLength: number[];
};

function joinNames(names: string[]): string {
  const parts = ['|'];
  names.forEach((name, index) => {
    if (names.indexOf(name) === index) parts.push(normalizeText(name), '|');
  });
  return parts.join(' ');
}

/** Indexes `records` under every text that `getNames` returns for them. */
export function buildSearchIndex<T>(
  records: readonly T[],
  getNames: (record: T) => string[],
): SearchIndex<T> {
  const haystack = records.map((record) => joinNames(getNames(record)));
  const indexesByLength = bucketSortBy(
    haystack.map((_, index) => index),
    (index) => haystack[index]!.length,
  );
  return { records, haystack, indexesByLength };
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

function includesAll(text: string, substrings: string[]): boolean {
  for (const substring of substrings) {
    if (!text.includes(substring)) return false;
  }
  return true;
}

/** Orders `matches` by whole names, name prefixes, whole words, word prefixes, then all others. */
function rankMatches<T>(
  { records, haystack }: SearchIndex<T>,
  matches: number[],
  terms: string[],
): T[] {
  const namePrefix = `| ${terms.join(' ')}`;
  const wholeName = `${namePrefix} |`;
  const wordPrefixes = terms.map((term) => ` ${term}`);
  const wholeWords = terms.map((term) => ` ${term} `);

  function getRank(text: string): number {
    if (!includesAll(text, wordPrefixes)) return 4;
    if (text.includes(namePrefix)) return text.includes(wholeName) ? 0 : 1;
    return includesAll(text, wholeWords) ? 2 : 3;
  }

  const recordsByRank: T[][] = [[], [], [], [], []];
  matches.forEach((index) => recordsByRank[getRank(haystack[index]!)]!.push(records[index]!));
  return concatLists(recordsByRank);
}

/**
 * Returns the records that match every word of `query`, in any order: by rank, then shortest first.
 * A blank `query` returns all records in their original order.
 */
export function searchRecords<T>(index: SearchIndex<T>, query: string): readonly T[] {
  const { records, haystack, indexesByLength } = index;
  const phrase = normalizeText(query);
  if (phrase === '') return records;
  const terms = phrase.split(' ');

  let matches = terms.reduce(
    (candidates, term) => findTermMatches(haystack, candidates, term),
    indexesByLength,
  );
  if (matches.length === 0 && terms.length > 1) {
    // A mistyped word can be a substring of an unrelated name, which excludes the intended record.
    matches = terms.reduce(
      (candidates, term) => findTypoMatches(haystack, candidates, term),
      indexesByLength,
    );
  }
  return rankMatches(index, matches, terms);
}
