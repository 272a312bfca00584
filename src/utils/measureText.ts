/** The advances of Inter Medium in em, rounded to 0.05. Glyphs of `DEFAULT_ADVANCE` are omitted. */
const GLYPHS_BY_ADVANCE: [number, string][] = [
  [0.25, ' \u00A0IijlÍíîł'],
  [0.3, "',.:·’"],
  [0.35, '()t'],
  [0.4, '1fr'],
  [0.45, '-ªг“”„'],
  [0.5, '"ºзт–'],
  [0.55, '7Laksvxzàáâãäąśźżавкхья'],
  [0.65, '+0348BPRSTZßŚŻБВЗРТУЬЯдъ'],
  [0.7, 'ADKVXYÁÄАКХЧф'],
  [0.75, 'CGHNOQUÓÖÜИЙЛНОПСЦЭы'],
  [0.8, 'Ъм'],
  [0.85, 'wДФжшщю'],
  [0.9, 'MmМЫ'],
  [1, 'WœЖШЩЮ—'],
];
const DEFAULT_ADVANCE = 0.6;
const CJK_ADVANCE = 1;
const FIRST_CJK_CHARACTER = '\u3000';

const ADVANCES_BY_GLYPH = new Map(
  GLYPHS_BY_ADVANCE.flatMap(([advance, glyphs]) =>
    Array.from(glyphs, (glyph) => [glyph, advance] as const),
  ),
);

/** Returns the width of `text` in em, on one line in Inter Medium. */
export function measureText(text: string): number {
  let width = 0;
  for (const glyph of text) {
    width +=
      ADVANCES_BY_GLYPH.get(glyph) ?? (glyph < FIRST_CJK_CHARACTER ? DEFAULT_ADVANCE : CJK_ADVANCE);
  }
  return width;
}
