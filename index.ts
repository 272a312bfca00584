import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createCommunityGameData } from '@/services/gameData/communityGameData';
import { createHttpClient } from '@/services/gameData/jsonClient';
import { createNetInfoNetwork } from '@/services/network/netInfoNetwork';
import type { Services } from '@/services/services';

import appConfig from './app.json';

const services: Services = {
  gameData: createCommunityGameData(createHttpClient(appConfig.expo.version)),
  storage: AsyncStorage,
  network: createNetInfoNetwork(),
  ads: { showBanner: () => null },
  billing: { getOwned: async () => false },
};

registerRootComponent(() => createElement(App, { services }));
