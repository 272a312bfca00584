import type { KeyValueStorage } from '@/services/storage/keyValueStorage';
import { createPlayerStorage, type StorageFault } from '@/services/storage/playerStorage';

import { entitlementPersistence } from '../entitlementStore';
import { PLAYER_PERSISTENCES } from './playerPersistences';

const ALL_PERSISTENCES = [...PLAYER_PERSISTENCES, entitlementPersistence];

/** The life cycle of all persisted stores. */
export type PlayerData = {
  /** Loads every store, and only then starts writing their changes. */
  hydrateStores(): Promise<void>;
  /** Stops writing changes. */
  disconnectStores(): void;
  /** Attempts every pending write. Resolves to true when all player data is stored. */
  flushWrites(): Promise<boolean>;
  /** Deletes every player record and backup. Ad removal stays, since the app store still owns it. */
  clearPlayerData(): Promise<void>;
};

export function createPlayerData(
  keyValueStorage: KeyValueStorage,
  reportFault: (fault: StorageFault) => void,
): PlayerData {
  const storage = createPlayerStorage(keyValueStorage, reportFault);
  let unsubscribeFunctions: (() => void)[] = [];

  function disconnectStores(): void {
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  }

  function connectStores(): void {
    disconnectStores();
    unsubscribeFunctions = ALL_PERSISTENCES.map((persistence) =>
      persistence.subscribeStorage(storage),
    );
  }

  return {
    async hydrateStores() {
      await Promise.all(ALL_PERSISTENCES.map((persistence) => persistence.loadState(storage)));
      connectStores();
    },
    disconnectStores,
    flushWrites: storage.flushWrites,
    async clearPlayerData() {
      disconnectStores();
      try {
        await storage.deleteAllValues([entitlementPersistence.name]);
        for (const persistence of PLAYER_PERSISTENCES) persistence.resetState();
      } finally {
        connectStores();
      }
    },
  };
}
