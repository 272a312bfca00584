import { readFileSync } from 'node:fs';

import { createStoreBilling } from './storeBilling';
import { loadStoreBillingModule } from '../../../modules/store-billing';

const REQUESTS = [
  ['getPrice', 'getPrice'],
  ['purchaseRemoveAds', 'purchaseProduct'],
  ['restorePurchases', 'restoreProduct'],
  ['getOwned', 'getOwnership'],
] as const;

function createNativeModule(result?: unknown) {
  return {
    getPrice: jest.fn().mockResolvedValue(result),
    purchaseProduct: jest.fn().mockResolvedValue(result),
    restoreProduct: jest.fn().mockResolvedValue(result),
    getOwnership: jest.fn().mockResolvedValue(result),
    addListener: jest.fn(),
  };
}

it.each(REQUESTS)('%s calls the native %s with the product id', async (method, nativeMethod) => {
  const nativeModule = createNativeModule();

  await createStoreBilling(nativeModule)[method]();

  expect(nativeModule[nativeMethod]).toHaveBeenCalledWith('app.keepsack.companion.remove_ads');
});

it.each(REQUESTS)('%s answers unavailable in a build without the module', async (method) => {
  const billing = createStoreBilling(loadStoreBillingModule());

  expect(await billing[method]()).toEqual({ status: 'unavailable' });
});

it('returns the price as the store formats it', async () => {
  const result = { status: 'available', price: '2,99 €' };

  expect(await createStoreBilling(createNativeModule(result)).getPrice()).toEqual(result);
});

it.each([
  { status: 'owned', purchaseToken: '2000000123' },
  { status: 'revoked', purchaseToken: '2000000123' },
  { status: 'pending' },
  { status: 'notFound' },
  { status: 'cancelled' },
  { status: 'unreachable' },
  { status: 'failed', storeReason: 'Declined' },
])('returns the native result $status', async (result) => {
  expect(await createStoreBilling(createNativeModule(result)).purchaseRemoveAds()).toEqual(result);
});

it.each([null, {}, { status: 'owned' }, { status: 'deferred' }])(
  'treats the malformed result %j as a failure',
  async (result) => {
    const billing = createStoreBilling(createNativeModule(result));

    expect(await billing.getOwned()).toEqual({ status: 'failed' });
  },
);

it('treats a native exception as a failure', async () => {
  const nativeModule = createNativeModule();
  nativeModule.purchaseProduct.mockRejectedValue(new Error('No current activity'));

  expect(await createStoreBilling(nativeModule).purchaseRemoveAds()).toEqual({ status: 'failed' });
});

it('forwards native purchase updates to the listener', () => {
  const nativeModule = createNativeModule();
  const listener = jest.fn();

  createStoreBilling(nativeModule).subscribePurchaseUpdates(listener);

  expect(nativeModule.addListener).toHaveBeenCalledWith('onPurchaseUpdate', listener);
});

it('removes the native listener on unsubscribe', () => {
  const nativeModule = createNativeModule();
  const remove = jest.fn();
  nativeModule.addListener.mockReturnValue({ remove });
  const unsubscribe = createStoreBilling(nativeModule).subscribePurchaseUpdates(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

it.each([
  'ios/StoreBillingModule.swift',
  'android/src/main/java/app/keepsack/storebilling/StoreBillingModule.kt',
])('%s defines the functions that the adapter calls', (sourcePath) => {
  const source = readFileSync(`modules/store-billing/${sourcePath}`, 'utf8');

  const functionNames = [...source.matchAll(/AsyncFunction\("(\w+)"\)/g)].map(([, name]) => name);

  expect(functionNames).toEqual(REQUESTS.map(([, nativeMethod]) => nativeMethod));
});
