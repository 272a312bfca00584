import clamp from 'lodash/clamp';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import { getNodeHeight, type LabeledNode } from './nodeMetrics';

const MARGIN_Y = 4;
/** A full column reduces this gap. */
const SIBLING_GAP = 6;
const MAX_ROW_STRETCH = 1.7;

/** Returns the least canvas height that holds the column of `nodes`. */
export function computeColumnHeight(nodes: LabeledNode[]): number {
  return sumBy(nodes, getNodeHeight) + 2 * MARGIN_Y;
}

/** Returns the top of each of `heights` when they are stacked from 0. */
function computeStackOffsets(heights: number[]): number[] {
  return heights.map((_, index) => sum(heights.slice(0, index)));
}

/** Returns each node's offset from the centre item, in a band proportional to the height of its children. */
export function spreadFirstHopNodes(
  nodes: LabeledNode[],
  children: LabeledNode[],
  canvasHeight: number,
): number[] {
  const bandHeights = nodes.map((parent) => {
    const ownChildren = children.filter(({ node }) => node.parentId === parent.node.id);
    return Math.max(getNodeHeight(parent), sumBy(ownChildren, getNodeHeight));
  });
  const totalHeight = sum(bandHeights);
  const stretch = Math.min(MAX_ROW_STRETCH, canvasHeight / totalHeight);
  return computeStackOffsets(bandHeights).map(
    (offset, index) => (offset + bandHeights[index]! / 2 - totalHeight / 2) * stretch,
  );
}

/** Returns each node's offset from its parent, with the tiles of siblings centred on that parent. */
export function spreadSiblings(nodes: LabeledNode[]): number[] {
  return nodes.map((child) => {
    const siblings = nodes.filter(({ node }) => node.parentId === child.node.parentId);
    const offsets = computeStackOffsets(siblings.map((node) => getNodeHeight(node) + SIBLING_GAP));
    return offsets[siblings.indexOf(child)]! - offsets.at(-1)! / 2;
  });
}

/** Moves `preferredTops`, in order, so that boxes of `heights` neither overlap nor leave the canvas. */
export function separateRows(
  preferredTops: number[],
  heights: number[],
  canvasHeight: number,
): number[] {
  const stackOffsets = computeStackOffsets(heights);
  // Rows do not overlap exactly when these shifts do not decrease.
  const shifts = preferredTops.map((top, index) => top - stackOffsets[index]!);
  const maxShift = canvasHeight - MARGIN_Y - sum(heights);
  return stackOffsets.map((stackOffset, index) => {
    const downwardShift = Math.max(...shifts.slice(0, index + 1));
    const upwardShift = Math.min(...shifts.slice(index));
    return stackOffset + clamp((downwardShift + upwardShift) / 2, MARGIN_Y, maxShift);
  });
}
