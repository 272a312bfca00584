import union from 'lodash/union';
import { create } from 'zustand';

import type { StorageFault } from '@/services/storage/storageFault';

/** The distinct storage faults that the player has not dismissed, oldest first. */
export const useStorageFaultStore = create<{ faults: StorageFault[] }>(() => ({ faults: [] }));

export function reportStorageFault(fault: StorageFault): void {
  useStorageFaultStore.setState(({ faults }) => ({ faults: union(faults, [fault]) }));
}

export function dismissStorageFault(fault: StorageFault): void {
  useStorageFaultStore.setState(({ faults }) => ({
    faults: faults.filter((other) => other !== fault),
  }));
}
