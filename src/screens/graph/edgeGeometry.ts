import type { Point } from '@/types/geometry';

const ARROW_LENGTH = 6;
const ARROW_HALF_WIDTH = 4;
/** The horizontal reach of the curve's control points, as a share of the edge's width. */
const CONTROL_POINT_REACH = 0.7;

function interpolatePoint(from: Point, to: Point, progress: number): Point {
  'worklet';
  return { x: from.x + (to.x - from.x) * progress, y: from.y + (to.y - from.y) * progress };
}

/** Returns the control points and end of the first `progress` of the edge, by de Casteljau subdivision. */
function subdivideCurve(from: Point, to: Point, progress: number): [Point, Point, Point] {
  'worklet';
  const end = { x: to.x - ARROW_LENGTH, y: to.y };
  const reach = (end.x - from.x) * CONTROL_POINT_REACH;
  const firstControl = { x: from.x + reach, y: from.y };
  const secondControl = { x: end.x - reach, y: end.y };

  const first = interpolatePoint(from, firstControl, progress);
  const middle = interpolatePoint(firstControl, secondControl, progress);
  const last = interpolatePoint(secondControl, end, progress);
  const second = interpolatePoint(first, middle, progress);
  return [
    first,
    second,
    interpolatePoint(second, interpolatePoint(middle, last, progress), progress),
  ];
}

/** Returns the SVG path of an edge drawn up to `progress`, from 0 to 1. */
export function buildCurvePath(from: Point, to: Point, progress: number): string {
  'worklet';
  const [first, second, tip] = subdivideCurve(from, to, progress);
  return `M${from.x} ${from.y}C${first.x} ${first.y} ${second.x} ${second.y} ${tip.x} ${tip.y}`;
}

/** Returns the SVG path of the arrowhead at the tip of an edge drawn up to `progress`. */
export function buildArrowPath(from: Point, to: Point, progress: number): string {
  'worklet';
  const tip = subdivideCurve(from, to, progress)[2];
  // The arrowhead points right, so it grows only as the curve becomes horizontal at its end.
  const size = Math.max(0, progress * 5 - 4);
  return `M${tip.x} ${tip.y - ARROW_HALF_WIDTH * size}L${tip.x + ARROW_LENGTH * size} ${tip.y}L${tip.x} ${tip.y + ARROW_HALF_WIDTH * size}Z`;
}
