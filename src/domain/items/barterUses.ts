import type { Trader, TraderOffer } from '@/types/trader';
import { appendToList } from '@/utils/collections';

import { type ItemIndex, resolveItemReference } from './itemIndex';

/** An offer that accepts `quantity` units of an item as payment. */
export type BarterUse = { trader: Trader; offer: TraderOffer; quantity: number };

export function indexBarterUses(
  traders: readonly Trader[],
  itemIndex: ItemIndex,
): Map<string, BarterUse[]> {
  const usesByItemId = new Map<string, BarterUse[]>();
  for (const trader of traders) {
    for (const offer of trader.offers.filter(({ kind }) => kind !== 'sell')) {
      for (const costItem of offer.costItems) {
        const item = resolveItemReference(costItem, itemIndex);
        if (item)
          appendToList(usesByItemId, item.id, { trader, offer, quantity: costItem.quantity });
      }
    }
  }
  return usesByItemId;
}
