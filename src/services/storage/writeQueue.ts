export type WriteQueue<Write> = {
  /** Schedules `write` last, replacing the pending write of `key`. */
  enqueueWrite(key: string, write: Write): void;
  /** Attempts every pending write. Resolves to the keys whose write failed. */
  attemptWrites(): Promise<ReadonlySet<string>>;
  /** The writes that have not succeeded yet, by key. */
  pendingWrites: ReadonlyMap<string, Write>;
  /** Drops the pending writes whose key matches `predicate`. */
  cancelWrites(predicate: (key: string) => boolean): void;
};

/** Runs writes one at a time, in order. A failed write stays pending until the next attempt. */
export function createWriteQueue<Write extends { perform(): Promise<void> }>(): WriteQueue<Write> {
  const pendingWrites = new Map<string, Write>();
  let lastAttempt = Promise.resolve(new Set<string>());
  let isAttemptScheduled = false;

  async function performPendingWrites(): Promise<Set<string>> {
    const failedKeys = new Set<string>();
    let hasSucceeded = false;
    for (const [key, write] of pendingWrites) {
      try {
        await write.perform();
        hasSucceeded = true;
        if (pendingWrites.get(key) === write) pendingWrites.delete(key);
      } catch {
        failedKeys.add(key);
      }
    }
    // A successful write may have freed the space that a failed one needs.
    return hasSucceeded && failedKeys.size > 0 ? performPendingWrites() : failedKeys;
  }

  return {
    pendingWrites,
    enqueueWrite(key, write) {
      // Deleting first moves the key to the end of the map's iteration order.
      pendingWrites.delete(key);
      pendingWrites.set(key, write);
    },
    attemptWrites() {
      if (isAttemptScheduled) return lastAttempt;
      isAttemptScheduled = true;
      lastAttempt = lastAttempt.then(() => {
        isAttemptScheduled = false;
        return performPendingWrites();
      });
      return lastAttempt;
    },
    cancelWrites(predicate) {
      for (const key of [...pendingWrites.keys()].filter(predicate)) pendingWrites.delete(key);
    },
  };
}
