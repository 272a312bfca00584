import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GoalIcon } from '@/components/goals/GoalIcon';
import { GoalProgress } from '@/components/goals/GoalProgress';
import { ShortfallRow } from '@/components/goals/ShortfallRow';
import { RemovedChip } from '@/components/RemovedChip';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { GoalSummary } from '@/domain/goals/goalSummary';
import { GOAL_REFERENCE_KINDS, untrackGoal } from '@/domain/goals/trackedGoals';
import { consumeIngredients } from '@/domain/progress';
import { useLastKnownName } from '@/hooks/useLastKnownName';
import { useLocale } from '@/hooks/useLocale';
import { useOpenGoal } from '@/hooks/useOpenGoal';
import { useToast } from '@/hooks/useToast';
import { formatGoalName } from '@/i18n/keepText';
import { updateProgress } from '@/stores/progressStore';
import { playSuccessHaptic } from '@/utils/haptics';

type GoalCardProps = { summary: GoalSummary };

export function GoalCard({
  summary: { goal, name, hasEnded, cost, shortfalls, completion },
}: GoalCardProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { showUndo } = useToast();
  const openGoal = useOpenGoal();
  const referenceKind = GOAL_REFERENCE_KINDS[goal.kind];
  const lastKnownName = useLastKnownName(referenceKind, goal.refId) ?? t('common.unknownName');
  const goalName = formatGoalName({ goal, name: name ?? { en: lastKnownName } }, locale);
  const isGunPart = goal.kind === 'craft' && goal.isGunPart;
  const kindName = isGunPart ? t('goals.gunPart') : t(`goals.kinds.${goal.kind}`);
  const subtitle = hasEnded ? t('goals.projectEnded') : kindName;
  const isPartItsOwnCost = isGunPart && cost.some(({ itemId }) => itemId === goal.refId);
  // Quests, levels and phases are finished on their own screens.
  const canFinish =
    referenceKind === 'item' &&
    !isPartItsOwnCost &&
    completion.total > 0 &&
    completion.current === completion.total;

  function removeGoal(): void {
    const undoChange = updateProgress((progress) => untrackGoal(progress, goal));
    showUndo(t('goals.untrackedToast', { name: goalName }), undoChange);
  }

  function finishGoal(): void {
    playSuccessHaptic();
    const undoChange = updateProgress((progress) =>
      untrackGoal(consumeIngredients(progress, cost), goal),
    );
    showUndo(t('goals.finishedToast', { name: goalName }), undoChange);
  }

  return (
    <ListGroup>
      <View className="bg-foreground/5 pt-1">
        <ListRow
          title={goalName}
          subtitle={
            name ? (
              subtitle
            ) : (
              <View className="py-1">
                <RemovedChip />
              </View>
            )
          }
          leading={<GoalIcon goal={goal} />}
          control={
            <IconButton
              icon="close"
              color="muted"
              accessibilityLabel={t('goals.untrack', { name: goalName })}
              onPress={removeGoal}
              className="-mr-2"
            />
          }
          onPress={name && !hasEnded ? () => openGoal(goal) : undefined}
        />
        {name && !hasEnded && (
          <View className="gap-3 px-4 pb-4">
            <GoalProgress completion={completion} />
            {canFinish && (
              <Button size="small" icon="check" label={t('goals.finish')} onPress={finishGoal} />
            )}
          </View>
        )}
      </View>
      {shortfalls.map((shortfall) => (
        <ShortfallRow key={shortfall.itemId} shortfall={shortfall} />
      ))}
    </ListGroup>
  );
}
