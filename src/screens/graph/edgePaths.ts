import { ARROW_LENGTH, type CurveSegment, truncateSegment } from '@/domain/graph/edgeCurve';
import type { Point } from '@/types/geometry';

const ARROW_HALF_WIDTH = 4;

/** Returns the SVG path of `curve` drawn up to `progress`, from 0 to 1. */
export function buildCurvePath(curve: CurveSegment[], progress: number): string {
  'worklet';
  const segmentCount = progress * curve.length;
  const commands = curve.slice(0, Math.ceil(segmentCount)).map((segment, index) => {
    const { control, end } = truncateSegment(segment, Math.min(1, segmentCount - index));
    return `Q${control.x} ${control.y} ${end.x} ${end.y}`;
  });
  const { start } = curve[0]!;
  return `M${start.x} ${start.y}${commands.join('')}`;
}

/** Returns the SVG path of an arrowhead that points right at `tip`. */
export function buildArrowPath(tip: Point): string {
  return `M${tip.x} ${tip.y}l${-ARROW_LENGTH} ${-ARROW_HALF_WIDTH}v${2 * ARROW_HALF_WIDTH}Z`;
}
