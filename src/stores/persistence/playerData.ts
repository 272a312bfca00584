import type { KeyValueStorage } from '@/services/storage/keyValueStorage';
import { createPlayerStorage, type PlayerStorage } from '@/services/storage/playerStorage';
import type { FaultReporter } from '@/services/storage/storageFault';

import { entitlementPersistence } from '../entitlementStore';
import { PLAYER_PERSISTENCES } from './playerPersistences';

const ALL_PERSISTENCES = [...PLAYER_PERSISTENCES, entitlementPersistence];

/** The life cycle of all persisted stores. */
export type PlayerData = {
  /** Loads every store, and only then starts writing their changes. */
  hydrateStores(): Promise<void>;
  /** Stops writing changes. */
  disconnectStores(): void;
  flushWrites: PlayerStorage['flushWrites'];
  /**
   * Deletes every player record and backup. Ad removal stays, since the app store still owns it.
   * Resolves to false when the storage failed; the stores are empty in either case.
   */
  clearPlayerData(): Promise<boolean>;
};

export function createPlayerData(
  keyValueStorage: KeyValueStorage,
  reportFault: FaultReporter,
): PlayerData {
  const storage = createPlayerStorage(keyValueStorage, reportFault, [entitlementPersistence.name]);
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
      await storage.prepareReads();
      await Promise.all(ALL_PERSISTENCES.map((persistence) => persistence.loadState(storage)));
      connectStores();
    },
    disconnectStores,
    flushWrites: storage.flushWrites,
    clearPlayerData() {
      disconnectStores();
      for (const persistence of PLAYER_PERSISTENCES) persistence.resetState();
      connectStores();
      return storage.deleteAllValues();
    },
  };
}
