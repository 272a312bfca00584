import clamp from 'lodash/clamp';

import { TILE_PADDING } from './nodeMetrics';

const MIN_MARGIN_X = 3;
/** The gutters grow only after the margins reach this width. */
const PREFERRED_MARGIN_X = 12;
const MIN_LABEL_WIDTH = 66;
const MAX_LABEL_WIDTH = 84;
/** A gutter is the space between two columns, in which the edges run. */
const MIN_GUTTER_WIDTH = 10;
const MAX_GUTTER_WIDTH = 56;

export type ColumnGrid = {
  getColumnX(column: number): number;
  getLabelWidth(column: number): number;
};

/** Centres the consecutive `columns` in `width`. Returns `undefined` when they do not fit. */
export function computeColumnGrid(columns: number[], width: number): ColumnGrid | undefined {
  const gutterCount = columns.length - 1;
  // The centre column is wider than the others by the padding of its tile.
  const sharedWidth = width - 2 * TILE_PADDING;
  const labelWidth = Math.min(
    (sharedWidth - 2 * MIN_MARGIN_X - gutterCount * MIN_GUTTER_WIDTH) / columns.length,
    MAX_LABEL_WIDTH,
  );
  if (labelWidth < MIN_LABEL_WIDTH) return undefined;

  const freeWidth = sharedWidth - columns.length * labelWidth;
  const gutterWidth = clamp(
    (freeWidth - 2 * PREFERRED_MARGIN_X) / Math.max(gutterCount, 1),
    MIN_GUTTER_WIDTH,
    MAX_GUTTER_WIDTH,
  );
  const pitch = labelWidth + gutterWidth;
  const middleColumn = Math.min(...columns) + gutterCount / 2;
  return {
    getColumnX: (column) =>
      width / 2 + (column - middleColumn) * pitch + Math.sign(column) * TILE_PADDING,
    getLabelWidth: (column) => (column === 0 ? labelWidth + 2 * TILE_PADDING : labelWidth),
  };
}
