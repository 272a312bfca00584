import type { Item } from '@/types/item';
import type { OfferItem, Trader, TraderOffer } from '@/types/trader';
import { appendToList } from '@/utils/collections';

import type { Catalog } from '../catalog';
import { type ItemIndex, resolveItemReference } from '../items/itemIndex';

/** `item` is `undefined` outside the catalog, such as for a cosmetic. */
export type ResolvedOfferItem = OfferItem & { item: Item | undefined };

/** An offer joined to its trader and to the catalog. */
export type ResolvedOffer = Omit<TraderOffer, 'costItems' | 'rewardItems'> & {
  /** Unique across all traders. */
  key: string;
  trader: Trader;
  /** The item that the player receives or, in a `sell` offer, sells. */
  tradedItem: ResolvedOfferItem;
  /** The items that pay for `tradedItem`; none in a `sell` offer. */
  costItems: ResolvedOfferItem[];
};

export type OfferIndex = {
  offers: readonly ResolvedOffer[];
  /** The `buy` and `barter` offers by the id of their reward. */
  offersByRewardId: ReadonlyMap<string, ResolvedOffer[]>;
};

function resolveOfferItem(offerItem: OfferItem, itemIndex: ItemIndex): ResolvedOfferItem {
  return { ...offerItem, item: resolveItemReference(offerItem, itemIndex) };
}

/** Returns the offers of `trader`, except those that trade no item. */
export function resolveOffers(trader: Trader, itemIndex: ItemIndex): ResolvedOffer[] {
  return trader.offers.flatMap(({ costItems, rewardItems, ...offer }) => {
    const isSale = offer.kind === 'sell';
    const [tradedItem] = isSale ? costItems : rewardItems;
    if (!tradedItem) return [];
    return {
      ...offer,
      key: `${trader.id}/${offer.id}`,
      trader,
      tradedItem: resolveOfferItem(tradedItem, itemIndex),
      costItems: isSale ? [] : costItems.map((costItem) => resolveOfferItem(costItem, itemIndex)),
    };
  });
}

export function buildOfferIndex(catalog: Catalog): OfferIndex {
  const offers = catalog.traders.flatMap((trader) => resolveOffers(trader, catalog));
  const offersByRewardId = new Map<string, ResolvedOffer[]>();
  for (const offer of offers) {
    const { item } = offer.tradedItem;
    if (item && offer.kind !== 'sell') appendToList(offersByRewardId, item.id, offer);
  }
  return { offers, offersByRewardId };
}
