import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import type { Point } from '@/types/geometry';
import type { SkillNode } from '@/types/skill';

/** The diameter of a major node. */
export const NODE_SIZE = 46;
const LABEL_LINE_HEIGHT = 13;
/** In a row with more nodes, a label can need a second line. */
const MAX_SINGLE_LINE_NODE_COUNT = 2;
const ROW_GAP = 11;
const BOTTOM_PADDING = 6;

export type PositionedNode = {
  node: SkillNode;
  center: Point;
  cellWidth: number;
  labelLineCount: number;
};

export type BranchLayout = {
  /** Ordered by row, root first, which is the order for screen readers. */
  nodes: PositionedNode[];
  edges: { from: PositionedNode; to: PositionedNode }[];
  gates: { y: number; minBranchPoints: number }[];
};

type Row = { rowNodes: SkillNode[]; labelLineCount: number; height: number };

/** Returns the rows of a branch, root first. Each `height` includes the gap above the row. */
function listRows(branchNodes: SkillNode[]): Row[] {
  return Object.values(groupBy(branchNodes, 'rowIndex')).map((rowNodes) => {
    const labelLineCount = rowNodes.length > MAX_SINGLE_LINE_NODE_COUNT ? 2 : 1;
    return {
      rowNodes,
      labelLineCount,
      height: ROW_GAP + NODE_SIZE + labelLineCount * LABEL_LINE_HEIGHT,
    };
  });
}

export function computeBranchHeight(branchNodes: SkillNode[]): number {
  return sumBy(listRows(branchNodes), 'height') + BOTTOM_PADDING;
}

/** Lays out one branch with its root at the bottom. The nodes of a row share `width` equally. */
export function computeBranchLayout(branchNodes: SkillNode[], width: number): BranchLayout {
  const rows = listRows(branchNodes).map((row, index, allRows) => ({
    ...row,
    y: sumBy(allRows.slice(index + 1), 'height') + ROW_GAP + NODE_SIZE / 2,
  }));

  const nodes = rows.flatMap(({ rowNodes, labelLineCount, y }) => {
    const cellWidth = width / rowNodes.length;
    return rowNodes.map((node, columnIndex) => ({
      node,
      cellWidth,
      labelLineCount,
      center: { x: (columnIndex + 0.5) * cellWidth, y },
    }));
  });
  const edges = nodes.flatMap((to) =>
    nodes
      .filter(({ node }) => to.node.anyOfPrerequisiteIds.includes(node.id))
      .map((from) => ({ from, to })),
  );
  const gates = rows
    .map(({ rowNodes, y }) => ({
      y,
      minBranchPoints: Math.min(...rowNodes.map((node) => node.minBranchPoints)),
    }))
    .filter(({ minBranchPoints }) => minBranchPoints > 0);

  return { nodes, edges, gates };
}
