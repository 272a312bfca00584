import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OfferItemIcon } from '@/components/traders/OfferItemIcon';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ResolvedOffer } from '@/domain/traders/offerIndex';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import { formatOfferItem } from '@/i18n/offerText';

import { DetailPhrases } from './DetailPhrases';

const MAX_ICON_COUNT = 3;

type BarterCostPreviewProps = { offer: ResolvedOffer };

/** The footer of a barter's card: what the player hands in. */
export function BarterCostPreview({ offer }: BarterCostPreviewProps): ReactNode {
  const locale = useLocale();
  const { costItems, requiredValue } = offer;
  // In a narrow window the hidden count replaces the last icon.
  const iconCount =
    useIsNarrow() && costItems.length > MAX_ICON_COUNT ? MAX_ICON_COUNT - 1 : MAX_ICON_COUNT;
  const hiddenCount = costItems.length - iconCount;
  const phrases =
    requiredValue === undefined
      ? costItems.map((costItem) => formatOfferItem(costItem, locale))
      : [locale.t('traders.barter.requiredValue', { value: requiredValue })];
  return (
    <View className="flex-row items-center gap-2 border-t border-foreground/5 pl-1 pt-2">
      <Icon name="swap-horizontal" color="warning" size={18} />
      <View className="flex-1">
        <DetailPhrases phrases={phrases} color="foreground" />
      </View>
      <View aria-hidden className="flex-row items-center gap-1">
        {costItems.slice(0, iconCount).map((costItem, index) => (
          <OfferItemIcon key={index} offerItem={costItem} size={28} />
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption" color="muted" className="min-w-6 text-center">
            +{locale.formatNumber(hiddenCount)}
          </Text>
        )}
      </View>
    </View>
  );
}
