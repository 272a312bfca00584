import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TrackGoalButton } from '@/components/goals/TrackGoalButton';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { setPhaseDone } from '@/domain/hideout/projectActions';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { formatGoalName } from '@/i18n/keepText';
import { updateProgress } from '@/stores/progressStore';
import type { Project, ProjectPhase } from '@/types/hideout';
import type { TrackedGoal } from '@/types/progress';
import { playSelectionHaptic } from '@/utils/haptics';
import { joinDetails } from '@/utils/joinDetails';

import { PhaseDetails } from './PhaseDetails';

type PhaseRowProps = {
  project: Project;
  phase: ProjectPhase;
  isDone: boolean;
  isTracked: boolean;
  isExpanded: boolean;
  onToggle(): void;
};

export function PhaseRow({
  project,
  phase,
  isDone,
  isTracked,
  isExpanded,
  onToggle,
}: PhaseRowProps): ReactNode {
  const locale = useLocale();
  const { t, localizeText } = locale;
  const { showUndo } = useToast();
  const goal: TrackedGoal = { kind: 'project', refId: project.id, phase: phase.phase };
  const goalName = formatGoalName({ goal, name: project.name }, locale);

  function toggleDone(): void {
    playSelectionHaptic();
    const undoChange = updateProgress((progress) =>
      setPhaseDone(progress, project.id, phase.phase, !isDone),
    );
    if (!isDone) showUndo(t('hideout.projects.phaseDoneToast', { name: goalName }), undoChange);
  }

  return (
    <View testID={`project-phase-${project.id}-${phase.phase}`}>
      <View className="flex-row items-center gap-1 pl-2 pr-3">
        <Touchable
          role="checkbox"
          aria-label={t('hideout.projects.phaseDone', { name: goalName })}
          aria-checked={isDone}
          onPress={toggleDone}
          className="h-11 w-11 items-center justify-center"
        >
          <Icon
            name={isDone ? 'check-circle' : 'circle-outline'}
            color={isDone ? 'primary' : 'muted'}
            size={26}
          />
        </Touchable>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => onToggle()}
          className="min-h-14 flex-1 flex-row items-center gap-2 py-2.5 pr-1"
        >
          <View className="flex-1">
            <FittedText variant="row" color={isDone ? 'muted' : 'foreground'}>
              {localizeText(phase.name)}
            </FittedText>
            <Text variant="secondary">
              {joinDetails(
                t('hideout.projects.phase', { phase: phase.phase }),
                phase.cost.length > 0 &&
                  t('hideout.shortfall.itemCount', { count: phase.cost.length }),
              )}
            </Text>
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" size={20} />
        </Touchable>
        <View className="w-11">
          {!isDone && <TrackGoalButton goal={goal} goalName={goalName} isTracked={isTracked} />}
        </View>
      </View>
      {isExpanded && (
        <PhaseDetails projectId={project.id} phase={phase} goalName={goalName} isDone={isDone} />
      )}
    </View>
  );
}
