import * as z from 'zod';

import type { BillingFailure, BillingService } from './billingService';
import type { StoreBillingModule } from '../../../modules/store-billing';

/** The same id in App Store Connect and in the Play Console. */
const REMOVE_ADS_PRODUCT_ID = 'app.keepsack.companion.remove_ads';

const failureSchema = z.object({
  status: z.enum(['cancelled', 'failed', 'unreachable', 'unavailable']),
  storeReason: z.string().optional(),
});

const ownershipSchema = z.union([
  z.object({ status: z.enum(['owned', 'revoked']), purchaseToken: z.string().min(1) }),
  z.object({ status: z.enum(['pending', 'notFound']) }),
  failureSchema,
]);

const priceSchema = z.union([
  z.object({ status: z.literal('available'), price: z.string().min(1) }),
  failureSchema,
]);

type RequestName = Exclude<keyof StoreBillingModule, 'addListener'>;

/** Billing through the App Store or Google Play. Without `nativeModule` the store is unavailable. */
export function createStoreBilling(nativeModule: StoreBillingModule | null): BillingService {
  async function sendRequest<T>(
    requestName: RequestName,
    resultSchema: z.ZodType<T>,
  ): Promise<T | BillingFailure> {
    if (!nativeModule) return { status: 'unavailable' };
    try {
      return resultSchema.parse(await nativeModule[requestName](REMOVE_ADS_PRODUCT_ID));
    } catch {
      // The module resolves every store error, so an exception holds no reason for the player.
      return { status: 'failed' };
    }
  }

  return {
    getPrice: () => sendRequest('getPrice', priceSchema),
    purchaseRemoveAds: () => sendRequest('purchaseProduct', ownershipSchema),
    restorePurchases: () => sendRequest('restoreProduct', ownershipSchema),
    getOwned: () => sendRequest('getOwnership', ownershipSchema),
    subscribePurchaseUpdates(listener) {
      const subscription = nativeModule?.addListener('onPurchaseUpdate', listener);
      return () => subscription?.remove();
    },
  };
}
