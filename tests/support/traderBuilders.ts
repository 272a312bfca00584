import type { OfferItem, Trader, TraderOffer } from '@/types/trader';

export function createOfferItem(itemId: string, fields: Partial<OfferItem> = {}): OfferItem {
  return { itemId, englishName: itemId, quantity: 1, ...fields };
}

/** By default, a `buy` offer of one unit of the item `id`. */
export function createOffer(id: string, fields: Partial<TraderOffer> = {}): TraderOffer {
  return { id, kind: 'buy', costItems: [], rewardItems: [createOfferItem(id)], ...fields };
}

export function createTrader(offers: TraderOffer[], fields: Partial<Trader> = {}): Trader {
  return { id: 'trader', name: 'Trader', isRotating: false, offers, ...fields };
}
