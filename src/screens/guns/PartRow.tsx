import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TrackGoalButton } from '@/components/goals/TrackGoalButton';
import { ItemListRow } from '@/components/items/ItemListRow';
import { KeepLabelChip } from '@/components/keep/KeepLabelChip';
import { Text } from '@/components/ui/Text';
import { isCraftable } from '@/domain/goals/craftCost';
import { findGoal } from '@/domain/goals/trackedGoals';
import { createPartGoal, isPartOwned } from '@/domain/guns/partGoals';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { useProgressStore } from '@/stores/progressStore';
import type { Item } from '@/types/item';
import { joinDetails } from '@/utils/joinDetails';

type PartRowProps = { part: Item };

export function PartRow({ part }: PartRowProps): ReactNode {
  const { t, localizeText } = useLocale();
  const catalog = useCatalog();
  const isOwned = useProgressStore((progress) => isPartOwned(progress, part.id));
  const goal = useProgressStore((progress) => findGoal(progress, 'craft', part.id));
  const sourceText = isCraftable(part, catalog)
    ? t('guns.parts.craftable')
    : t('guns.parts.notCraftable');
  return (
    <ItemListRow
      item={part}
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="secondary" className="shrink">
            {joinDetails(
              isOwned ? t('guns.parts.owned') : sourceText,
              goal &&
                goal.quantity > 1 &&
                t('itemDetail.craftGoal.tracked', { quantity: goal.quantity }),
            )}
          </Text>
          {isOwned && <KeepLabelChip item={part} />}
        </View>
      }
      control={
        <TrackGoalButton
          goal={createPartGoal(part.id)}
          goalName={localizeText(part.name)}
          isTracked={goal !== undefined}
        />
      }
    />
  );
}
