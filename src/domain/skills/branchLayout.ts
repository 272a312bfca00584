import groupBy from 'lodash/groupBy';

import type { Point } from '@/types/geometry';
import type { SkillNode } from '@/types/skill';

/** The diameter of a major node. */
export const NODE_SIZE = 46;
/** Two lines of text. */
const LABEL_HEIGHT = 26;
const ROW_GAP = 8;
const ROW_HEIGHT = NODE_SIZE + LABEL_HEIGHT + ROW_GAP;
const TOP_PADDING = 12;

export type PositionedNode = { node: SkillNode; center: Point; cellWidth: number };

export type BranchLayout = {
  /** Ordered by row, root first, which is the order for screen readers. */
  nodes: PositionedNode[];
  edges: { from: PositionedNode; to: PositionedNode }[];
  gates: { y: number; minBranchPoints: number }[];
};

export function computeBranchHeight(nodes: SkillNode[]): number {
  const lastRowIndex = Math.max(0, ...nodes.map(({ rowIndex }) => rowIndex));
  return TOP_PADDING + lastRowIndex * ROW_HEIGHT + NODE_SIZE + LABEL_HEIGHT;
}

/** Lays out one branch with its root at the bottom. The nodes of a row share `width` equally. */
export function computeBranchLayout(branchNodes: SkillNode[], width: number): BranchLayout {
  const rootY = computeBranchHeight(branchNodes) - LABEL_HEIGHT - NODE_SIZE / 2;
  const rows = Object.entries(groupBy(branchNodes, 'rowIndex')).map(([rowIndex, rowNodes]) => ({
    rowNodes,
    y: rootY - Number(rowIndex) * ROW_HEIGHT,
  }));

  const nodes = rows.flatMap(({ rowNodes, y }) => {
    const cellWidth = width / rowNodes.length;
    return rowNodes.map((node, columnIndex) => ({
      node,
      cellWidth,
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
