import { measureText } from '@/utils/measureText';

import { splitWord } from './splitWord';

/** A label takes the first of these styles in which it has at most `PREFERRED_LINE_COUNT` lines. */
const PREFERRED_STYLES = [
  { fontSize: 11, isForcedBreakAllowed: false },
  { fontSize: 10, isForcedBreakAllowed: false },
  { fontSize: 9, isForcedBreakAllowed: false },
  { fontSize: 10, isForcedBreakAllowed: true },
];
const PREFERRED_LINE_COUNT = 3;
const MIN_FONT_SIZE = 9;

/** Captures the space before a word, and the word up to a space, a hyphen or CJK punctuation. */
const WORD = /( ?)([^ ][^ \-・：]*[-・：]?)/g;
const TIER_NUMERAL = /^[IVX]+$/;

export type NodeLabel = {
  lines: string[];
  fontSize: number;
  /** The width of the widest line, in points. */
  width: number;
  /** True when a word is hyphenated or a tier numeral is alone on its line. */
  hasForcedBreak: boolean;
};

function wrapText(text: string, maxWidth: number, fontSize: number): NodeLabel {
  const maxWidthEm = maxWidth / fontSize;
  const lines: string[] = [];
  let isHyphenated = false;

  for (const [, space, word = ''] of text.matchAll(WORD)) {
    const [firstPart = '', ...otherParts] = splitWord(word, maxWidthEm);
    const extendedLine = `${lines.at(-1)}${space}${firstPart}`;
    if (lines.length > 0 && measureText(extendedLine) <= maxWidthEm)
      lines[lines.length - 1] = extendedLine;
    else lines.push(firstPart);
    lines.push(...otherParts);
    isHyphenated ||= otherParts.length > 0 && firstPart.endsWith('-');
  }
  return {
    lines,
    fontSize,
    width: Math.max(0, ...lines.map(measureText)) * fontSize,
    hasForcedBreak: isHyphenated || TIER_NUMERAL.test(lines.at(-1) ?? ''),
  };
}

/** Breaks all of `text` into lines of at most `maxWidth` points. */
export function wrapLabel(text: string, maxWidth: number): NodeLabel {
  for (const { fontSize, isForcedBreakAllowed } of PREFERRED_STYLES) {
    const label = wrapText(text, maxWidth, fontSize);
    const isFitting = label.lines.length <= PREFERRED_LINE_COUNT && label.width <= maxWidth;
    if (isFitting && (isForcedBreakAllowed || !label.hasForcedBreak)) return label;
  }
  return wrapText(text, maxWidth, MIN_FONT_SIZE);
}
