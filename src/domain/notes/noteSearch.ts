import type { NoteRevision } from '@/types/note';

import { normalizeText } from '../search/normalizeText';
import { type SearchIndex, searchRecords } from '../search/searchIndex';

/** Revisions are immutable, so an entry is valid for as long as its key exists. */
const normalizedBodies = new WeakMap<NoteRevision, string>();

function getNormalizedBody(note: NoteRevision): string {
  let body = normalizedBodies.get(note);
  if (body === undefined) {
    body = normalizeText(note.body);
    normalizedBodies.set(note, body);
  }
  return body;
}

/**
 * Normalizes uncached bodies of `notes` until `characterBudget` is spent.
 * Returns true when every body is cached.
 */
export function cacheNoteBodies(notes: readonly NoteRevision[], characterBudget: number): boolean {
  let characterCount = 0;
  for (const note of notes) {
    if (normalizedBodies.has(note)) continue;
    if (characterCount >= characterBudget) return false;
    getNormalizedBody(note);
    characterCount += note.body.length;
  }
  return true;
}

/**
 * Returns the notes that contain every word of `query`, those that match in `titleIndex` first.
 * A typo is tolerated only in `titleIndex`, since fuzzy matching of every body is too slow.
 */
export function searchNotes(
  titleIndex: SearchIndex<NoteRevision>,
  query: string,
): readonly NoteRevision[] {
  const terms = normalizeText(query).split(' ');
  const titleMatches = searchRecords(titleIndex, query);
  const exactMatches = titleIndex.records.filter((note, index) =>
    terms.every(
      (term) =>
        titleIndex.haystack[index]?.includes(term) || getNormalizedBody(note).includes(term),
    ),
  );
  if (exactMatches.length === 0) return titleMatches;
  const exactMatchSet = new Set(exactMatches);
  return [...new Set([...titleMatches.filter((note) => exactMatchSet.has(note)), ...exactMatches])];
}
