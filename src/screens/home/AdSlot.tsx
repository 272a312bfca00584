import { type ReactNode, useContext } from 'react';

import { AdBanner } from '@/components/ads/AdBanner';
import { OwnershipStatusContext } from '@/hooks/useOwnershipCheck';
import { useEntitlementStore } from '@/stores/entitlementStore';

/** Waits for the first ownership check, so that no ad is requested for an owner who reinstalled. */
export function AdSlot(): ReactNode {
  const adFree = useEntitlementStore((entitlement) => entitlement.adFree);
  const ownershipStatus = useContext(OwnershipStatusContext);
  return adFree || ownershipStatus === 'checking' ? null : <AdBanner />;
}
