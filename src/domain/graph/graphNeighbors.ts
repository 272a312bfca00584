import type { Item } from '@/types/item';

import type { ItemIndex, ItemLink, ItemLinkKind } from '../items/itemIndex';

export const EDGE_KINDS = ['craft', 'recycle'] as const;

export type EdgeKind = (typeof EDGE_KINDS)[number];

export type GraphSide = 'input' | 'output';

/** Link kinds that are absent here are not drawn. */
const EDGE_KINDS_BY_LINK_KIND: Partial<Record<ItemLinkKind, EdgeKind>> = {
  tier: 'craft',
  craft: 'craft',
  upgrade: 'craft',
  recycle: 'recycle',
};

/** Lower ranks come first. */
const LINK_RANKS: Partial<Record<ItemLinkKind, number>> = {
  tier: 0,
  craft: 1,
  upgrade: 2,
  recycle: 3,
};
const UNNEEDED_RANK_OFFSET = 4;

export type GraphNeighbor = {
  item: Item;
  side: GraphSide;
  link: ItemLink;
  edgeKind: EdgeKind;
  rank: number;
  /** Orders equal ranks: the yield of a recycle edge, or how many further uses a crafted item has. */
  weight: number;
};

export type NeighborOptions = {
  edgeKinds: readonly EdgeKind[];
  neededItemIds: ReadonlySet<string>;
};

/** Returns whether the unfiltered graph of `itemId` has an edge. */
export function hasNeighbors(itemId: string, index: ItemIndex): boolean {
  return [index.linksByOutputId.get(itemId), index.linksByInputId.get(itemId)].some((links) =>
    links?.some(({ kind }) => kind in EDGE_KINDS_BY_LINK_KIND),
  );
}

/**
 * Returns the items linked to `itemId` on `side`: needed items first, then by link kind and weight.
 * An item that is linked both ways belongs only to the side of its craft edge.
 */
export function listNeighbors(
  itemId: string,
  side: GraphSide,
  index: ItemIndex,
  { edgeKinds, neededItemIds }: NeighborOptions,
): GraphNeighbor[] {
  const neighborsById = new Map<string, GraphNeighbor>();

  function addLinks(links: readonly ItemLink[], linkSide: GraphSide): void {
    for (const link of links) {
      const edgeKind = EDGE_KINDS_BY_LINK_KIND[link.kind];
      const item = link[linkSide];
      if (!edgeKind || !edgeKinds.includes(edgeKind) || item.id === itemId) continue;
      const rank =
        (LINK_RANKS[link.kind] ?? 0) + (neededItemIds.has(item.id) ? 0 : UNNEEDED_RANK_OFFSET);
      if (rank < (neighborsById.get(item.id)?.rank ?? Infinity)) {
        const weight =
          edgeKind === 'recycle' ? link.quantity : (index.linksByInputId.get(item.id)?.length ?? 0);
        neighborsById.set(item.id, { item, side: linkSide, link, edgeKind, rank, weight });
      }
    }
  }

  addLinks(index.linksByOutputId.get(itemId) ?? [], 'input');
  addLinks(index.linksByInputId.get(itemId) ?? [], 'output');
  return [...neighborsById.values()]
    .filter((neighbor) => neighbor.side === side)
    .sort((left, right) => left.rank - right.rank || right.weight - left.weight);
}
