import { useMutation, useQuery } from '@tanstack/react-query';
import { useContext } from 'react';

import { OwnershipStatusContext } from '@/hooks/useOwnershipCheck';
import { useRuntime } from '@/hooks/useRuntime';
import type { OwnershipResult } from '@/services/billing/billingService';
import { applyOwnershipResult } from '@/stores/entitlementStore';
import { useNetworkStore } from '@/stores/networkStore';
import { playSuccessHaptic } from '@/utils/haptics';

type PurchaseRequest = 'purchaseRemoveAds' | 'restorePurchases';

type RemoveAdsPurchase = {
  price: string | undefined;
  isStoreUnavailable: boolean;
  activeRequest: PurchaseRequest | undefined;
  /** The answer to the player's last request, or else a pending purchase or a price failure. */
  reportedResult: OwnershipResult | undefined;
  sendRequest(request: PurchaseRequest): void;
};

export function useRemoveAdsPurchase(): RemoveAdsPurchase {
  const { billing } = useRuntime().services;
  const ownershipStatus = useContext(OwnershipStatusContext);
  const isOnline = useNetworkStore((network) => network.isOnline);

  const { data: priceResult } = useQuery({
    // `isOnline` is in the key so that the price is requested again on reconnect.
    queryKey: ['removeAdsPrice', isOnline],
    queryFn: () => billing.getPrice(),
  });

  const mutation = useMutation({
    mutationFn: (request: PurchaseRequest) => billing[request](),
    networkMode: 'always',
    onSuccess(result) {
      applyOwnershipResult(result);
      if (result.status === 'owned') playSuccessHaptic();
    },
  });

  function getReportedResult(): OwnershipResult | undefined {
    if (!mutation.isIdle) return mutation.data;
    if (ownershipStatus === 'pending') return { status: 'pending' };
    return priceResult?.status === 'available' ? undefined : priceResult;
  }

  return {
    price: priceResult?.status === 'available' ? priceResult.price : undefined,
    isStoreUnavailable: priceResult?.status === 'unavailable',
    activeRequest: mutation.isPending ? mutation.variables : undefined,
    reportedResult: getReportedResult(),
    sendRequest: mutation.mutate,
  };
}
