import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ResolvedOffer } from '@/domain/traders/offerIndex';
import { useLocale } from '@/hooks/useLocale';
import { formatOfferItemName } from '@/i18n/offerText';

import { CoinAmount } from '../CoinAmount';
import { OfferItemIcon } from './OfferItemIcon';
import { Text } from '../ui/Text';

type OfferPriceProps = { offer: ResolvedOffer };

/** The price in coins or in a currency item. A barter's cost items are not part of it. */
export function OfferPrice({ offer: { kind, price, costItems } }: OfferPriceProps): ReactNode {
  const locale = useLocale();
  const currencyItems = kind === 'buy' ? costItems : [];
  return (
    <>
      {price !== undefined && <CoinAmount amount={price} variant="row" />}
      {currencyItems.map((currency) => (
        <View
          key={currency.itemId}
          accessible
          role="img"
          aria-label={locale.t('traders.bundle', {
            name: formatOfferItemName(currency, locale),
            quantity: currency.quantity,
          })}
          className="flex-row items-center gap-1.5"
        >
          <OfferItemIcon offerItem={currency} size={24} />
          <Text variant="row" isNumeric>
            {locale.formatNumber(currency.quantity)}
          </Text>
        </View>
      ))}
    </>
  );
}
