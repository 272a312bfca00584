import type { NetworkService } from '@/services/network/networkService';

import { type Scenario, useScenarioStore } from './scenario';

export const fakeNetwork: NetworkService = {
  subscribe(listener) {
    function reportState({ network }: Scenario): void {
      listener({ isOnline: network !== 'offline', isWifi: network === 'wifi' });
    }
    reportState(useScenarioStore.getState());
    return useScenarioStore.subscribe(reportState);
  },
};
