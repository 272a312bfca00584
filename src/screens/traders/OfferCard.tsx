import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DemandChip } from '@/components/keep/DemandChip';
import { TraderPortrait } from '@/components/TraderPortrait';
import { OfferItemIcon } from '@/components/traders/OfferItemIcon';
import { OfferPrice } from '@/components/traders/OfferPrice';
import { StaleOfferChip } from '@/components/traders/StaleOfferChip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { listOfferComparisons } from '@/domain/traders/offerComparisons';
import type { ResolvedOffer } from '@/domain/traders/offerIndex';
import { useCatalog } from '@/hooks/useCatalog';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import {
  formatOfferAction,
  formatOfferComparisons,
  formatOfferItem,
  formatOfferLimits,
} from '@/i18n/offerText';

import { BarterCostPreview } from './BarterCostPreview';
import { DetailPhrases } from './DetailPhrases';

type OfferCardProps = {
  offer: ResolvedOffer;
  isStale: boolean;
  isHighlighted?: boolean;
  isTraderVisible?: boolean;
  onOpen(offer: ResolvedOffer): void;
};

export function OfferCard({
  offer,
  isStale,
  isHighlighted = false,
  isTraderVisible = false,
  onOpen,
}: OfferCardProps): ReactNode {
  const locale = useLocale();
  // In a narrow window the name takes the whole line, so that a long word is not split.
  const isNarrow = useIsNarrow();
  const { kind, trader, tradedItem } = offer;
  const limits = formatOfferLimits(offer, locale);
  const comparisons = formatOfferComparisons(listOfferComparisons(offer, useCatalog()), locale);
  const hasDetails = limits !== '' || comparisons.length > 0;
  const price = <OfferPrice offer={offer} />;

  return (
    <Touchable
      testID={`offer-${offer.key}`}
      onPress={() => onOpen(offer)}
      className={`gap-2.5 rounded-row border bg-surface p-[9px] pr-3 ${isHighlighted ? 'border-primary' : 'border-surface'}`}
    >
      <View className="flex-row items-center gap-3">
        <OfferItemIcon offerItem={tradedItem} size={isNarrow ? 44 : 52} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
              <Text variant="row" className="shrink">
                {formatOfferItem(tradedItem, locale)}
              </Text>
              {tradedItem.item && <DemandChip item={tradedItem.item} />}
              {isNarrow && !hasDetails && <View className="ml-auto">{price}</View>}
            </View>
            {!isNarrow && price}
          </View>
          {isTraderVisible && (
            <View className="flex-row items-center gap-1.5">
              <TraderPortrait trader={trader} size={20} />
              <Text variant="secondary" color="foreground" className="flex-1">
                {formatOfferAction(kind, trader, locale)}
              </Text>
            </View>
          )}
          {hasDetails && (
            <View className="flex-row items-end gap-2">
              <View className="flex-1">
                <DetailPhrases phrases={[limits, ...comparisons]} />
              </View>
              {isNarrow && price}
            </View>
          )}
          {isStale && <StaleOfferChip />}
        </View>
      </View>
      {kind === 'barter' && <BarterCostPreview offer={offer} />}
    </Touchable>
  );
}
