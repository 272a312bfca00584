import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ItemIcon } from '@/components/items/ItemIcon';
import { KeepHints } from '@/components/keep/KeepHints';
import { KeepReason } from '@/components/keep/KeepReason';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CoveredShortfall } from '@/domain/keep/scrapAdvice';
import { useKeepDecision } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Item } from '@/types/item';

import { KeepItemSummary } from './KeepItemSummary';

type ValueRowProps = { item: Item; coveredShortfalls?: CoveredShortfall[] };

/** A row of the Sell or Scrap tab. `coveredShortfalls` turns it into scrap advice. */
export function ValueRow({ item, coveredShortfalls }: ValueRowProps): ReactNode {
  const { t, localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const { isSurplusOnly } = useKeepDecision(item);
  return (
    <Touchable
      testID={`keep-row-${item.id}`}
      onPress={() => openScreen('ItemDetail', { itemId: item.id })}
      className="gap-2 rounded-row bg-surface p-2.5"
    >
      <View className="flex-row items-center gap-1">
        <KeepItemSummary item={item} isLabelVisible={isSurplusOnly}>
          <KeepReason item={item} />
        </KeepItemSummary>
        <Icon name="chevron-right" color="muted" size={20} />
      </View>
      {coveredShortfalls?.map(({ material, coveredQuantity, remainingDemand }) => (
        <View key={material.id} className="flex-row items-center gap-2">
          <Icon name="subdirectory-arrow-right" color="info" size={18} />
          <ItemIcon item={material} size={24} />
          <Text variant="secondary" color="foreground" className="flex-1">
            {t('keep.adviceYield', {
              covered: coveredQuantity,
              needed: remainingDemand,
              item: localizeText(material.name),
            })}
          </Text>
        </View>
      ))}
      <KeepHints item={item} maxCount={1} />
    </Touchable>
  );
}
