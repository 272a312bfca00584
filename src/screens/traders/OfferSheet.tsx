import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OfferPrice } from '@/components/traders/OfferPrice';
import { StaleOfferChip } from '@/components/traders/StaleOfferChip';
import { ChipButton } from '@/components/ui/ChipButton';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SECOND_MS } from '@/constants/time';
import { listOfferComparisons } from '@/domain/traders/offerComparisons';
import type { ResolvedOffer } from '@/domain/traders/offerIndex';
import { hasRotationEnded } from '@/domain/traders/rotation';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import {
  formatOfferAction,
  formatOfferComparisons,
  formatOfferLimits,
  formatTraderName,
} from '@/i18n/offerText';

import { OfferCostSection } from './OfferCostSection';
import { OfferItemRow } from './OfferItemRow';

type OfferSheetProps = {
  offer: ResolvedOffer;
  isOpen: boolean;
  onClose(): void;
  /** When given, the sheet links to the offer's trader. */
  onOpenTrader?(traderId: string): void;
};

/** Both sides of an offer, with a link to each item. */
export function OfferSheet({ offer, onOpenTrader, ...sheetProps }: OfferSheetProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const comparisons = listOfferComparisons(offer, useCatalog());
  const isStale = hasRotationEnded(offer.trader, useNow(SECOND_MS));
  return (
    <Sheet
      {...sheetProps}
      title={formatOfferAction(offer.kind, offer.trader, locale)}
      subtitle={formatOfferLimits(offer, locale) || undefined}
    >
      {onOpenTrader && (
        <View className="flex-row">
          <ChipButton
            role="link"
            icon="storefront-outline"
            iconColor="info"
            label={formatTraderName(offer.trader.name, locale)}
            onPress={() => onOpenTrader(offer.trader.id)}
          />
        </View>
      )}
      {isStale && <StaleOfferChip />}
      <Section title={t(offer.kind === 'sell' ? 'traders.barter.cost' : 'traders.barter.reward')}>
        <View className="-mx-3">
          <OfferItemRow
            offerItem={offer.tradedItem}
            details={formatOfferComparisons(comparisons, locale)}
            trailing={<OfferPrice offer={offer} />}
          />
        </View>
      </Section>
      {offer.kind === 'barter' && <OfferCostSection offer={offer} />}
    </Sheet>
  );
}
