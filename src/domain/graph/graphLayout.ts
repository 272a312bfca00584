import type { Bounds, Point, Size } from '@/types/geometry';

import { type ColumnGrid, computeColumnGrid } from './columnPositions';
import type { DependencyGraph, GraphEdge, GraphNode } from './dependencyGraph';
import { computeEdgeCurve, type CurveSegment } from './edgeCurve';
import { wrapLabel } from './nodeLabel';
import {
  getNodeBox,
  getNodeHeight,
  getTileCenterY,
  getTileSize,
  type LabeledNode,
} from './nodeMetrics';
import {
  computeColumnHeight,
  separateRows,
  spreadFirstHopNodes,
  spreadSiblings,
} from './rowPositions';

/** Inner columns come first, because a node is positioned relative to its parent. */
const COLUMN_ORDER = [0, -1, 1, -2, 2];
const CANVAS_GROWTH_FACTOR = 1.04;
/** Labels hang below their tiles, so the centre tile is this far above the middle of the canvas. */
const CENTER_OFFSET_Y = 10;

/** `center` is the centre of the tile; `box` contains the tile, its badge and its label. */
export type PositionedNode = LabeledNode & { center: Point; box: Bounds };

/** `fromColumn` is the column of the edge's left end, and `to` is the tip of its arrowhead. */
export type PositionedEdge = GraphEdge & { fromColumn: number; curve: CurveSegment[]; to: Point };

/** `origin` is the position of the centre item. */
export type GraphLayout = {
  size: Size;
  origin: Point;
  nodes: PositionedNode[];
  edges: PositionedEdge[];
};

function filterColumn<Node extends LabeledNode>(nodes: Node[], column: number): Node[] {
  return nodes.filter(({ node }) => node.column === column);
}

function positionNodes(nodes: LabeledNode[], grid: ColumnGrid, height: number): PositionedNode[] {
  const nodesById = new Map<string | undefined, PositionedNode>();
  for (const column of COLUMN_ORDER) {
    const columnNodes = filterColumn(nodes, column);
    const offsets =
      Math.abs(column) === 1
        ? spreadFirstHopNodes(columnNodes, filterColumn(nodes, 2 * column), height)
        : spreadSiblings(columnNodes);
    const preferredTops = columnNodes.map(({ node }, index) => {
      const parentY = nodesById.get(node.parentId)?.center.y ?? height / 2 - CENTER_OFFSET_Y;
      return parentY + offsets[index]! - getTileCenterY(column);
    });
    const tops = separateRows(preferredTops, columnNodes.map(getNodeHeight), height);
    columnNodes.forEach(({ node, label }, index) => {
      const center = { x: grid.getColumnX(column), y: tops[index]! + getTileCenterY(column) };
      nodesById.set(node.id, { node, label, center, box: getNodeBox({ node, label }, center) });
    });
  }
  return [...nodesById.values()];
}

function getPort({ node, center }: PositionedNode, direction: -1 | 1): Point {
  return { x: center.x + (direction * getTileSize(node.column)) / 2, y: center.y };
}

function positionEdges(edges: GraphEdge[], nodes: PositionedNode[]): PositionedEdge[] {
  const nodesById = new Map(
    nodes.map((positionedNode) => [positionedNode.node.id, positionedNode]),
  );
  const columnWidths = new Map<number, number>();
  for (const { node, box } of nodes) {
    columnWidths.set(node.column, Math.max(columnWidths.get(node.column) ?? 0, box[2] - box[0]));
  }

  return edges.map(({ fromId, toId, kind }) => {
    const source = nodesById.get(fromId)!;
    const target = nodesById.get(toId)!;
    const to = getPort(target, -1);
    const curve = computeEdgeCurve(getPort(source, 1), to, {
      left: source.center.x + columnWidths.get(source.node.column)! / 2,
      right: target.center.x - columnWidths.get(target.node.column)! / 2,
    });
    return { fromId, toId, kind, fromColumn: source.node.column, curve, to };
  });
}

/**
 * Positions `graph` on a canvas of `size`, or on a larger one of the same shape if it does not fit.
 * No two node boxes overlap, and no edge crosses a label.
 */
export function computeGraphLayout(
  graph: DependencyGraph,
  size: Size,
  getLabelText: (node: GraphNode) => string,
): GraphLayout {
  function retryOnLargerCanvas(): GraphLayout {
    const width = size.width * CANVAS_GROWTH_FACTOR;
    const height = size.height * CANVAS_GROWTH_FACTOR;
    return computeGraphLayout(graph, { width, height }, getLabelText);
  }

  const columns = [...new Set(graph.nodes.map(({ column }) => column))];
  const grid = computeColumnGrid(columns, size.width);
  if (!grid) return retryOnLargerCanvas();

  const labeledNodes = graph.nodes.map((node) => ({
    node,
    label: wrapLabel(getLabelText(node), grid.getLabelWidth(node.column)),
  }));
  if (
    columns.some((column) => computeColumnHeight(filterColumn(labeledNodes, column)) > size.height)
  ) {
    return retryOnLargerCanvas();
  }

  const nodes = positionNodes(labeledNodes, grid, size.height);
  return { size, origin: nodes[0]!.center, nodes, edges: positionEdges(graph.edges, nodes) };
}
