import type { Trader } from '@/types/trader';
import { appendToList } from '@/utils/collections';

import type { ItemIndex } from './itemIndex';
import { type ResolvedOffer, resolveOffers } from '../traders/offerIndex';

/** An offer that accepts `quantity` units of an item as payment. */
export type BarterUse = {
  trader: Trader;
  offer: ResolvedOffer;
  quantity: number;
  /** What one unit counts towards a value barter, which accepts any quantity. */
  barterValue?: number;
};

export function indexBarterUses(
  traders: readonly Trader[],
  itemIndex: ItemIndex,
): Map<string, BarterUse[]> {
  const usesByItemId = new Map<string, BarterUse[]>();
  for (const trader of traders) {
    for (const offer of resolveOffers(trader, itemIndex)) {
      for (const { item, quantity, barterValue } of offer.costItems) {
        if (item) appendToList(usesByItemId, item.id, { trader, offer, quantity, barterValue });
      }
    }
  }
  return usesByItemId;
}
