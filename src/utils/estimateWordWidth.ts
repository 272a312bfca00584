/** The average advance of a semibold Inter glyph, in em. */
const LATIN_WIDTH_EM = 0.6;
const CYRILLIC_WIDTH_EM = 0.66;
/** White space, hyphens, and CJK characters, after any of which a line can break. */
const BREAK_OPPORTUNITY = /[\s\-\u3000-\uFFEF]/;
const CYRILLIC = /[\u0400-\u04FF]/;

/** Returns the approximate width, in em, of the longest word in `text` that a line cannot break. */
export function estimateWordWidth(text: string): number {
  const wordLength = Math.max(...text.split(BREAK_OPPORTUNITY).map((word) => word.length));
  return wordLength * (CYRILLIC.test(text) ? CYRILLIC_WIDTH_EM : LATIN_WIDTH_EM);
}
