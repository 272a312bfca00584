import type { ReactNode } from 'react';
import { View } from 'react-native';

import { setGoalTracked } from '@/domain/goals/trackedGoals';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { updateProgress } from '@/stores/progressStore';
import type { TrackedGoal } from '@/types/progress';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type TrackGoalButtonProps = { goal: TrackedGoal; goalName: string; isTracked: boolean };

export function TrackGoalButton({
  goal,
  goalName: name,
  isTracked,
}: TrackGoalButtonProps): ReactNode {
  const { t } = useLocale();
  const { showSuccess, showUndo } = useToast();

  function toggleGoal(): void {
    playSelectionHaptic();
    const undoChange = updateProgress((progress) => setGoalTracked(progress, goal, !isTracked));
    if (isTracked) showUndo(t('goals.untrackedToast', { name }), undoChange);
    else showSuccess(t('goals.trackedToast', { name }));
  }

  return (
    <Touchable
      role="switch"
      aria-label={t('goals.track', { name })}
      aria-checked={isTracked}
      onPress={toggleGoal}
      className="h-11 w-11 items-center justify-center"
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full ${isTracked ? 'bg-primary' : 'bg-control'}`}
      >
        <Icon
          name={isTracked ? 'crosshairs-gps' : 'crosshairs'}
          color={isTracked ? 'background' : 'foreground'}
          size={20}
        />
      </View>
    </Touchable>
  );
}
