import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OfferItemIcon } from '@/components/traders/OfferItemIcon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ResolvedOfferItem } from '@/domain/traders/offerIndex';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { formatOfferItem } from '@/i18n/offerText';

import { DetailPhrases, type DetailPhrasesProps } from './DetailPhrases';

type OfferItemRowProps = {
  offerItem: ResolvedOfferItem;
  details: DetailPhrasesProps['phrases'];
  /** Placed beside the name or, in a narrow window, after the details. */
  trailing: ReactNode;
};

/** An item on one side of an offer. It opens the item if the catalog has it. */
export function OfferItemRow({ offerItem, details, trailing }: OfferItemRowProps): ReactNode {
  const locale = useLocale();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const { item } = offerItem;
  return (
    <Touchable
      disabled={!item}
      onPress={item && (() => openScreen('ItemDetail', { itemId: item.id }))}
      className="flex-row items-center gap-3 px-4 py-2"
    >
      <OfferItemIcon offerItem={offerItem} size={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <Text variant="row" className="shrink">
            {formatOfferItem(offerItem, locale)}
          </Text>
          {!isNarrow && trailing}
        </View>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="grow basis-[120px]">
            <DetailPhrases phrases={details} />
          </View>
          {isNarrow && trailing}
        </View>
      </View>
    </Touchable>
  );
}
