import deburr from 'lodash/deburr';
import escapeRegExp from 'lodash/escapeRegExp';

/** Just over two lines on a wide phone, since a row also lays out the text that it truncates. */
const EXCERPT_LENGTH = 140;
const LEADING_CONTEXT_LENGTH = 24;

/** Replaces each accented Latin letter with one plain letter, so that indexes stay valid. */
function removeAccents(text: string): string {
  return text.replace(/[\u00C0-\u017F]/g, (letter) => deburr(letter).charAt(0));
}

function findExcerptStart(body: string, term: string): number {
  const matchIndex = removeAccents(body).search(new RegExp(escapeRegExp(removeAccents(term)), 'i'));
  const contextIndex = matchIndex - LEADING_CONTEXT_LENGTH;
  if (contextIndex <= 0) return 0;
  const spaceOffset = body.slice(contextIndex, matchIndex).search(/\s/);
  return spaceOffset === -1 ? matchIndex : contextIndex + spaceOffset;
}

/** Returns one line of `body`, from just before the first word of `query` or else from the start. */
export function getNoteExcerpt(body: string, query: string): string {
  const [firstTerm = ''] = query.trim().split(/\s/);
  const startIndex = findExcerptStart(body, firstTerm);
  const endIndex = startIndex + EXCERPT_LENGTH;
  const excerpt = body.slice(startIndex, endIndex).replace(/\s+/g, ' ').trim();
  return `${startIndex > 0 ? '…' : ''}${excerpt}${endIndex < body.length ? '…' : ''}`;
}
