import type { Item } from '@/types/item';

import {
  type EdgeKind,
  type GraphNeighbor,
  type GraphSide,
  listNeighbors,
  type NeighborOptions,
} from './graphNeighbors';
import type { ItemIndex } from '../items/itemIndex';

/** The most nodes in a column, overflow nodes included. */
const COLUMN_CAPACITIES = {
  regular: { firstHop: 5, secondHop: 6 },
  compact: { firstHop: 4, secondHop: 4 },
};
/** A first-hop node may always have this many children, or its equal share of the column if larger. */
const BASE_CHILD_CAPACITY = 3;

const SIDE_SIGNS = { input: -1, output: 1 };

type NodeBase = {
  id: string;
  /** Hops from the centre: negative for inputs, positive for outputs. */
  column: number;
  /** The node one hop closer to the centre. */
  parentId?: string;
};

/** `neighbor` is the link to the parent, and is absent for the centre. */
export type ItemNode = NodeBase & { kind: 'item'; item: Item; neighbor?: GraphNeighbor };

/** Represents the neighbours of `parent` on `side` that are not drawn. */
export type OverflowNode = NodeBase & {
  kind: 'overflow';
  parent: Item;
  side: GraphSide;
  neighbors: GraphNeighbor[];
};

export type GraphNode = ItemNode | OverflowNode;

/** Directed from input to output, so always from left to right. */
export type GraphEdge = { fromId: string; toId: string; kind: EdgeKind };

export type DependencyGraph = { nodes: GraphNode[]; edges: GraphEdge[] };

export type GraphOptions = NeighborOptions & {
  hopCount: 1 | 2;
  density: keyof typeof COLUMN_CAPACITIES;
};

type Branch = { parent: Item; neighbors: GraphNeighbor[] };

/** Allocates `slotCount` slots to `branches` round-robin, skipping those that have a slot for every neighbour. */
function allocateSlots(branches: Branch[], slotCount: number): number[] {
  const slotCounts = branches.map(() => 0);
  let remainingCount = slotCount;
  const maxChildCount = Math.max(BASE_CHILD_CAPACITY, slotCount / Math.max(1, branches.length));
  for (let round = 1; round <= maxChildCount; round++) {
    for (const [index, { neighbors }] of branches.entries()) {
      if (remainingCount === 0 || neighbors.length < round) continue;
      slotCounts[index] = round;
      remainingCount -= 1;
    }
  }
  return slotCounts;
}

function createEdge(parentId: string, childId: string, side: GraphSide, kind: EdgeKind): GraphEdge {
  return side === 'input'
    ? { fromId: childId, toId: parentId, kind }
    : { fromId: parentId, toId: childId, kind };
}

/** Adds up to `slotCount` nodes for `branch` to `graph`. A neighbour already in the column gets only an edge. */
function addBranch(
  graph: DependencyGraph,
  { parent, neighbors }: Branch,
  side: GraphSide,
  hop: number,
  slotCount: number,
): void {
  const column = SIDE_SIGNS[side] * hop;
  const drawnColumns = new Map(graph.nodes.map((node) => [node.id, node.column]));
  const newNeighbors = neighbors.filter(({ item }) => !drawnColumns.has(item.id));
  const visibleCount = newNeighbors.length > slotCount ? slotCount - 1 : slotCount;

  for (const neighbor of newNeighbors.slice(0, visibleCount)) {
    graph.nodes.push({
      kind: 'item',
      id: neighbor.item.id,
      column,
      parentId: parent.id,
      item: neighbor.item,
      neighbor,
    });
    drawnColumns.set(neighbor.item.id, column);
  }
  for (const { item, edgeKind } of neighbors) {
    if (drawnColumns.get(item.id) === column)
      graph.edges.push(createEdge(parent.id, item.id, side, edgeKind));
  }

  const hiddenNeighbors = newNeighbors.slice(visibleCount);
  if (hiddenNeighbors.length === 0) return;
  const id = `overflow:${side}:${parent.id}`;
  const edgeKind = hiddenNeighbors.some((neighbor) => neighbor.edgeKind === 'craft')
    ? 'craft'
    : 'recycle';
  graph.nodes.push({
    kind: 'overflow',
    id,
    column,
    parentId: parent.id,
    parent,
    side,
    neighbors: hiddenNeighbors,
  });
  graph.edges.push(createEdge(parent.id, id, side, edgeKind));
}

/** Returns the graph around `center`, which is its first node. Each item and each pair appears once. */
export function buildDependencyGraph(
  center: Item,
  index: ItemIndex,
  options: GraphOptions,
): DependencyGraph {
  const graph: DependencyGraph = {
    nodes: [{ kind: 'item', id: center.id, column: 0, item: center }],
    edges: [],
  };
  // Outputs go first, so that an item reachable on both sides at two hops is shown as a product.
  const sides: GraphSide[] = ['output', 'input'];
  const capacity = COLUMN_CAPACITIES[options.density];
  const sidesByNeighborId = new Map<string, GraphSide>();

  for (const side of sides) {
    const neighbors = listNeighbors(center.id, side, index, options);
    for (const { item } of neighbors) sidesByNeighborId.set(item.id, side);
    addBranch(graph, { parent: center, neighbors }, side, 1, capacity.firstHop);
  }
  if (options.hopCount === 1) return graph;

  const innerNodeIds = new Set(graph.nodes.map(({ id }) => id));
  for (const side of sides) {
    const branches = graph.nodes
      .filter((node): node is ItemNode => node.kind === 'item' && node.column === SIDE_SIGNS[side])
      .map(({ item: parent }) => ({
        parent,
        neighbors: listNeighbors(parent.id, side, index, options).filter(
          ({ item }) =>
            !innerNodeIds.has(item.id) && (sidesByNeighborId.get(item.id) ?? side) === side,
        ),
      }));
    const slotCounts = allocateSlots(branches, capacity.secondHop);
    branches.forEach((branch, branchIndex) =>
      addBranch(graph, branch, side, 2, slotCounts[branchIndex]!),
    );
  }
  return graph;
}
