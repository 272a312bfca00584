import type { IdentifiedRecord } from '@/types/record';

import type { KeyValueStorage } from './keyValueStorage';
import {
  DELETION_MARKER_KEY,
  getRecordKey,
  getValueKey,
  isPlayerKey,
  isRecordKey,
} from './playerKeys';
import { createPlayerWriter, type PlayerWriter } from './playerWriter';
import { readEntries } from './readEntries';
import type { FaultReporter } from './storageFault';
import { decodeValue, encodeValue, type ValueFormat } from './valueFormat';

/**
 * Versioned, validated access to the player's data. A read omits an invalid or unreadable value and
 * reports a fault. `isAutomatic` is described on `PlayerWrite`.
 */
export type PlayerStorage = Pick<PlayerWriter, 'flushWrites' | 'deleteAllValues'> & {
  /** Lists the stored keys and finishes an interrupted deletion. It must precede the reads. */
  prepareReads(): Promise<void>;
  readValue<T>(format: ValueFormat<T>): Promise<T | undefined>;
  readRecords<T extends IdentifiedRecord>(format: ValueFormat<T>): Promise<T[]>;
  writeValue<T>(format: ValueFormat<T>, value: T, isAutomatic: boolean): void;
  writeRecord<T extends IdentifiedRecord>(
    format: ValueFormat<T>,
    record: T,
    isAutomatic: boolean,
  ): void;
  deleteRecord(collectionName: string, recordId: string): void;
};

/** `deleteAllValues` keeps the values that are named in `retainedNames`. */
export function createPlayerStorage(
  storage: KeyValueStorage,
  reportFault: FaultReporter,
  retainedNames: string[],
): PlayerStorage {
  const retainedKeys = retainedNames.map(getValueKey);
  const isDeletable = (key: string): boolean => isPlayerKey(key) && !retainedKeys.includes(key);
  const writer = createPlayerWriter(storage, reportFault, isDeletable);
  let storedKeys: readonly string[] = [];

  function handleReadFailure(key?: string): void {
    writer.blockWrites(key);
    reportFault('readFailed');
  }

  /** A value is valid only under its expected key, so a collection never holds an id twice. */
  async function readKeys<T>(
    keys: string[],
    format: ValueFormat<T>,
    getExpectedKey: (value: T) => string,
  ): Promise<T[]> {
    const values: T[] = [];
    for (const [key, json] of await readEntries(storage, keys)) {
      if (json === undefined) handleReadFailure(key);
      if (typeof json !== 'string') continue;
      const result = decodeValue(json, format);
      if ('value' in result && getExpectedKey(result.value) === key) {
        values.push(result.value);
      } else {
        await writer.moveToBackup(key, json);
        reportFault('fault' in result ? result.fault : 'invalidValue');
      }
    }
    return values;
  }

  function writeKey<T>(key: string, format: ValueFormat<T>, value: T, isAutomatic: boolean): void {
    const perform = (): Promise<void> => storage.setItem(key, encodeValue(value, format));
    writer.scheduleWrite(key, { isAutomatic, perform });
  }

  return {
    flushWrites: writer.flushWrites,
    deleteAllValues: writer.deleteAllValues,
    async prepareReads() {
      try {
        storedKeys = await storage.getAllKeys();
      } catch {
        return handleReadFailure();
      }
      if (storedKeys.includes(DELETION_MARKER_KEY)) {
        storedKeys = storedKeys.filter((key) => !isDeletable(key));
        await writer.deleteAllValues();
      }
    },
    async readValue(format) {
      const valueKey = getValueKey(format.name);
      const keys = storedKeys.filter((key) => key === valueKey);
      return (await readKeys(keys, format, () => valueKey))[0];
    },
    readRecords(format) {
      const keys = storedKeys.filter((key) => isRecordKey(key, format.name));
      return readKeys(keys, format, ({ id }) => getRecordKey(format.name, id));
    },
    writeValue: (format, value, isAutomatic) =>
      writeKey(getValueKey(format.name), format, value, isAutomatic),
    writeRecord: (format, record, isAutomatic) =>
      writeKey(getRecordKey(format.name, record.id), format, record, isAutomatic),
    deleteRecord(collectionName, recordId) {
      const key = getRecordKey(collectionName, recordId);
      writer.scheduleWrite(key, { isAutomatic: false, perform: () => storage.removeItem(key) });
    },
  };
}
