import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InventoryStepper } from '@/components/items/InventoryStepper';
import { KeepHints } from '@/components/keep/KeepHints';
import { KeepLabelChip } from '@/components/keep/KeepLabelChip';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useKeepDecision, useKeepSelector } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { formatGoalName } from '@/i18n/keepText';
import type { Item } from '@/types/item';

import { KeepItemSummary } from './KeepItemSummary';

type KeepRowProps = { item: Item };

export function KeepRow({ item }: KeepRowProps): ReactNode {
  const locale = useLocale();
  const openScreen = useOpenScreen();
  const { requiredQuantity, remainingDemand, isSurplusOnly } = useKeepDecision(item);
  const goalNames = useKeepSelector(({ scopedDemand }) =>
    sortBy(scopedDemand.get(item.id)?.requirements, ({ isTracked }) => !isTracked).map(
      (requirement) => formatGoalName(requirement, locale),
    ),
  );
  const coveredQuantity = requiredQuantity - remainingDemand;

  return (
    <View testID={`keep-row-${item.id}`} className="gap-2 rounded-row bg-surface p-2.5">
      {/* Aligned to the top, so that the stepper does not move when the reason line wraps. */}
      <View className="flex-row items-start gap-1.5">
        <Touchable
          onPress={() => openScreen('ItemDetail', { itemId: item.id })}
          className="flex-1 flex-row"
        >
          <KeepItemSummary item={item} />
        </Touchable>
        <InventoryStepper key={item.id} item={item} />
      </View>
      <View className="gap-1 px-1">
        {requiredQuantity > 0 && (
          <View className="flex-row items-center gap-2.5">
            <View className="max-w-[55%] shrink flex-row gap-1">
              <Text variant="caption" numberOfLines={1} className="shrink">
                {goalNames[0]}
              </Text>
              {goalNames.length > 1 && (
                <Text variant="caption" color="muted">
                  +{goalNames.length - 1}
                </Text>
              )}
            </View>
            <ProgressBar
              key={item.id}
              value={coveredQuantity}
              total={requiredQuantity}
              className="min-w-8 flex-1"
            />
            <Text variant="caption" color="muted" isNumeric>
              {locale.formatNumber(coveredQuantity)}/{locale.formatNumber(requiredQuantity)}
            </Text>
            {isSurplusOnly && <KeepLabelChip item={item} />}
          </View>
        )}
        <KeepHints item={item} maxCount={1} />
      </View>
    </View>
  );
}
