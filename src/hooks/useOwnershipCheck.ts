import { createContext, useEffect, useState } from 'react';

import { SECOND_MS } from '@/constants/time';
import type { BillingService, OwnershipResult } from '@/services/billing/billingService';
import { applyOwnershipResult } from '@/stores/entitlementStore';

import { useForegroundEffect } from './useForegroundEffect';
import { useRuntime } from './useRuntime';

const FIRST_CHECK_TIMEOUT_MS = 10 * SECOND_MS;

/** The status of the latest ownership check; `checking` until the first one ends or times out. */
type OwnershipStatus = OwnershipResult['status'] | 'checking';

export const OwnershipStatusContext = createContext<OwnershipStatus>('checking');

async function checkOwnership(billing: BillingService): Promise<OwnershipStatus> {
  const result = await billing.getOwned();
  applyOwnershipResult(result);
  return result.status;
}

/** Checks ownership of ad removal at launch, on return to the foreground and on a purchase update. */
export function useOwnershipCheck(): OwnershipStatus {
  const { billing } = useRuntime().services;
  const [checkedStatus, setCheckedStatus] = useState<OwnershipStatus>('checking');

  useEffect(() => {
    const refreshStatus = (): void => void checkOwnership(billing).then(setCheckedStatus);
    refreshStatus();
    return billing.subscribePurchaseUpdates(refreshStatus);
  }, [billing]);

  useForegroundEffect(() => void checkOwnership(billing).then(setCheckedStatus));

  useEffect(() => {
    if (checkedStatus !== 'checking') return undefined;
    const timer = setTimeout(() => setCheckedStatus('unreachable'), FIRST_CHECK_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [checkedStatus]);

  return checkedStatus;
}
