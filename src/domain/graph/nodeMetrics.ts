import type { Bounds, Point } from '@/types/geometry';

import type { GraphNode } from './dependencyGraph';
import type { NodeLabel } from './nodeLabel';

/** Room above a tile for its quantity badge. */
export const BADGE_OVERHANG = 8;
/** Room beside a tile for its badges and for the arrowhead of an edge. */
export const TILE_PADDING = 5;
export const LABEL_GAP = 4;
export const LABEL_LINE_HEIGHT_EM = 1.2;

/** By hops from the centre. */
const TILE_SIZES = [66, 46, 36];

export type LabeledNode = { node: GraphNode; label: NodeLabel };

export function getTileSize(column: number): number {
  return TILE_SIZES[Math.abs(column)]!;
}

/** Returns the distance from the top of a node's box to the centre of its tile. */
export function getTileCenterY(column: number): number {
  return BADGE_OVERHANG + getTileSize(column) / 2;
}

export function getNodeHeight({ node, label }: LabeledNode): number {
  const labelHeight = label.lines.length * label.fontSize * LABEL_LINE_HEIGHT_EM;
  return BADGE_OVERHANG + getTileSize(node.column) + labelHeight + 2 * LABEL_GAP;
}

/** Returns the bounds of the tile, badge and label of a node whose tile is centred on `center`. */
export function getNodeBox({ node, label }: LabeledNode, center: Point): Bounds {
  const width = Math.max(label.width, getTileSize(node.column) + 2 * TILE_PADDING);
  const top = center.y - getTileCenterY(node.column);
  return [center.x - width / 2, top, center.x + width / 2, top + getNodeHeight({ node, label })];
}
