import type { Item } from '@/types/item';
import type { OfferKind } from '@/types/trader';

import type { ResolvedOffer } from './offerIndex';

const KINDS_BY_PRIORITY: OfferKind[] = ['buy', 'barter', 'sell'];

/** Returns the list that a trader with `offers` opens on: the first one that has rows. */
export function getDefaultOfferKind(offers: readonly ResolvedOffer[]): OfferKind {
  return KINDS_BY_PRIORITY.find((kind) => offers.some((offer) => offer.kind === kind)) ?? 'buy';
}

/** Returns the item in which every one of `offers` is priced, if there is one. */
export function findCurrencyItem(offers: readonly ResolvedOffer[]): Item | undefined {
  const item = offers[0]?.costItems[0]?.item;
  const isCurrency = offers.every(
    ({ kind, costItems }) => kind === 'buy' && costItems[0]?.item === item,
  );
  return isCurrency ? item : undefined;
}
