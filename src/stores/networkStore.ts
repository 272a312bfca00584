import { create } from 'zustand';

import type { NetworkState } from '@/services/network/networkService';

export const useNetworkStore = create<NetworkState>(() => ({ isOnline: true, isWifi: false }));

export function setNetworkState(state: NetworkState): void {
  useNetworkStore.setState(state);
}

/** Calls `listener` at each change from offline to online. Returns the unsubscribe function. */
export function subscribeReconnect(listener: () => void): () => void {
  return useNetworkStore.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) listener();
  });
}
