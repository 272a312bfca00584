import sortBy from 'lodash/sortBy';

import type { ResolvedOffer } from '@/domain/traders/offerIndex';
import { useLocale } from '@/hooks/useLocale';
import { useOfferIndex } from '@/hooks/useOfferIndex';
import { formatOfferItemName } from '@/i18n/offerText';
import type { Trader } from '@/types/trader';

/** Returns the offers of `trader`: `firstOffer`, then the others by required level and name. */
export function useTraderOffers(
  trader: Trader,
  firstOffer: ResolvedOffer | undefined,
): ResolvedOffer[] {
  const locale = useLocale();
  const { offers } = useOfferIndex();
  const alphabeticalOffers = offers
    .filter((offer) => offer.trader === trader)
    .map((offer) => ({ offer, name: formatOfferItemName(offer.tradedItem, locale) }))
    .sort((left, right) => locale.compareText(left.name, right.name))
    .map(({ offer }) => offer);
  return sortBy(alphabeticalOffers, [
    (offer) => offer !== firstOffer,
    (offer) => offer.requiredLevel ?? 0,
  ]);
}
