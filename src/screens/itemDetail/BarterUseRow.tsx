import type { ReactNode } from 'react';

import { QuantityText } from '@/components/items/QuantityText';
import { OfferItemIcon } from '@/components/traders/OfferItemIcon';
import { OfferLinkRow } from '@/components/traders/OfferLinkRow';
import type { BarterUse } from '@/domain/items/barterUses';
import { useLocale } from '@/hooks/useLocale';
import { formatOfferAction, formatOfferItem } from '@/i18n/offerText';

type BarterUseRowProps = { barterUse: BarterUse };

export function BarterUseRow({ barterUse }: BarterUseRowProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { trader, offer, quantity, barterValue } = barterUse;
  const rowProps = {
    offer,
    title: formatOfferItem(offer.tradedItem, locale),
    leading: <OfferItemIcon offerItem={offer.tradedItem} />,
  };
  const action = formatOfferAction(offer.kind, trader, locale);

  if (offer.requiredValue !== undefined) {
    const valueShare =
      barterValue === undefined
        ? t('traders.barter.unlistedValue')
        : t('traders.barter.valueShare', { value: barterValue, total: offer.requiredValue });
    return <OfferLinkRow {...rowProps} details={[action, valueShare]} />;
  }

  return (
    <OfferLinkRow
      {...rowProps}
      details={[action]}
      trailing={<QuantityText quantity={quantity} />}
    />
  );
}
