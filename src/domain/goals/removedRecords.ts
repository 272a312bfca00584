import union from 'lodash/union';

import type { PlayerProgress } from '@/types/progress';

import type { Catalog } from '../catalog';

/** Returns the ids of the quests, stations or projects that have progress or a goal and are not in `catalog`. */
export function listRemovedRecordIds(
  goalKind: 'quest' | 'hideout' | 'project',
  catalog: Catalog,
  progress: PlayerProgress,
): string[] {
  const { progressById, recordsById } = {
    quest: { progressById: progress.quests, recordsById: catalog.questsById },
    hideout: { progressById: progress.builtLevels, recordsById: catalog.stationsById },
    project: { progressById: progress.projects, recordsById: catalog.projectsById },
  }[goalKind];
  const trackedIds = progress.goals
    .filter(({ kind }) => kind === goalKind)
    .map(({ refId }) => refId);
  return union(trackedIds, Object.keys(progressById)).filter((id) => !recordsById.has(id));
}
