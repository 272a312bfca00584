import clamp from 'lodash/clamp';
import sum from 'lodash/sum';

import type { DependencyGraph, GraphNode } from './dependencyGraph';
import { getNodeBox, getNodeHeight } from './nodeMetrics';

export const MARGIN_Y = 4;
const MAX_ROW_STRETCH = 1.6;

/** Returns a y for each of `nodes`, in a band that is proportional to the height of its children. */
export function spreadFirstHopNodes(
  nodes: GraphNode[],
  graph: DependencyGraph,
  centerY: number,
  height: number,
): number[] {
  const bandHeights = nodes.map(({ id }) => {
    const childCount = graph.nodes.filter(({ parentId }) => parentId === id).length;
    return Math.max(getNodeHeight(1), childCount * getNodeHeight(2));
  });
  const totalHeight = sum(bandHeights);
  const stretch = Math.min(MAX_ROW_STRETCH, height / totalHeight);
  return bandHeights.map(
    (bandHeight, index) =>
      centerY + (sum(bandHeights.slice(0, index)) + bandHeight / 2 - totalHeight / 2) * stretch,
  );
}

/** Returns the offset of `node` from its parent when it and its siblings are centred on that parent. */
export function getSiblingOffsetY(node: GraphNode, columnNodes: GraphNode[]): number {
  const siblings = columnNodes.filter(({ parentId }) => parentId === node.parentId);
  return (siblings.indexOf(node) - (siblings.length - 1) / 2) * getNodeHeight(node.column);
}

/** Moves `preferredYs`, in order, so that the boxes of `column` neither overlap nor leave `height`. */
export function separateRows(preferredYs: number[], column: number, height: number): number[] {
  const [, top, , bottom] = getNodeBox(column, { x: 0, y: 0 });
  const pitch = bottom - top;
  // Rows do not overlap exactly when these offsets do not decrease.
  const offsets = preferredYs.map((y, index) => y - index * pitch);
  const maxOffset = height - MARGIN_Y - bottom - (offsets.length - 1) * pitch;
  return offsets.map((_, index) => {
    const pushedDownOffset = Math.max(...offsets.slice(0, index + 1));
    const pushedUpOffset = Math.min(...offsets.slice(index));
    return (
      clamp((pushedDownOffset + pushedUpOffset) / 2, MARGIN_Y - top, maxOffset) + index * pitch
    );
  });
}
