import type { ReactNode } from 'react';
import { View } from 'react-native';

import { decideKeepLabel, isOverrideAgainstDemand } from '@/domain/keep/keepRule';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useKeepSelector } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Item } from '@/types/item';

import { CoinAmount } from '../CoinAmount';
import { ItemIcon } from './ItemIcon';
import { KeepHintLine } from '../keep/KeepHintLine';
import { KeepLabelChip } from '../keep/KeepLabelChip';
import { KeepReason } from '../keep/KeepReason';
import { FittedText } from '../ui/FittedText';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type ItemRowProps = {
  item: Item;
  isReasonVisible?: boolean;
  /** Replaces the category in the second line. */
  detail?: string;
};

/** A card with an item's picture, name, rarity, keep label and sell value, which opens the item. */
export function ItemRow({ item, isReasonVisible = false, detail }: ItemRowProps): ReactNode {
  const { t, localizeText, translateTerm } = useLocale();
  const openScreen = useOpenScreen();
  const hasConflict = useKeepSelector((context) =>
    isOverrideAgainstDemand(decideKeepLabel(item, context)),
  );
  const isNarrow = useIsNarrow();
  const labelAndValue = (
    <>
      <KeepLabelChip item={item} />
      {item.sellValue !== undefined && <CoinAmount amount={item.sellValue} />}
    </>
  );
  return (
    <Touchable
      testID="item-row"
      onPress={() => openScreen('ItemDetail', { itemId: item.id })}
      className="gap-2 rounded-row bg-surface p-2.5 pr-3"
    >
      <View className="flex-row items-center gap-3">
        <ItemIcon item={item} size={52} />
        <View className="flex-1 gap-0.5">
          <FittedText variant="row">{localizeText(item.name)}</FittedText>
          <FittedText variant="secondary">
            {item.rarity && (
              <Text variant="secondary" color={item.rarity}>
                {t(`terms.rarities.${item.rarity}`)}
              </Text>
            )}
            {item.rarity && ' · '}
            {detail ?? translateTerm('terms.categories', item.category)}
          </FittedText>
          {isNarrow && (
            <View className="mt-0.5 flex-row items-center justify-between gap-2">
              {labelAndValue}
            </View>
          )}
        </View>
        {!isNarrow && <View className="items-end gap-1">{labelAndValue}</View>}
      </View>
      {(isReasonVisible || hasConflict) && (
        <View className="gap-0.5 border-t border-foreground/5 px-1 pt-2">
          <KeepReason item={item} isEmphasized />
          <KeepHintLine item={item} />
        </View>
      )}
    </Touchable>
  );
}
