import type { ReactNode } from 'react';

import { TrackGoalButton } from '@/components/goals/TrackGoalButton';
import { ItemListRow } from '@/components/items/ItemListRow';
import { isCraftable } from '@/domain/goals/craftCost';
import { findGoal } from '@/domain/goals/trackedGoals';
import { createPartGoal } from '@/domain/guns/partGoals';
import { getInventoryQuantity } from '@/domain/progress';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { useProgressStore } from '@/stores/progressStore';
import type { Item } from '@/types/item';
import { joinDetails } from '@/utils/joinDetails';

type PartRowProps = { part: Item };

export function PartRow({ part }: PartRowProps): ReactNode {
  const { t, localizeText } = useLocale();
  const catalog = useCatalog();
  const isOwned = useProgressStore((progress) => getInventoryQuantity(progress, part.id) > 0);
  const goal = useProgressStore((progress) => findGoal(progress, 'craft', part.id));
  const sourceText = isCraftable(part, catalog)
    ? t('guns.parts.craftable')
    : t('guns.parts.notCraftable');
  return (
    <ItemListRow
      item={part}
      subtitle={joinDetails(
        isOwned ? t('guns.parts.owned') : sourceText,
        goal && t('itemDetail.craftGoal.tracked', { quantity: goal.quantity }),
      )}
      control={
        (goal !== undefined || !isOwned) && (
          <TrackGoalButton
            goal={createPartGoal(part.id)}
            goalName={localizeText(part.name)}
            isTracked={goal !== undefined}
          />
        )
      }
    />
  );
}
