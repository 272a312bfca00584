import type { IdentifiedRecord } from '@/types/record';

export function indexById<T extends IdentifiedRecord>(records: readonly T[]): Map<string, T> {
  const recordsById = new Map<string, T>();
  for (const record of records) recordsById.set(record.id, record);
  return recordsById;
}

/** Appends `value` to the list at `key` in `lists`, creating the list if necessary. */
export function appendToList<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/**
 * Returns `values` by ascending `getKey`; equal keys keep their order. Only the distinct keys are
 * compared, so the time is linear when they are few.
 */
export function bucketSortBy<T>(values: readonly T[], getKey: (value: T) => number): T[] {
  const buckets = new Map<number, T[]>();
  values.forEach((value) => appendToList(buckets, getKey(value), value));
  const keys = [...buckets.keys()].sort((left, right) => left - right);
  return concatLists(keys.map((key) => buckets.get(key)!));
}

/** Equivalent to `lists.flat()`, which copies element by element and is slow on long lists. */
export function concatLists<T>(lists: readonly (readonly T[])[]): T[] {
  return ([] as T[]).concat(...lists);
}

/** Returns `values` without `value` if it is present, and with it otherwise. */
export function toggleValue<T>(values: readonly T[], value: T): T[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** Returns `records` with the record that has the id of `record` replaced, or with `record` appended. */
export function upsertRecord<T extends IdentifiedRecord>(records: readonly T[], record: T): T[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((other) => (other.id === record.id ? record : other))
    : [...records, record];
}

/** Returns a copy of `entries` with `key` set to `value`, or removed if `value` is `undefined`. */
export function setEntry<T>(
  entries: Record<string, T>,
  key: string,
  value: T | undefined,
): Record<string, T> {
  const nextEntries = { ...entries };
  if (value === undefined) delete nextEntries[key];
  else nextEntries[key] = value;
  return nextEntries;
}
