export type WriteQueue = {
  /** Schedules a write of `value` to `key`, replacing a pending one. `null` deletes the key. */
  enqueueWrite(key: string, value: string | null): void;
  /** Attempts every pending write. Resolves to true when all of them succeeded. */
  flushWrites(): Promise<boolean>;
  /** Drops the pending writes whose key matches `predicate`, and waits for the one in progress. */
  cancelWrites(predicate: (key: string) => boolean): Promise<void>;
};

/** Runs writes one at a time, in order. A failed write stays pending, and the next flush retries it. */
export function createWriteQueue(
  performWrite: (key: string, value: string | null) => Promise<void>,
  onFailure: () => void,
): WriteQueue {
  const pendingWrites = new Map<string, string | null>();
  let lastFlush = Promise.resolve(true);

  async function performPendingWrites(): Promise<boolean> {
    let hasFailed = false;
    for (const [key, value] of pendingWrites) {
      try {
        await performWrite(key, value);
        if (pendingWrites.get(key) === value) pendingWrites.delete(key);
      } catch {
        hasFailed = true;
      }
    }
    if (hasFailed) onFailure();
    return !hasFailed;
  }

  function flushWrites(): Promise<boolean> {
    lastFlush = lastFlush.then(performPendingWrites);
    return lastFlush;
  }

  return {
    enqueueWrite(key, value) {
      // Deleting first moves the key to the end of the map's iteration order.
      pendingWrites.delete(key);
      pendingWrites.set(key, value);
      void flushWrites();
    },
    flushWrites,
    async cancelWrites(predicate) {
      for (const key of [...pendingWrites.keys()].filter(predicate)) pendingWrites.delete(key);
      await lastFlush;
    },
  };
}
