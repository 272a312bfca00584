import type * as z from 'zod';
import type { StoreApi } from 'zustand';

import type { PlayerStorage } from '@/services/storage/playerStorage';
import type { IdentifiedRecord } from '@/types/record';
import type { ReferenceMapper } from '@/types/reference';

/** Connects one zustand store to the player's storage. */
export type Persistence = {
  name: string;
  loadState(storage: PlayerStorage): Promise<void>;
  /** Writes each later state change to `storage`. Returns the unsubscribe function. */
  subscribeStorage(storage: PlayerStorage): () => void;
  subscribeListener(listener: () => void): () => void;
  resetState(): void;
  /** Calls `visitor` with each game id in the state, and discards its results. */
  visitReferences(visitor: ReferenceMapper): void;
  /** Replaces each game id in the state with the result of `mapId`. */
  renameReferences(mapId: ReferenceMapper): void;
};

type MapReferences<T> = (value: T, mapId: ReferenceMapper) => T;

type PersistenceOptions<T> = {
  /** Part of the storage key, so it cannot change after a release. */
  name: string;
  schema: z.ZodType<T>;
  /** Returns `value` with each game id in it passed through `mapId`. */
  mapReferences?: MapReferences<T>;
};

export type CollectionState<T> = { records: T[] };

function createStoreBindings<State>(
  store: StoreApi<State>,
  mapReferences: MapReferences<State> = (state) => state,
): Omit<Persistence, 'name' | 'loadState' | 'subscribeStorage'> {
  return {
    subscribeListener: (listener) => store.subscribe(listener),
    resetState: () => store.setState(store.getInitialState(), true),
    visitReferences: (visitor) => void mapReferences(store.getState(), visitor),
    renameReferences: (mapId) => store.setState(mapReferences(store.getState(), mapId), true),
  };
}

/** Stores the whole state of `store` under one key, so each update is atomic. */
export function persistValue<State>(
  store: StoreApi<State>,
  { name, schema, mapReferences }: PersistenceOptions<NoInfer<State>>,
): Persistence {
  return {
    ...createStoreBindings(store, mapReferences),
    name,
    async loadState(storage) {
      const [state = store.getInitialState()] = await storage.readValues(name, schema);
      store.setState(state, true);
    },
    subscribeStorage: (storage) => store.subscribe((state) => storage.writeValue(name, state)),
  };
}

/** Stores each record of `store` under its own key, for unbounded lists. Record order is not stored. */
export function persistCollection<T extends IdentifiedRecord>(
  store: StoreApi<CollectionState<T>>,
  { name, schema, mapReferences = (record) => record }: PersistenceOptions<NoInfer<T>>,
): Persistence {
  return {
    ...createStoreBindings(store, ({ records }, mapId) => ({
      records: records.map((record) => mapReferences(record, mapId)),
    })),
    name,
    async loadState(storage) {
      store.setState({ records: await storage.readValues(name, schema) });
    },
    subscribeStorage: (storage) =>
      store.subscribe(({ records }, { records: previousRecords }) => {
        const unchangedRecords = new Set(previousRecords);
        const currentIds = new Set(records.map(({ id }) => id));
        for (const record of records) {
          if (!unchangedRecords.has(record)) storage.writeValue(`${name}/${record.id}`, record);
        }
        for (const { id } of previousRecords) {
          if (!currentIds.has(id)) storage.deleteValue(`${name}/${id}`);
        }
      }),
  };
}
