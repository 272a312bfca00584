import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkService } from './networkService';

export function createNetInfoNetwork(): NetworkService {
  // The reachability probe polls a third-party host, and the app contacts only its data sources.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      addEventListener(({ isConnected, type }) =>
        listener({ isOnline: isConnected !== false, isWifi: type === 'wifi' }),
      ),
  };
}
