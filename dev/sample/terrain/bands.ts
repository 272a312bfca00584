import minBy from 'lodash/minBy';

import { getDistance } from '@/domain/maps/geometry';
import type { Point } from '@/types/geometry';

import type { Random } from '../mapRandom';

const SMOOTHING_PASS_COUNT = 4;

/** A road or a body of water, as closely spaced points along its centre line. */
export type Band = { points: Point[]; width: number };

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Rounds the corners of `course` with Chaikin's algorithm. */
export function createBand(course: Point[], width: number): Band {
  let points = course;
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    const innerPoints = points.flatMap((start, index, all) => {
      const end = all[index + 1];
      return end ? [0.25, 0.75].map((fraction) => interpolatePoint(start, end, fraction)) : [];
    });
    points = [...course.slice(0, 1), ...innerPoints, ...course.slice(-1)];
  }
  return { points, width };
}

/** Returns curved roads along the minimum spanning tree of `nodes`. */
export function createRoads(nodes: Point[], width: number, random: Random): Band[] {
  const connectedNodes = nodes.slice(0, 1);
  const roads: Band[] = [];
  while (connectedNodes.length < nodes.length) {
    const edges = nodes
      .filter((node) => !connectedNodes.includes(node))
      .flatMap((end) => connectedNodes.map((start) => ({ start, end })));
    const { start, end } = minBy(edges, (edge) => getDistance(edge.start, edge.end))!;
    const bends = [0.33, 0.66].map((fraction) =>
      random.getPosition(interpolatePoint(start, end, fraction), 45),
    );
    roads.push(createBand([start, ...bends, end], width));
    connectedNodes.push(end);
  }
  return roads;
}

export function isNearBand({ points, width }: Band, position: Point, margin: number): boolean {
  return points.some((point) => getDistance(point, position) < width / 2 + margin);
}

/** Returns the markup of `bands`, each widened by `extraWidth`. */
export function renderBands(bands: Band[], extraWidth: number, attributes: string): string {
  const lines = bands.map(({ points, width }) => {
    const coordinates = points.map(({ x, y }) => `${x},${y}`).join(' ');
    return `<polyline points="${coordinates}" stroke-width="${Math.max(width + extraWidth, 1)}"/>`;
  });
  return `<g fill="none" stroke-linecap="round" stroke-linejoin="round"><g ${attributes}>${lines.join('')}</g></g>`;
}
