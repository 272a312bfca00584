import type { Expedition } from '@/types/expedition';
import type { FieldNote } from '@/types/note';
import type { IdentifiedRecord } from '@/types/record';

import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { encodePlayerEntries } from './playerEntries';

const PAST_TIME = '2026-11-03T05:00:00.000Z';

export function createExpedition(fields: Partial<Expedition> = {}): Expedition {
  return {
    id: 'expedition',
    mapId: 'cinder_flats',
    date: PAST_TIME,
    outcome: 'extracted',
    lootValue: 1000,
    notes: '',
    ...fields,
  };
}

export function createNote(fields: Partial<FieldNote> = {}): FieldNote {
  return {
    id: 'note',
    title: 'Route',
    body: '',
    createdAt: PAST_TIME,
    updatedAt: PAST_TIME,
    ...fields,
  };
}

/** Returns `records` as the player values of the collection `name`. */
export function createCollectionValues(name: string, records: IdentifiedRecord[]) {
  return Object.fromEntries(records.map((record) => [`${name}/${record.id}`, record]));
}

export function createSeededStorage(playerValues: Record<string, unknown>) {
  return createMemoryStorage(encodePlayerEntries(playerValues));
}

export function readCollection(storage: MemoryStorage, name: string) {
  return [...storage.values]
    .filter(([key]) => key.startsWith(`player/${name}/`))
    .map(([, json]) => JSON.parse(json).value);
}
