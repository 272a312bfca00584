import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';

import { GOAL_STYLES } from '@/components/goals/goalStyles';
import { RemovedRecordRow } from '@/components/RemovedRecordRow';
import { ScreenList } from '@/components/ScreenList';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { listRemovedRecordIds } from '@/domain/goals/removedRecords';
import { useCatalog } from '@/hooks/useCatalog';
import { useKeepSelector } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';

import { ProjectCard } from './ProjectCard';
import { useExpandedPhases } from './useExpandedPhases';

type ProjectListProps = {
  /** This project is listed first. */
  linkedProjectId: string | undefined;
  onShowStations(): void;
};

export function ProjectList({ linkedProjectId, onShowStations }: ProjectListProps): ReactNode {
  const { t, localizeText } = useLocale();
  const { openProjects, projectsById } = useCatalog();
  const removedIds = useKeepSelector(({ catalog, progress }) =>
    listRemovedRecordIds('project', catalog, progress),
  );
  const linkedProject = linkedProjectId ? projectsById.get(linkedProjectId) : undefined;
  const { expandedPhasesByProjectId, togglePhase } = useExpandedPhases(linkedProject);
  // `sortBy` puts an undefined `endsAt` last, so the project that ends first leads.
  const sortedProjects = sortBy(openProjects, ({ id }) => id !== linkedProjectId, 'endsAt');

  return (
    <ScreenList
      data={sortedProjects}
      keyExtractor={({ id }) => id}
      extraData={expandedPhasesByProjectId}
      renderItem={({ item: project }) => (
        <ProjectCard
          key={project.id}
          project={project}
          expandedPhases={expandedPhasesByProjectId.get(project.id)}
          onTogglePhase={(phase) => togglePhase(project.id, phase)}
        />
      )}
      ListHeaderComponent={
        linkedProject && !openProjects.includes(linkedProject) ? (
          <Card tint="warning" className="mb-2">
            <ListRow
              title={localizeText(linkedProject.name)}
              subtitle={t('hideout.projects.notOpen')}
              leading={<IconTile icon="calendar-remove-outline" color="warning" />}
            />
          </Card>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          {...GOAL_STYLES.project}
          title={t('hideout.projects.empty.title')}
          message={t('hideout.projects.empty.message')}
          action={{ label: t('hideout.projects.empty.action'), onPress: onShowStations }}
        />
      }
      ListFooterComponent={
        <>
          {removedIds.map((id) => (
            <RemovedRecordRow key={id} kind="project" id={id} className="mt-2" />
          ))}
        </>
      }
    />
  );
}
