import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useKeepDecision, useKeepSelector } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { useOpenGoal } from '@/hooks/useOpenGoal';
import { formatGoalName } from '@/i18n/keepText';
import type { Item } from '@/types/item';

/** Extends one line of caption text to a touch target of 44 pt. */
const GOAL_LINK_HIT_SLOP = { top: 8, bottom: 20 };

type KeepRowProgressProps = { item: Item; isStacked: boolean };

/** The first goal that needs `item`, and how much of the demand the inventory covers. */
export function KeepRowProgress({ item, isStacked }: KeepRowProgressProps): ReactNode {
  const locale = useLocale();
  const openGoal = useOpenGoal();
  const { requiredQuantity, remainingDemand } = useKeepDecision(item);
  const { goalName, goalCount, kind, refId } = useKeepSelector(({ scopedDemand }) => {
    const requirements = scopedDemand.get(item.id)?.requirements ?? [];
    const requirement = requirements.find(({ isTracked }) => isTracked) ?? requirements[0];
    return {
      goalName: requirement && formatGoalName(requirement, locale),
      goalCount: requirements.length,
      kind: requirement?.goal.kind,
      refId: requirement?.goal.refId,
    };
  });
  if (!kind || !refId) return null;

  const coveredQuantity = requiredQuantity - remainingDemand;
  return (
    <View className={isStacked ? 'gap-0.5' : 'flex-row items-center gap-2.5'}>
      <Touchable
        role="link"
        hitSlop={GOAL_LINK_HIT_SLOP}
        onPress={() => openGoal({ kind, refId })}
        className={`shrink flex-row gap-1 ${isStacked ? '' : 'max-w-[55%]'}`}
      >
        <Text variant="caption" numberOfLines={2} className="shrink">
          {goalName}
        </Text>
        {goalCount > 1 && (
          <Text variant="caption" color="muted">
            +{goalCount - 1}
          </Text>
        )}
      </Touchable>
      <View className="grow flex-row items-center gap-2.5">
        <ProgressBar
          key={item.id}
          value={coveredQuantity}
          total={requiredQuantity}
          className="flex-1"
        />
        <Text variant="caption" color="muted" isNumeric>
          {locale.formatNumber(coveredQuantity)}/{locale.formatNumber(requiredQuantity)}
        </Text>
      </View>
    </View>
  );
}
