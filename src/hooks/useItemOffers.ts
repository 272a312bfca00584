import type { ResolvedOffer } from '@/domain/traders/offerIndex';

import { useOfferIndex } from './useOfferIndex';

const NO_OFFERS: readonly ResolvedOffer[] = [];

/** Returns the offers through which the player can get the item `itemId`. */
export function useItemOffers(itemId: string): readonly ResolvedOffer[] {
  return useOfferIndex().offersByRewardId.get(itemId) ?? NO_OFFERS;
}
