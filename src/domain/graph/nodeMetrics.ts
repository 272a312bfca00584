import type { Bounds, Point } from '@/types/geometry';

/** Room above a tile for its quantity badge. */
export const BADGE_OVERHANG = 8;
export const LABEL_GAP = 4;
export const LABEL_LINE_HEIGHT = 13;

type NodeMetrics = {
  tileSize: number;
  width: number;
  labelLineCount: number;
  offsetX: number;
};

/** By hops from the centre. `offsetX` keeps the boxes of adjacent columns apart. */
const NODE_METRICS: NodeMetrics[] = [
  { tileSize: 66, width: 88, labelLineCount: 4, offsetX: 0 },
  { tileSize: 46, width: 72, labelLineCount: 3, offsetX: 86 },
  { tileSize: 36, width: 72, labelLineCount: 3, offsetX: 160 },
];

export function getNodeMetrics(column: number): NodeMetrics {
  return NODE_METRICS[Math.abs(column)]!;
}

export function getNodeBox(column: number, { x, y }: Point): Bounds {
  const { tileSize, width, labelLineCount } = getNodeMetrics(column);
  const labelHeight = LABEL_GAP + labelLineCount * LABEL_LINE_HEIGHT;
  return [
    x - width / 2,
    y - tileSize / 2 - BADGE_OVERHANG,
    x + width / 2,
    y + tileSize / 2 + labelHeight,
  ];
}

export function getNodeHeight(column: number): number {
  const [, top, , bottom] = getNodeBox(column, { x: 0, y: 0 });
  return bottom - top;
}
