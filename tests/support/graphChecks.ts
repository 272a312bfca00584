import type { GraphLayout } from '@/domain/graph/graphLayout';

const TOLERANCE = 0.001;

/** Returns a description of each pair of overlapping node boxes and each box outside the canvas. */
export function listLayoutViolations({ nodes, size }: GraphLayout): string[] {
  return nodes.flatMap(({ node, box }, index) => {
    const overlaps = nodes
      .slice(index + 1)
      .filter(
        ({ box: other }) =>
          Math.min(box[2], other[2]) - Math.max(box[0], other[0]) > TOLERANCE &&
          Math.min(box[3], other[3]) - Math.max(box[1], other[1]) > TOLERANCE,
      )
      .map((other) => `${node.id} overlaps ${other.node.id}`);
    const isOutside = box[0] < 0 || box[1] < 0 || box[2] > size.width || box[3] > size.height;
    return isOutside ? [...overlaps, `${node.id} is outside the canvas`] : overlaps;
  });
}
