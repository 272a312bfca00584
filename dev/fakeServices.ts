import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { fakeAds } from './fakeAds';
import { fakeBilling } from './fakeBilling';
import { fakeGameData } from './fakeGameData';
import { fakeNetwork } from './fakeNetwork';

export function createFakeServices(storage: KeyValueStorage): Services {
  return {
    gameData: fakeGameData,
    storage,
    network: fakeNetwork,
    ads: fakeAds,
    billing: fakeBilling,
  };
}
