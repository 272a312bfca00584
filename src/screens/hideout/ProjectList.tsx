import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';

import { GOAL_STYLES } from '@/components/goals/goalStyles';
import { RemovedRecordRow } from '@/components/RemovedRecordRow';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { listRemovedRecordIds } from '@/domain/goals/removedRecords';
import { useCatalog } from '@/hooks/useCatalog';
import { useKeepSelector } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';

import { ProjectCard } from './ProjectCard';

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
  // `sortBy` puts an undefined `endsAt` last, so the project that ends first leads.
  const sortedProjects = sortBy(openProjects, ({ id }) => id !== linkedProjectId, 'endsAt');

  return (
    <ScreenScrollView>
      {linkedProject && !openProjects.includes(linkedProject) && (
        <Card tint="warning">
          <ListRow
            title={localizeText(linkedProject.name)}
            subtitle={t('hideout.projects.notOpen')}
            leading={<IconTile icon="calendar-remove-outline" color="warning" />}
          />
        </Card>
      )}
      {sortedProjects.map((project) => (
        <ProjectCard key={project.id} project={project} isLinked={project === linkedProject} />
      ))}
      {openProjects.length === 0 && (
        <EmptyState
          {...GOAL_STYLES.project}
          title={t('hideout.projects.empty.title')}
          message={t('hideout.projects.empty.message')}
          action={{ label: t('hideout.projects.empty.action'), onPress: onShowStations }}
        />
      )}
      {removedIds.map((id) => (
        <RemovedRecordRow key={id} kind="project" id={id} />
      ))}
    </ScreenScrollView>
  );
}
