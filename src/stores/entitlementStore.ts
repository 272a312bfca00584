import * as z from 'zod';
import { create } from 'zustand';

import type { OwnershipResult } from '@/services/billing/billingService';

import { persistValue } from './persistence/persistence';

type Entitlement = { adFree: boolean; purchaseToken?: string };

export const useEntitlementStore = create<Entitlement>(() => ({ adFree: false }));

export const entitlementPersistence = persistValue(useEntitlementStore, {
  name: 'entitlement',
  // The app store reports the ownership again at each launch.
  isAutomatic: true,
  schema: z.object({ adFree: z.boolean(), purchaseToken: z.string().optional() }),
});

/**
 * Changes `adFree` only on a definite `result`. A revocation must name the stored purchase, so a
 * late answer about a refund cannot cancel a newer purchase.
 */
export function applyOwnershipResult(result: OwnershipResult): void {
  const storedToken = useEntitlementStore.getState().purchaseToken;
  if (result.status === 'owned' && result.purchaseToken !== storedToken) {
    useEntitlementStore.setState({ adFree: true, purchaseToken: result.purchaseToken });
  }
  if (result.status === 'revoked' && result.purchaseToken === storedToken) {
    useEntitlementStore.setState({ adFree: false }, true);
  }
}
