import { create } from 'zustand';

import type { StorageFault } from '@/services/storage/playerStorage';

/** The latest storage fault that the player has not dismissed. */
export const useStorageFaultStore = create<{ fault?: StorageFault }>(() => ({}));

export function setStorageFault(fault: StorageFault | undefined): void {
  useStorageFaultStore.setState({ fault });
}
