import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

const ANDROID_TOTAL_LIMIT_BYTES = 6 * 1024 * 1024;
const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;

export type MemoryStorage = KeyValueStorage & {
  values: Map<string, string>;
  capacityBytes: number;
  /** A read that includes one of these keys fails, until the key is written again. */
  unreadableKeys: Set<string>;
  /** The number of writes and deletions so far. */
  writeCount: number;
  /** Writes and deletions beyond this count have no effect, as if the process had been killed. */
  writeLimit: number;
  getSizeBytes(): number;
};

/** AsyncStorage with Android's limits: a write fails when full, and an oversized value fails on read. */
export function createMemoryStorage(initialValues: Iterable<[string, string]> = []): MemoryStorage {
  const values = new Map(initialValues);

  function readValue(key: string) {
    if (storage.unreadableKeys.has(key)) throw new Error(`Key "${key}" is unreadable`);
    const value = values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_VALUE_LIMIT_BYTES) {
      throw new Error(`Value of "${key}" exceeds ${ANDROID_VALUE_LIMIT_BYTES} bytes`);
    }
    return value;
  }

  function applyWrite(write: () => void) {
    storage.writeCount += 1;
    if (storage.writeCount <= storage.writeLimit) write();
  }

  const storage: MemoryStorage = {
    values,
    capacityBytes: ANDROID_TOTAL_LIMIT_BYTES,
    unreadableKeys: new Set(),
    writeCount: 0,
    writeLimit: Infinity,
    getSizeBytes: () =>
      [...values.values()].reduce((total, value) => total + Buffer.byteLength(value), 0),
    getItem: async (key) => readValue(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    async setItem(key, value) {
      const growthBytes = Buffer.byteLength(value) - Buffer.byteLength(values.get(key) ?? '');
      if (storage.getSizeBytes() + growthBytes > storage.capacityBytes) {
        throw new Error(`Writing "${key}" exceeds the capacity of ${storage.capacityBytes} bytes`);
      }
      storage.unreadableKeys.delete(key);
      applyWrite(() => values.set(key, value));
    },
    removeItem: async (key) => applyWrite(() => values.delete(key)),
    multiRemove: async (keys) => keys.forEach((key) => applyWrite(() => values.delete(key))),
  };
  return storage;
}

export function listKeys({ values }: MemoryStorage, prefix: string) {
  return [...values.keys()].filter((key) => key.startsWith(prefix));
}

/**
 * Runs `operation` on copies of `initialStorage`, killed after 0, 1, 2, … writes. Returns the storage
 * that each run leaves behind; the last run is complete.
 */
export async function interruptAtEachWrite(
  initialStorage: MemoryStorage,
  operation: (storage: MemoryStorage) => Promise<unknown>,
) {
  const results: MemoryStorage[] = [];
  for (let writeLimit = 0; ; writeLimit++) {
    const storage = createMemoryStorage(initialStorage.values);
    storage.writeLimit = writeLimit;
    await operation(storage);
    results.push(createMemoryStorage(storage.values));
    if (storage.writeCount <= writeLimit) return results;
  }
}
