import type {
  BillingFailure,
  BillingService,
  OwnershipResult,
} from '@/services/billing/billingService';

import { type Scenario, setScenario, useScenarioStore } from './scenario';
import { simulateDelay } from './simulateDelay';

const PRICE = '$2.99';
const PURCHASE_TOKEN = 'sample-purchase';

const OWNERSHIP_RESULTS: Record<Scenario['ownership'], OwnershipResult> = {
  none: { status: 'notFound' },
  pending: { status: 'pending' },
  owned: { status: 'owned', purchaseToken: PURCHASE_TOKEN },
  restorable: { status: 'notFound' },
  refunded: { status: 'revoked', purchaseToken: PURCHASE_TOKEN },
};

/** Answers with the result of `respond`, or fails, according to the current scenario. */
async function simulateRequest<T>(respond: (scenario: Scenario) => T): Promise<T | BillingFailure> {
  const { store, network } = useScenarioStore.getState();
  if (store === 'unavailable') return { status: 'unavailable' };
  if (store === 'unreachable' || network === 'offline') return { status: 'unreachable' };
  if (store === 'delay') await simulateDelay();
  return respond(useScenarioStore.getState());
}

function changeOwnership(ownership: Scenario['ownership']): OwnershipResult {
  setScenario({ ownership });
  return OWNERSHIP_RESULTS[ownership];
}

function simulatePurchase({ purchase, ownership }: Scenario): OwnershipResult {
  const isAlreadyOwned = ownership === 'owned' || ownership === 'restorable';
  if (isAlreadyOwned || purchase === 'success') return changeOwnership('owned');
  if (purchase === 'pending') return changeOwnership('pending');
  if (purchase === 'cancelled') return { status: 'cancelled' };
  return { status: 'failed', storeReason: 'Your payment method was declined.' };
}

function simulateRestore({ ownership }: Scenario): OwnershipResult {
  return ownership === 'restorable' ? changeOwnership('owned') : OWNERSHIP_RESULTS[ownership];
}

export const fakeBilling: BillingService = {
  getPrice: () => simulateRequest(() => ({ status: 'available', price: PRICE })),
  purchaseRemoveAds: () => simulateRequest(simulatePurchase),
  restorePurchases: () => simulateRequest(simulateRestore),
  getOwned: () => simulateRequest(({ ownership }) => OWNERSHIP_RESULTS[ownership]),
  subscribePurchaseUpdates: (listener) =>
    useScenarioStore.subscribe(({ ownership }, { ownership: previousOwnership }) => {
      // Like the real stores, it reports only the end of a pending purchase, and a refund.
      const isExternalChange = previousOwnership === 'pending' || ownership === 'refunded';
      if (ownership !== previousOwnership && isExternalChange) listener();
    }),
};
