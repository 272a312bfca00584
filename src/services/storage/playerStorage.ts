import * as z from 'zod';

import { createRecordId } from '@/utils/createRecordId';
import { parseJson } from '@/utils/parseJson';

import type { KeyValueStorage } from './keyValueStorage';
import { createWriteQueue } from './writeQueue';

const PLAYER_FORMAT_VERSION = 1;
const VALUE_PREFIX = 'player/';
const BACKUP_PREFIX = 'player-backup/';

const envelopeSchema = z.object({ version: z.int(), value: z.unknown() });

export type StorageFault = 'invalidValue' | 'newerVersion' | 'readFailed' | 'writeFailed';

/** Versioned, validated access to the player's values, addressed by name. */
export type PlayerStorage = {
  /** Returns the valid values named `name` or `name/<id>`. An invalid one is moved to a backup key. */
  readValues<T>(name: string, schema: z.ZodType<T>): Promise<T[]>;
  writeValue(name: string, value: unknown): void;
  deleteValue(name: string): void;
  /** Attempts every pending write. Resolves to true when none is left. */
  flushWrites(): Promise<boolean>;
  /** Deletes every backup, and every value whose name is not in `retainedNames`. */
  deleteAllValues(retainedNames: string[]): Promise<void>;
};

export function createPlayerStorage(
  storage: KeyValueStorage,
  reportFault: (fault: StorageFault) => void,
): PlayerStorage {
  /** Keys whose stored value could not be read or backed up, and so must not be overwritten. */
  const protectedKeys = new Set<string>();
  const writeQueue = createWriteQueue(
    async (key, json) => {
      if (protectedKeys.has(key)) throw new Error(`Key "${key}" holds a value that has no backup`);
      await (json === null ? storage.removeItem(key) : storage.setItem(key, json));
    },
    () => reportFault('writeFailed'),
  );

  async function moveToBackup(key: string, json: string): Promise<void> {
    try {
      await storage.setItem(
        `${key.replace(VALUE_PREFIX, BACKUP_PREFIX)}/${createRecordId()}`,
        json,
      );
      await storage.removeItem(key);
    } catch {
      protectedKeys.add(key);
    }
  }

  async function readEntries(rootKey: string): Promise<readonly [string, string | null][]> {
    try {
      const keys = await storage.getAllKeys();
      return await storage.multiGet(
        keys.filter((key) => key === rootKey || key.startsWith(`${rootKey}/`)),
      );
    } catch {
      protectedKeys.add(rootKey);
      reportFault('readFailed');
      return [];
    }
  }

  return {
    async readValues<T>(name: string, schema: z.ZodType<T>) {
      const values: T[] = [];
      for (const [key, json] of await readEntries(VALUE_PREFIX + name)) {
        if (json === null) continue;
        const { version = 0, value } = parseJson(json, envelopeSchema) ?? {};
        const result = schema.safeParse(value);
        if (version === PLAYER_FORMAT_VERSION && result.success) {
          values.push(result.data);
        } else {
          await moveToBackup(key, json);
          reportFault(version > PLAYER_FORMAT_VERSION ? 'newerVersion' : 'invalidValue');
        }
      }
      return values;
    },
    writeValue(name, value) {
      writeQueue.enqueueWrite(
        VALUE_PREFIX + name,
        JSON.stringify({ version: PLAYER_FORMAT_VERSION, value }),
      );
    },
    deleteValue: (name) => writeQueue.enqueueWrite(VALUE_PREFIX + name, null),
    flushWrites: writeQueue.flushWrites,
    async deleteAllValues(retainedNames) {
      const retainedKeys = retainedNames.map((name) => VALUE_PREFIX + name);
      const isDeleted = (key: string): boolean =>
        (key.startsWith(VALUE_PREFIX) || key.startsWith(BACKUP_PREFIX)) &&
        !retainedKeys.includes(key);
      await writeQueue.cancelWrites(isDeleted);
      await storage.multiRemove((await storage.getAllKeys()).filter(isDeleted));
      protectedKeys.clear();
    },
  };
}
