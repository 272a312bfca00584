import { estimateTextWidth } from './estimateTextWidth';

/** White space, hyphens, and CJK characters, after any of which a line can break. */
const BREAK_OPPORTUNITY = /[\s\-\u3000-\uFFEF]/;

/** Returns the approximate width, in em, of the longest word in `text` that a line cannot break. */
export function estimateWordWidth(text: string): number {
  return Math.max(...text.split(BREAK_OPPORTUNITY).map(estimateTextWidth));
}
