import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GOAL_STYLES } from '@/components/goals/goalStyles';
import { MentionLinks } from '@/components/MentionLinks';
import { Chip } from '@/components/ui/Chip';
import { ExpandableText } from '@/components/ui/ExpandableText';
import { FittedText } from '@/components/ui/FittedText';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import {
  getProjectProgress,
  listTrackedPhases,
  setProjectSkipped,
} from '@/domain/hideout/projectActions';
import { useKeepSelector } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { useProseMentions } from '@/hooks/useMentions';
import { useToast } from '@/hooks/useToast';
import { updateProgress, useProgressStore } from '@/stores/progressStore';
import type { Project } from '@/types/hideout';

import { PhaseRow } from './PhaseRow';
import { ProjectEndDate } from './ProjectEndDate';
import { SegmentedProgressBar } from './SegmentedProgressBar';

type ProjectCardProps = {
  project: Project;
  expandedPhases?: readonly number[];
  onTogglePhase(phase: number): void;
};

export function ProjectCard({
  project,
  expandedPhases = [],
  onTogglePhase,
}: ProjectCardProps): ReactNode {
  const { t, localizeText } = useLocale();
  const { showUndo } = useToast();
  const { donePhases, isSkipped } = useProgressStore((progress) =>
    getProjectProgress(progress, project.id),
  );
  const trackedPhases = useKeepSelector(({ progress }) => listTrackedPhases(progress, project.id));
  const mentions = useProseMentions([project.description?.en]);
  const name = localizeText(project.name);
  const phaseStates = project.phases.map((phase) => ({
    phase,
    isDone: donePhases.includes(phase.phase),
    isTracked: trackedPhases.includes(phase.phase),
  }));
  const nextPhase = phaseStates.find(({ isDone }) => !isDone)?.phase;

  function handleSkipChange(shouldSkip: boolean): void {
    const undoChange = updateProgress((progress) =>
      setProjectSkipped(progress, project.id, shouldSkip),
    );
    if (shouldSkip) showUndo(t('hideout.projects.skippedToast', { name }), undoChange);
  }

  function renderStatus(): ReactNode {
    if (isSkipped) return <Text variant="secondary">{t('hideout.projects.skipped')}</Text>;
    if (nextPhase) return <ProjectEndDate endsAt={project.endsAt} />;
    return (
      <Chip
        icon="check"
        color="primary"
        label={t('hideout.projects.finished')}
        className="self-start"
      />
    );
  }

  return (
    <View testID={`project-card-${project.id}`}>
      <ListGroup>
        <View className="gap-3 bg-foreground/5 p-4">
          <View className="flex-row items-center gap-3">
            <IconTile
              icon={GOAL_STYLES.project.icon}
              color={isSkipped ? 'muted' : GOAL_STYLES.project.color}
              size={48}
            />
            <View className="flex-1 gap-0.5">
              <FittedText variant="heading" role="heading">
                {name}
              </FittedText>
              {renderStatus()}
            </View>
          </View>
          {!isSkipped && project.description && (
            <View>
              <ExpandableText text={localizeText(project.description)} />
              <MentionLinks mentions={mentions} className="pt-1" />
            </View>
          )}
          {!isSkipped && <SegmentedProgressBar segments={phaseStates} />}
        </View>
        {!isSkipped &&
          phaseStates.map((state) => (
            <PhaseRow
              key={state.phase.phase}
              project={project}
              isExpanded={expandedPhases.includes(state.phase.phase)}
              onToggle={() => onTogglePhase(state.phase.phase)}
              {...state}
            />
          ))}
        {(isSkipped || nextPhase !== undefined) && (
          <View className="px-3 py-1.5">
            <SwitchRow
              label={t('hideout.projects.skip')}
              isOn={isSkipped}
              onChange={handleSkipChange}
            />
          </View>
        )}
      </ListGroup>
    </View>
  );
}
