import maxBy from 'lodash/maxBy';

/** Returns the value that occurs most often in `values`; on a tie, the one that occurs first. */
export function findMostFrequent<T>(values: readonly T[]): T | undefined {
  const counts = new Map<T, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return maxBy([...counts.keys()], (value) => counts.get(value));
}
