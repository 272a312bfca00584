/** The average advance of a semibold glyph, in em. */
const LATIN_WIDTH_EM = 0.6;
const CYRILLIC_WIDTH_EM = 0.66;
const CJK_WIDTH_EM = 1;

const CYRILLIC = /[\u0400-\u04FF]/;
const CJK = /[\u3000-\uFFEF]/;

/** Returns the approximate width, in em, of `text` on one line. */
export function estimateTextWidth(text: string): number {
  if (CJK.test(text)) return text.length * CJK_WIDTH_EM;
  return text.length * (CYRILLIC.test(text) ? CYRILLIC_WIDTH_EM : LATIN_WIDTH_EM);
}
