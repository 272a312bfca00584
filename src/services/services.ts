import type { AdsService } from './ads/adsService';
import type { BillingService } from './billing/billingService';
import type { GameDataSource } from './gameData/gameDataSource';
import type { NetworkService } from './network/networkService';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** Every external dependency of the app. An entry point constructs these and passes them to `App`. */
export type Services = {
  gameData: GameDataSource;
  storage: KeyValueStorage;
  network: NetworkService;
  ads: AdsService;
  billing: BillingService;
};
