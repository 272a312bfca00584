import type { StoreApi } from 'zustand';

import type { PlayerStorage } from '@/services/storage/playerStorage';
import type { ValueFormat } from '@/services/storage/valueFormat';
import type { IdentifiedRecord } from '@/types/record';
import type { ReferenceMapper } from '@/types/reference';

/** Calls `visitor` with each game id in some player data, and discards its results. */
export type VisitReferences = (visitor: ReferenceMapper) => void;

/** Connects one zustand store to the player's storage. */
export type Persistence = {
  name: string;
  /** True when each record has its own storage key. */
  isCollection: boolean;
  loadState(storage: PlayerStorage): Promise<void>;
  /** Writes each later state change to `storage`. Returns the unsubscribe function. */
  subscribeStorage(storage: PlayerStorage): () => void;
  /**
   * Calls `listener` after each state change. Its argument visits at least the game ids that the
   * change added. Returns the unsubscribe function.
   */
  subscribeReferences(listener: (visitAddedReferences: VisitReferences) => void): () => void;
  resetState(): void;
  visitReferences: VisitReferences;
  /** Replaces each game id in the state with the result of `mapId`. */
  renameReferences(mapId: ReferenceMapper): void;
};

type MapReferences<T> = (value: T, mapId: ReferenceMapper) => T;

/** Returns `state` without entries whose game ids `previousState` already holds. */
type SelectAdditions<State> = (state: State, previousState: State) => State;

type PersistenceOptions<T> = ValueFormat<T> & {
  /** Returns `value` with each game id in it passed through `mapId`. */
  mapReferences?: MapReferences<T>;
};

type ValueOptions<T> = PersistenceOptions<T> & {
  /** True when the app, not the player, makes every change. A failed write is then not reported. */
  isAutomatic?: boolean;
  /** Spares a large state a visit of every game id at each change. */
  selectAdditions?: SelectAdditions<T>;
};

type StateChange<State> = { state: State; previousState: State; isRename: boolean };

export type CollectionState<T> = { records: T[] };

function createStoreBindings<State>(
  store: StoreApi<State>,
  mapReferences: MapReferences<State>,
  selectAdditions: SelectAdditions<State>,
  writeChange: (storage: PlayerStorage, change: StateChange<State>) => void,
): Omit<Persistence, 'name' | 'isCollection' | 'loadState'> {
  let renamedState: State | undefined;
  return {
    subscribeStorage: (storage) =>
      store.subscribe((state, previousState) =>
        writeChange(storage, { state, previousState, isRename: state === renamedState }),
      ),
    subscribeReferences: (listener) =>
      store.subscribe((state, previousState) =>
        listener((visitor) => void mapReferences(selectAdditions(state, previousState), visitor)),
      ),
    resetState: () => store.setState(store.getInitialState(), true),
    visitReferences: (visitor) => void mapReferences(store.getState(), visitor),
    renameReferences(mapId) {
      renamedState = mapReferences(store.getState(), mapId);
      store.setState(renamedState, true);
      renamedState = undefined;
    },
  };
}

/** Stores the whole state of `store` under one key, so each update is atomic. */
export function persistValue<State>(
  store: StoreApi<State>,
  {
    mapReferences = (state) => state,
    selectAdditions = (state) => state,
    isAutomatic = false,
    ...format
  }: ValueOptions<NoInfer<State>>,
): Persistence {
  return {
    ...createStoreBindings(store, mapReferences, selectAdditions, (storage, { state, isRename }) =>
      storage.writeValue(format, state, isAutomatic || isRename),
    ),
    name: format.name,
    isCollection: false,
    async loadState(storage) {
      store.setState((await storage.readValue(format)) ?? store.getInitialState(), true);
    },
  };
}

function selectChangedRecords<T>(
  state: CollectionState<T>,
  previousState: CollectionState<T>,
): CollectionState<T> {
  const previousRecords = new Set(previousState.records);
  return { records: state.records.filter((record) => !previousRecords.has(record)) };
}

/** Stores each record of `store` under its own key, for unbounded lists. Record order is not stored. */
export function persistCollection<T extends IdentifiedRecord>(
  store: StoreApi<CollectionState<T>>,
  { mapReferences = (record) => record, ...format }: PersistenceOptions<NoInfer<T>>,
): Persistence {
  const mapStateReferences: MapReferences<CollectionState<T>> = ({ records }, mapId) => ({
    records: records.map((record) => mapReferences(record, mapId)),
  });

  function writeChange(storage: PlayerStorage, change: StateChange<CollectionState<T>>): void {
    const { state, previousState, isRename } = change;
    const currentIds = new Set(state.records.map(({ id }) => id));
    for (const record of selectChangedRecords(state, previousState).records) {
      storage.writeRecord(format, record, isRename);
    }
    for (const { id } of previousState.records) {
      if (!currentIds.has(id)) storage.deleteRecord(format.name, id);
    }
  }

  return {
    ...createStoreBindings(store, mapStateReferences, selectChangedRecords, writeChange),
    name: format.name,
    isCollection: true,
    async loadState(storage) {
      store.setState({ records: await storage.readRecords(format) });
    },
  };
}
