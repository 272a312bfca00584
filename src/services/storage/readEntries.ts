import chunk from 'lodash/chunk';

import type { KeyValueStorage } from './keyValueStorage';

/** The time that AsyncStorage takes to prepare a `multiGet` is quadratic in its key count. */
const BATCH_SIZE = 250;

/** The value is `null` when the key is absent, and `undefined` when it could not be read. */
type Entry = readonly [key: string, value: string | null | undefined];

async function readBatch(storage: KeyValueStorage, keys: string[]): Promise<readonly Entry[]> {
  try {
    return await storage.multiGet(keys);
  } catch {
    // AsyncStorage merges concurrent `multiGet` calls, and one unreadable key fails all of them.
    return Promise.all(
      keys.map(async (key): Promise<Entry> => [
        key,
        await storage.getItem(key).catch(() => undefined),
      ]),
    );
  }
}

/** Reads `keys`. An unreadable value affects only its own entry. */
export async function readEntries(storage: KeyValueStorage, keys: string[]): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (const batch of chunk(keys, BATCH_SIZE)) entries.push(...(await readBatch(storage, batch)));
  return entries;
}
