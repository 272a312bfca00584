const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Returns the number of Unicode code points in `text`. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

/** Returns true when `text` has at most `maxLength` code points. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || countCharacters(text) <= maxLength;
}
