import { useEffect } from 'react';

import { setNetworkState } from '@/stores/networkStore';

import { useRuntime } from './useRuntime';

/** Mirrors the network service into the network store. */
export function useNetworkMonitor(): void {
  const { network } = useRuntime().services;
  useEffect(() => network.subscribe(setNetworkState), [network]);
}
