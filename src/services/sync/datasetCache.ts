import * as z from 'zod';

import type { IdentifiedRecord } from '@/types/record';
import { createRecordId } from '@/utils/createRecordId';
import { parseJson } from '@/utils/parseJson';

import type { DatasetDefinition, DatasetSnapshot } from './datasets';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import { readEntries } from '../storage/readEntries';

/** Increment when a cached record type changes; a cache with another version is fetched again. */
const CACHE_FORMAT_VERSION = 1;
/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays below 1 MB. */
const MAX_CHUNK_LENGTH = 300_000;
const POINTER_PREFIX = 'cache/';
const CHUNK_PREFIX = 'cache-chunk/';

const pointerSchema = z.object({
  formatVersion: z.literal(CACHE_FORMAT_VERSION),
  chunks: z.array(z.object({ key: z.string().startsWith(CHUNK_PREFIX), length: z.int() })),
  lastSyncedAt: z.iso.datetime(),
  patch: z.string().optional(),
  isIncomplete: z.boolean().optional(),
  affectedItemIds: z.array(z.string()).optional(),
});

type Pointer = z.infer<typeof pointerSchema>;

async function readPointer(storage: KeyValueStorage, key: string): Promise<Pointer | undefined> {
  return parseJson(await storage.getItem(key), pointerSchema);
}

function listChunkKeys(pointer: Pointer | undefined): string[] {
  return pointer?.chunks.map(({ key }) => key) ?? [];
}

/** Ignores a failure, because `deleteOrphanedChunks` finds the chunks at the next launch. */
async function deleteChunks(storage: KeyValueStorage, pointer: Pointer | undefined): Promise<void> {
  await storage.multiRemove(listChunkKeys(pointer)).catch(() => undefined);
}

/** Serializes `records` into JSON arrays of about `MAX_CHUNK_LENGTH` characters at most. */
function serializeChunks(records: unknown[]): string[] {
  const chunks: string[][] = [];
  let chunkLength = Infinity;
  for (const record of records) {
    const json = JSON.stringify(record);
    if (chunkLength + json.length > MAX_CHUNK_LENGTH) {
      chunks.push([]);
      chunkLength = 0;
    }
    chunks.at(-1)?.push(json);
    chunkLength += json.length + 1;
  }
  return chunks.map((chunk) => `[${chunk.join(',')}]`);
}

/** Returns the cached snapshot of `dataset`, or `undefined` when it is absent or unreadable. */
export async function readCachedDataset<T extends IdentifiedRecord>(
  storage: KeyValueStorage,
  { name, codec }: DatasetDefinition<T>,
): Promise<DatasetSnapshot<T> | undefined> {
  try {
    const pointer = await readPointer(storage, POINTER_PREFIX + name);
    if (!pointer) return undefined;

    const chunksByKey = new Map(await readEntries(storage, listChunkKeys(pointer)));
    const storedRecords = pointer.chunks.flatMap(({ key, length }) => {
      const chunk = chunksByKey.get(key);
      if (chunk?.length !== length) {
        throw new Error(`Chunk "${key}" has length ${chunk?.length}; expected ${length}`);
      }
      return JSON.parse(chunk);
    });
    const records = codec ? storedRecords.map(codec.decodeRecord) : storedRecords;
    const { lastSyncedAt, patch, isIncomplete, affectedItemIds } = pointer;
    return { records, lastSyncedAt, patch, isIncomplete, affectedItemIds };
  } catch {
    return undefined;
  }
}

/**
 * Replaces the cache of `dataset` atomically: the chunks go under new keys, and a single write of
 * the pointer key commits them. On failure the previous cache is intact.
 */
export async function writeCachedDataset<T extends IdentifiedRecord>(
  storage: KeyValueStorage,
  { name, codec }: DatasetDefinition<T>,
  { records, lastSyncedAt, patch, isIncomplete, affectedItemIds }: DatasetSnapshot<T>,
): Promise<void> {
  const previousPointer = await readPointer(storage, POINTER_PREFIX + name).catch(() => undefined);
  const generationId = createRecordId();
  const chunks = serializeChunks(codec ? records.map(codec.encodeRecord) : records).map(
    (value, index) => ({ key: `${CHUNK_PREFIX}${name}/${generationId}/${index}`, value }),
  );
  const pointer: Pointer = {
    formatVersion: CACHE_FORMAT_VERSION,
    chunks: chunks.map(({ key, value }) => ({ key, length: value.length })),
    lastSyncedAt,
    patch,
    isIncomplete,
    affectedItemIds,
  };

  try {
    for (const { key, value } of chunks) await storage.setItem(key, value);
    await storage.setItem(POINTER_PREFIX + name, JSON.stringify(pointer));
  } catch (error) {
    await deleteChunks(storage, pointer);
    throw error;
  }
  await deleteChunks(storage, previousPointer);
}

/** Deletes the chunks that no pointer refers to, which an interrupted write leaves behind. */
export async function deleteOrphanedChunks(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  const pointers = await Promise.all(
    keys.filter((key) => key.startsWith(POINTER_PREFIX)).map((key) => readPointer(storage, key)),
  );
  const referencedKeys = new Set(pointers.flatMap(listChunkKeys));
  await storage.multiRemove(
    keys.filter((key) => key.startsWith(CHUNK_PREFIX) && !referencedKeys.has(key)),
  );
}
