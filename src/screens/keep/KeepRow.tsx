import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InventoryStepper } from '@/components/items/InventoryStepper';
import { KeepHintLine } from '@/components/keep/KeepHintLine';
import { KeepLabelChip } from '@/components/keep/KeepLabelChip';
import { KeepReason } from '@/components/keep/KeepReason';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useKeepDecision } from '@/hooks/useKeepDecisions';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Item } from '@/types/item';

import { KeepItemSummary } from './KeepItemSummary';
import { KeepRowProgress } from './KeepRowProgress';

type KeepRowProps = { item: Item };

/** Nothing above the stepper changes height with the inventory, so it stays under the finger. */
export function KeepRow({ item }: KeepRowProps): ReactNode {
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const { isSurplusOnly } = useKeepDecision(item);
  const stepper = <InventoryStepper key={item.id} item={item} />;
  const reason = <KeepReason item={item} />;

  return (
    <View testID={`keep-row-${item.id}`} className="gap-2 rounded-row bg-surface p-2.5">
      <View className="flex-row items-start gap-1.5">
        <Touchable
          onPress={() => openScreen('ItemDetail', { itemId: item.id })}
          className="flex-1 flex-row"
        >
          <KeepItemSummary item={item}>{!isNarrow && reason}</KeepItemSummary>
        </Touchable>
        {!isNarrow && stepper}
      </View>
      <View className="gap-1 px-1">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <KeepRowProgress item={item} isStacked={isNarrow} />
          </View>
          {isNarrow && stepper}
        </View>
        {isNarrow && reason}
        {isSurplusOnly && (
          <View className="items-start">
            <KeepLabelChip item={item} />
          </View>
        )}
        <KeepHintLine item={item} />
      </View>
    </View>
  );
}
