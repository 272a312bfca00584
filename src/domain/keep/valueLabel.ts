/** Recycling must return more than this share of the sell value. An integer avoids rounding errors. */
const SCRAP_THRESHOLD_PERCENT = 110;

/** The label of an item that has no override and no remaining demand. */
export type ValueLabel = 'sell' | 'scrap';

/** An unlisted value counts as 0. */
export function selectValueLabel(sellValue = 0, recycleValue = 0): ValueLabel {
  return recycleValue * 100 > sellValue * SCRAP_THRESHOLD_PERCENT ? 'scrap' : 'sell';
}
