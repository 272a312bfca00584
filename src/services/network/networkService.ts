export type NetworkState = { isOnline: boolean; isWifi: boolean };

export type NetworkService = {
  /** Calls `listener` with the current state and at each change. Returns the unsubscribe function. */
  subscribe(listener: (state: NetworkState) => void): () => void;
};
