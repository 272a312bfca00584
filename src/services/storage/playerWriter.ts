import type { KeyValueStorage } from './keyValueStorage';
import { createBackupKey, DELETION_MARKER_KEY, isRecordKey } from './playerKeys';
import type { FaultReporter } from './storageFault';
import { createWriteQueue } from './writeQueue';

type PlayerWrite = {
  /** True when a later launch repeats the change by itself, so its failure is not reported. */
  isAutomatic: boolean;
  perform(): Promise<void>;
};

/** Orders the writes of player data, and never lets one destroy a value that was not loaded. */
export type PlayerWriter = {
  /** Reports the failure of a key once, until a write to that key succeeds. */
  scheduleWrite(key: string, write: PlayerWrite): void;
  /** Refuses the writes to `key`, or to every key when `key` is omitted. */
  blockWrites(key?: string): void;
  /** Moves `json` from `key` to a backup key. A failure is retried before each write to `key`. */
  moveToBackup(key: string, json: string): Promise<void>;
  /**
   * Attempts every pending write. Reports a fault and resolves to false when a change that the
   * player made is still unsaved; `collectionName` limits that check to one collection.
   */
  flushWrites(collectionName?: string): Promise<boolean>;
  /** Resolves to false on a failure. The deletion is then retried before any later write. */
  deleteAllValues(): Promise<boolean>;
};

export function createPlayerWriter(
  storage: KeyValueStorage,
  reportFault: FaultReporter,
  isDeletable: (key: string) => boolean,
): PlayerWriter {
  const queue = createWriteQueue<PlayerWrite>();
  const pendingBackups = new Map<string, string>();
  const reportedKeys = new Set<string>();
  const blockedKeys = new Set<string>();
  let isEveryKeyBlocked = false;

  const isBlocked = (key: string): boolean => isEveryKeyBlocked || blockedKeys.has(key);
  const isDeletionPending = (): boolean => queue.pendingWrites.has(DELETION_MARKER_KEY);
  const isUnsaved = (key: string): boolean => queue.pendingWrites.get(key)?.isAutomatic === false;

  function reportUnsavedKey(key: string): void {
    reportedKeys.add(key);
    reportFault(isBlocked(key) ? 'writeBlocked' : 'writeFailed');
  }

  async function finishBackup(key: string): Promise<void> {
    const json = pendingBackups.get(key);
    if (json === undefined) return;
    await storage.setItem(createBackupKey(key), json);
    pendingBackups.delete(key);
    await storage.removeItem(key);
  }

  async function performWrite(key: string, write: PlayerWrite): Promise<void> {
    if (isBlocked(key)) throw new Error(`Key "${key}" may hold a value that could not be read`);
    if (isDeletionPending()) throw new Error(`Key "${key}" would be lost to the pending deletion`);
    await finishBackup(key);
    await write.perform();
    reportedKeys.delete(key);
  }

  async function performDeletion(): Promise<void> {
    // A full storage has no room for the marker, and the deletion must work there too.
    await storage.setItem(DELETION_MARKER_KEY, 'pending').catch(() => undefined);
    await storage.multiRemove((await storage.getAllKeys()).filter(isDeletable));
    await storage.removeItem(DELETION_MARKER_KEY);
    pendingBackups.clear();
    reportedKeys.clear();
    blockedKeys.clear();
    isEveryKeyBlocked = false;
  }

  return {
    scheduleWrite(key, write) {
      queue.enqueueWrite(key, {
        // The new value includes the unsaved change that it replaces.
        isAutomatic: write.isAutomatic && !isUnsaved(key),
        perform: () => performWrite(key, write),
      });
      void queue.attemptWrites().then((failedKeys) => {
        if (failedKeys.has(key) && isUnsaved(key) && !reportedKeys.has(key)) reportUnsavedKey(key);
      });
    },
    blockWrites(key) {
      if (key === undefined) isEveryKeyBlocked = true;
      else blockedKeys.add(key);
    },
    async moveToBackup(key, json) {
      pendingBackups.set(key, json);
      await finishBackup(key).catch(() => undefined);
    },
    async flushWrites(collectionName) {
      const unsavedKeys = [...(await queue.attemptWrites())].filter(
        (key) => isUnsaved(key) && (!collectionName || isRecordKey(key, collectionName)),
      );
      unsavedKeys.forEach(reportUnsavedKey);
      return unsavedKeys.length === 0;
    },
    async deleteAllValues() {
      queue.cancelWrites(isDeletable);
      queue.enqueueWrite(DELETION_MARKER_KEY, { isAutomatic: true, perform: performDeletion });
      await queue.attemptWrites();
      return !isDeletionPending();
    },
  };
}
