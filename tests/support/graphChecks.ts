import range from 'lodash/range';

import { truncateSegment } from '@/domain/graph/edgeCurve';
import type { GraphLayout, PositionedNode } from '@/domain/graph/graphLayout';
import { getTileSize, LABEL_GAP } from '@/domain/graph/nodeMetrics';
import type { Bounds, Point } from '@/types/geometry';

const TOLERANCE = 0.001;
/** From the centre line of an edge, whose stroke is up to 2 wide, to the text of a label. */
const MIN_LABEL_DISTANCE = 2;
const SAMPLE_PROGRESSES = range(0, 1, 0.04);

function areOverlapping(first: Bounds, second: Bounds) {
  return (
    Math.min(first[2], second[2]) - Math.max(first[0], second[0]) > TOLERANCE &&
    Math.min(first[3], second[3]) - Math.max(first[1], second[1]) > TOLERANCE
  );
}

function isLabelTouched({ node, label, center, box }: PositionedNode, points: Point[]) {
  const top = center.y + getTileSize(node.column) / 2 + LABEL_GAP;
  const bottom = box[3] - LABEL_GAP;
  const left = center.x - label.width / 2 - MIN_LABEL_DISTANCE;
  const right = center.x + label.width / 2 + MIN_LABEL_DISTANCE;
  return points.some(({ x, y }) => x > left && x < right && y > top && y < bottom);
}

/** Describes each overlap of node boxes, each box outside the canvas and each label that an edge touches. */
export function listLayoutViolations({ nodes, edges, size }: GraphLayout): string[] {
  const edgePoints = edges
    .flatMap(({ curve }) => curve)
    .flatMap((segment) =>
      SAMPLE_PROGRESSES.map((progress) => truncateSegment(segment, progress).end),
    );

  return nodes.flatMap((positionedNode, index) => {
    const { node, box } = positionedNode;
    const violations = nodes
      .slice(index + 1)
      .filter((other) => areOverlapping(box, other.box))
      .map((other) => `${node.id} overlaps ${other.node.id}`);
    if (box[0] < 0 || box[1] < 0 || box[2] > size.width || box[3] > size.height) {
      violations.push(`${node.id} is outside the canvas`);
    }
    if (isLabelTouched(positionedNode, edgePoints)) {
      violations.push(`An edge touches the label of ${node.id}`);
    }
    return violations;
  });
}
