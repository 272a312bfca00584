import type { Point } from '@/types/geometry';

export const ARROW_LENGTH = 6;
/** The most height that the turn into or out of a gutter takes. A taller turn would cross a label. */
const MAX_TURN_HEIGHT = 44;
/** The share of a gutter's width that an edge leaves free on each side. */
const GUTTER_INSET_SHARE = 0.42;

/** A quadratic Bézier curve. */
export type CurveSegment = { start: Point; control: Point; end: Point };

function interpolatePoint(from: Point, to: Point, progress: number): Point {
  'worklet';
  return { x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress };
}

/** Returns the first `progress` of a segment, by de Casteljau subdivision. */
export function truncateSegment(
  { start, control, end }: CurveSegment,
  progress: number,
): CurveSegment {
  'worklet';
  const first = interpolatePoint(start, control, progress);
  const second = interpolatePoint(control, end, progress);
  return { start, control: first, end: interpolatePoint(first, second, progress) };
}

/** Returns a curve from `from` to the base of an arrowhead at `to`. It rises or falls inside the gutter. */
export function computeEdgeCurve(
  from: Point,
  to: Point,
  gutter: { left: number; right: number },
): CurveSegment[] {
  const inset = (gutter.right - gutter.left) * GUTTER_INSET_SHARE;
  const firstCorner = { x: gutter.left + inset, y: from.y };
  const secondCorner = { x: gutter.right - inset, y: to.y };
  const turnShare = Math.min(0.5, MAX_TURN_HEIGHT / Math.abs(to.y - from.y));
  const entry = interpolatePoint(firstCorner, secondCorner, turnShare);
  const exit = interpolatePoint(firstCorner, secondCorner, 1 - turnShare);
  return [
    { start: from, control: firstCorner, end: entry },
    { start: entry, control: interpolatePoint(entry, exit, 0.5), end: exit },
    { start: exit, control: secondCorner, end: { x: to.x - ARROW_LENGTH, y: to.y } },
  ];
}
