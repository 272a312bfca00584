import type { OfferComparison } from '@/domain/traders/offerComparisons';
import type { ResolvedOffer, ResolvedOfferItem } from '@/domain/traders/offerIndex';
import type { OfferKind, TraderIdentity } from '@/types/trader';
import { joinDetails } from '@/utils/joinDetails';

import type { Locale } from './locale';

export function formatTraderName(englishName: string, { translateTerm }: Locale): string {
  return translateTerm('terms.traderNames', englishName);
}

/** Returns a phrase such as `Buy from Lance`. */
export function formatOfferAction(kind: OfferKind, trader: TraderIdentity, locale: Locale): string {
  return locale.t(`traders.actions.${kind}`, { trader: formatTraderName(trader.name, locale) });
}

/** Outside the catalog only a currency has a translation; any other name stays English. */
export function formatOfferItemName(
  { item, englishName }: ResolvedOfferItem,
  { localizeText, translateTerm }: Locale,
): string {
  return item ? localizeText(item.name) : translateTerm('terms.currencies', englishName);
}

/** Returns the name of `offerItem`, with its quantity if that exceeds one. */
export function formatOfferItem(offerItem: ResolvedOfferItem, locale: Locale): string {
  const name = formatOfferItemName(offerItem, locale);
  const { quantity } = offerItem;
  return quantity > 1 ? locale.t('traders.bundle', { name, quantity }) : name;
}

/** Returns the level requirement and the daily limit; an empty string for an offer with neither. */
export function formatOfferLimits(
  { requiredLevel, dailyLimit }: ResolvedOffer,
  { t }: Locale,
): string {
  return joinDetails(
    requiredLevel !== undefined && t('traders.requiredLevel', { level: requiredLevel }),
    dailyLimit !== undefined && t('traders.dailyLimit', { limit: dailyLimit }),
  );
}

export function formatOfferComparisons(comparisons: OfferComparison[], { t }: Locale): string[] {
  return comparisons.map(({ kind, value }) => t(`traders.comparisons.${kind}`, { value }));
}
