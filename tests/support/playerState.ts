import type { StorageFault } from '@/services/storage/storageFault';
import { useEntitlementStore } from '@/stores/entitlementStore';
import { useExpeditionStore } from '@/stores/expeditionStore';
import { gunBuildStore } from '@/stores/gunBuildStore';
import { useMapFilterStore } from '@/stores/mapFilterStore';
import { useNoteDraftStore } from '@/stores/noteDraftStore';
import { useNoteStore } from '@/stores/noteStore';
import { createPlayerData, type PlayerData } from '@/stores/persistence/playerData';
import { useProgressStore } from '@/stores/progressStore';
import { useReferenceNameStore } from '@/stores/referenceNameStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { skillBuildStore } from '@/stores/skillBuildStore';
import { useTrialStore } from '@/stores/trialStore';

import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import version1 from '../faults/releasedStorage/version1.json';

let connectedPlayerData: PlayerData | undefined;

afterEach(() => connectedPlayerData?.disconnectStores());

/** Returns a storage with a value in every persisted store. */
export function createReleasedStorage() {
  return createMemoryStorage(Object.entries(version1));
}

/** Hydrates the stores from `storage` as a launch does, and ends the previous launch. */
export async function launchStores(storage: MemoryStorage) {
  connectedPlayerData?.disconnectStores();
  const faults: StorageFault[] = [];
  const playerData = createPlayerData(storage, (fault) => faults.push(fault));
  connectedPlayerData = playerData;
  await playerData.hydrateStores();
  return { playerData, faults };
}

/** Returns the state of every persisted store, by storage name. */
export function getPlayerState() {
  return {
    progress: useProgressStore.getState(),
    skillBuilds: skillBuildStore.library.getState(),
    gunBuilds: gunBuildStore.library.getState(),
    expeditions: useExpeditionStore.getState().records,
    trialProgress: useTrialStore.getState(),
    notes: useNoteStore.getState().records,
    noteDrafts: useNoteDraftStore.getState().records,
    mapFilter: useMapFilterStore.getState(),
    settings: useSettingsStore.getState(),
    referenceNames: useReferenceNameStore.getState(),
    entitlement: useEntitlementStore.getState(),
  };
}

/** Returns the state after a launch on a fault-free copy of `storage`. */
export async function loadPlayerState({ values }: MemoryStorage) {
  await launchStores(createMemoryStorage(values));
  return getPlayerState();
}
