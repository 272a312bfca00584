import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

const ANDROID_TOTAL_LIMIT_BYTES = 6 * 1024 * 1024;
const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;

export type MemoryStorage = KeyValueStorage & {
  values: Map<string, string>;
  capacityBytes: number;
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
      applyWrite(() => values.set(key, value));
    },
    removeItem: async (key) => applyWrite(() => values.delete(key)),
    multiRemove: async (keys) => keys.forEach((key) => applyWrite(() => values.delete(key))),
  };
  return storage;
}
