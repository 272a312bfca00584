import type { ReactNode } from 'react';

import type { ResolvedOffer } from '@/domain/traders/offerIndex';
import { useLocale } from '@/hooks/useLocale';
import type { Locale } from '@/i18n/locale';
import {
  formatOfferItem,
  formatOfferItemName,
  formatOfferLimits,
  formatTraderName,
} from '@/i18n/offerText';
import { joinDetails } from '@/utils/joinDetails';

import { TraderPortrait } from '../TraderPortrait';
import { OfferLinkRow } from './OfferLinkRow';
import { OfferPrice } from './OfferPrice';

function formatItemCost({ kind, costItems, requiredValue }: ResolvedOffer, locale: Locale): string {
  const { t } = locale;
  if (requiredValue !== undefined) return t('traders.barter.forValue', { value: requiredValue });
  if (kind === 'barter') {
    const costTexts = costItems.map((costItem) => formatOfferItem(costItem, locale));
    return joinDetails(t('traders.kinds.barter'), ...costTexts);
  }
  const [currency] = costItems;
  return currency ? t('traders.paidIn', { name: formatOfferItemName(currency, locale) }) : '';
}

type ItemOfferRowProps = { offer: ResolvedOffer };

/** One way to get an item from a trader, for a screen that already names the item. */
export function ItemOfferRow({ offer }: ItemOfferRowProps): ReactNode {
  const locale = useLocale();
  const { quantity } = offer.tradedItem;
  const terms = joinDetails(
    quantity > 1 && locale.t('traders.bundleSize', { quantity }),
    formatOfferLimits(offer, locale),
  );
  return (
    <OfferLinkRow
      offer={offer}
      title={formatTraderName(offer.trader.name, locale)}
      details={[formatItemCost(offer, locale), terms]}
      leading={<TraderPortrait trader={offer.trader} />}
      trailing={<OfferPrice offer={offer} />}
    />
  );
}
