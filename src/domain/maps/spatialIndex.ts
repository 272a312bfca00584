import KDBush from 'kdbush';

import type { Bounds, Point } from '@/types/geometry';
import { appendToList } from '@/utils/collections';

/** Cells whose columns differ by this number share a key, which only adds distant candidates. */
const GRID_COLUMN_COUNT = 2 ** 12;
/** Smaller than the default, because most queries cover only a few entries. */
const TREE_NODE_SIZE = 8;

type NeighborGrid<T> = {
  addEntry(entry: T): void;
  /** Returns every entry within the grid's radius of `position`, and some that are farther away. */
  listCandidates(position: Point): readonly T[];
  /** Returns the nearest entry within the grid's radius of `position`. */
  findNearest(position: Point): T | undefined;
};

/** Stores an entry in its cell and the eight around it, so that a lookup reads a single cell. */
export function createNeighborGrid<T extends Point>(
  radius: number,
  initialEntries: readonly T[] = [],
): NeighborGrid<T> {
  const entriesByCellKey = new Map<number, T[]>();

  function getCellKey({ x, y }: Point): number {
    return Math.floor(y / radius) * GRID_COLUMN_COUNT + Math.floor(x / radius);
  }

  function addEntry(entry: T): void {
    const centerKey = getCellKey(entry);
    for (let row = -1; row <= 1; row++) {
      for (let column = -1; column <= 1; column++) {
        appendToList(entriesByCellKey, centerKey + row * GRID_COLUMN_COUNT + column, entry);
      }
    }
  }

  function listCandidates(position: Point): readonly T[] {
    return entriesByCellKey.get(getCellKey(position)) ?? [];
  }

  function findNearest(position: Point): T | undefined {
    const { x, y } = position;
    const candidates = listCandidates(position);
    let nearest: T | undefined;
    let minSquaredDistance = radius * radius;
    // Runs for every point of a map, so it avoids an iterator and a call for each candidate.
    for (let index = 0; index < candidates.length; index++) {
      const candidate = candidates[index]!;
      const deltaX = candidate.x - x;
      const deltaY = candidate.y - y;
      const squaredDistance = deltaX * deltaX + deltaY * deltaY;
      if (squaredDistance < minSquaredDistance) {
        nearest = candidate;
        minSquaredDistance = squaredDistance;
      }
    }
    return nearest;
  }

  initialEntries.forEach(addEntry);
  return { addEntry, listCandidates, findNearest };
}

export type RangeQuery<T> = (bounds: Bounds) => T[];

/** Returns a function that lists the `entries` within given bounds. */
export function createRangeQuery<T extends Point>(entries: readonly T[]): RangeQuery<T> {
  const tree = new KDBush(entries.length, TREE_NODE_SIZE);
  for (const { x, y } of entries) tree.add(x, y);
  tree.finish();
  return (bounds) => tree.range(...bounds).map((index) => entries[index]!);
}
