import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { HouseBanner } from '@/components/ads/HouseBanner';
import { createAdsAdapter } from '@/services/ads/adsAdapter';
import { createStoreBilling } from '@/services/billing/storeBilling';
import { createCommunityGameData } from '@/services/gameData/communityGameData';
import { createHttpClient } from '@/services/gameData/jsonClient';
import { createNetInfoNetwork } from '@/services/network/netInfoNetwork';
import type { Services } from '@/services/services';

import appConfig from './app.json';
import { loadStoreBillingModule } from './modules/store-billing';

const services: Services = {
  gameData: createCommunityGameData(createHttpClient(appConfig.expo.version)),
  storage: AsyncStorage,
  network: createNetInfoNetwork(),
  ads: createAdsAdapter(HouseBanner),
  billing: createStoreBilling(loadStoreBillingModule()),
};

registerRootComponent(() => createElement(App, { services }));
