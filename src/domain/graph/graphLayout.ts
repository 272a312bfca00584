import clamp from 'lodash/clamp';

import type { Bounds, Point, Size } from '@/types/geometry';

import type { DependencyGraph, GraphEdge, GraphNode } from './dependencyGraph';
import {
  BADGE_OVERHANG,
  getNodeBox,
  getNodeHeight,
  getNodeMetrics,
  LABEL_LINE_HEIGHT,
} from './nodeMetrics';
import { getSiblingOffsetY, MARGIN_Y, separateRows, spreadFirstHopNodes } from './rowPositions';

const MARGIN_X = 2;
const MAX_COLUMN_STRETCH = 1.55;

/** `center` is the centre of the tile; `box` contains the tile, its badge and its label. */
export type PositionedNode = { node: GraphNode; center: Point; box: Bounds };

/** `fromColumn` is the column of the edge's left end. */
export type PositionedEdge = GraphEdge & { from: Point; to: Point; fromColumn: number };

/** `origin` is the position of the centre item. */
export type GraphLayout = {
  size: Size;
  origin: Point;
  nodes: PositionedNode[];
  edges: PositionedEdge[];
};

/** Returns the width of the graph and each column's x, with the columns spread over `viewportWidth`. */
function computeColumns(
  columns: number[],
  viewportWidth: number,
): { width: number; getColumnX(column: number): number } {
  const getOffset = (column: number): number => Math.sign(column) * getNodeMetrics(column).offsetX;
  const firstColumn = Math.min(...columns);
  const lastColumn = Math.max(...columns);
  const span = getOffset(lastColumn) - getOffset(firstColumn);
  const outerWidth =
    Math.max(getNodeMetrics(firstColumn).width, getNodeMetrics(lastColumn).width) + 2 * MARGIN_X;
  const width = Math.max(viewportWidth, span + outerWidth);
  const stretch = clamp(
    (width - outerWidth - 4 * BADGE_OVERHANG) / Math.max(span, 1),
    1,
    MAX_COLUMN_STRETCH,
  );
  const firstX = (width - span * stretch) / 2;
  return {
    width,
    getColumnX: (column) => firstX + (getOffset(column) - getOffset(firstColumn)) * stretch,
  };
}

/** Positions `graph` on a canvas at least as large as `viewport`. No two node boxes overlap. */
export function computeGraphLayout(graph: DependencyGraph, viewport: Size): GraphLayout {
  // Inner columns come first, because a node is positioned relative to its parent.
  const columnGroups = [0, -1, 1, -2, 2]
    .map((column) => ({ column, nodes: graph.nodes.filter((node) => node.column === column) }))
    .filter(({ nodes }) => nodes.length > 0);
  const height = Math.max(
    viewport.height,
    ...columnGroups.map(({ column, nodes }) => nodes.length * getNodeHeight(column) + 2 * MARGIN_Y),
  );
  // A graph taller than the viewport is scaled down to fit, which leaves more width for the columns.
  const { width, getColumnX } = computeColumns(
    columnGroups.map(({ column }) => column),
    (viewport.width * height) / viewport.height,
  );
  const origin = { x: getColumnX(0), y: height / 2 - LABEL_LINE_HEIGHT };

  const nodesById = new Map<string | undefined, PositionedNode>();
  for (const { column, nodes } of columnGroups) {
    const preferredYs =
      Math.abs(column) === 1
        ? spreadFirstHopNodes(nodes, graph, origin.y, height)
        : nodes.map(
            (node) =>
              getSiblingOffsetY(node, nodes) + (nodesById.get(node.parentId)?.center ?? origin).y,
          );
    const ys = separateRows(preferredYs, column, height);
    nodes.forEach((node, index) => {
      const center = { x: getColumnX(column), y: ys[index]! };
      nodesById.set(node.id, { node, center, box: getNodeBox(column, center) });
    });
  }

  function getPort(nodeId: string, direction: -1 | 1): Point {
    const { node, center } = nodesById.get(nodeId)!;
    return { x: center.x + (direction * getNodeMetrics(node.column).tileSize) / 2, y: center.y };
  }

  const edges = graph.edges.map((edge) => ({
    ...edge,
    from: getPort(edge.fromId, 1),
    to: getPort(edge.toId, -1),
    fromColumn: nodesById.get(edge.fromId)!.node.column,
  }));
  return { size: { width, height }, origin, nodes: [...nodesById.values()], edges };
}
