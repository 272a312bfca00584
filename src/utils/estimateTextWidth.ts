import { measureText } from './measureText';

/** Covers the wider glyphs of Inter Bold, and those that `measureText` does not list. */
const WEIGHT_TOLERANCE = 1.1;

/** Returns the width, in em, that `text` needs on one line in any of the app's font weights. */
export function estimateTextWidth(text: string): number {
  return measureText(text) * WEIGHT_TOLERANCE;
}
