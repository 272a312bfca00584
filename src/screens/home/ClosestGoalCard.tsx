import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GoalProgress } from '@/components/goals/GoalProgress';
import { ItemIcon } from '@/components/items/ItemIcon';
import { Badge } from '@/components/ui/Badge';
import { CornerGlow } from '@/components/ui/CornerGlow';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { findClosestGoal, type GoalSummary, summarizeGoals } from '@/domain/goals/goalSummary';
import { useCatalog } from '@/hooks/useCatalog';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useKeepContext } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { formatGoalName } from '@/i18n/keepText';

function GoalInvitation(): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon="crosshairs-gps" color="primary" size={48} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{t('home.noGoal.title')}</Text>
        <Text variant="secondary">{t('home.noGoal.message')}</Text>
      </View>
      <Icon name="chevron-right" color="muted" />
    </View>
  );
}

function GoalOverview({
  goalName,
  summary,
}: {
  goalName: string;
  summary: GoalSummary;
}): ReactNode {
  const { t, formatNumber } = useLocale();
  const { itemsById } = useCatalog();
  const pictureCount = useIsNarrow() ? 1 : 2;
  const missingItems = summary.shortfalls.filter(({ missingQuantity }) => missingQuantity > 0);
  const { current, total } = summary.completion;
  const isComplete = total > 0 && current === total;
  return (
    <>
      <View className="flex-row items-end gap-3">
        <View className="flex-1 gap-0.5">
          <Text variant="section" color="primary">
            {t('home.closestGoal')}
          </Text>
          <FittedText variant="title">{goalName}</FittedText>
        </View>
        {missingItems.slice(0, pictureCount).map(({ itemId, missingQuantity }) => (
          <View key={itemId} aria-hidden>
            <ItemIcon item={itemsById.get(itemId)} size={44} />
            <Badge label={formatNumber(missingQuantity)} />
          </View>
        ))}
        {isComplete && <IconTile icon="check" color="primary" size={44} />}
      </View>
      <GoalProgress completion={summary.completion} />
    </>
  );
}

export function ClosestGoalCard(): ReactNode {
  const locale = useLocale();
  const openScreen = useOpenScreen();
  const summary = findClosestGoal(summarizeGoals(useKeepContext()));
  return (
    <Touchable
      testID="closest-goal"
      onPress={() => openScreen('Goals')}
      className="overflow-hidden rounded-card bg-surface p-4"
    >
      <CornerGlow />
      {summary?.name ? (
        <GoalOverview
          goalName={formatGoalName({ goal: summary.goal, name: summary.name }, locale)}
          summary={summary}
        />
      ) : (
        <GoalInvitation />
      )}
    </Touchable>
  );
}
