import without from 'lodash/without';

import type { ProjectPhase } from '@/types/hideout';
import type { PlayerProgress, ProjectProgress } from '@/types/progress';
import { setEntry } from '@/utils/collections';

import { untrackGoal } from '../goals/trackedGoals';
import { consumeIngredients } from '../progress';

const INITIAL_PROJECT_PROGRESS: ProjectProgress = { donePhases: [], isSkipped: false };

export function getProjectProgress(progress: PlayerProgress, projectId: string): ProjectProgress {
  return progress.projects[projectId] ?? INITIAL_PROJECT_PROGRESS;
}

export function listTrackedPhases(progress: PlayerProgress, projectId: string): number[] {
  return progress.goals.flatMap((goal) =>
    goal.kind === 'project' && goal.refId === projectId ? [goal.phase] : [],
  );
}

/** Deletes the record when it equals the initial state, so that it is never reported as removed. */
function updateProject(
  progress: PlayerProgress,
  projectId: string,
  fields: Partial<ProjectProgress>,
): PlayerProgress {
  const updated = { ...getProjectProgress(progress, projectId), ...fields };
  const hasProgress = updated.isSkipped || updated.donePhases.length > 0;
  const projects = setEntry(progress.projects, projectId, hasProgress ? updated : undefined);
  return { ...progress, projects };
}

function untrackProject(progress: PlayerProgress, projectId: string): PlayerProgress {
  const goals = progress.goals.filter(
    ({ kind, refId }) => kind !== 'project' || refId !== projectId,
  );
  return { ...progress, goals };
}

/** Marking `phase` as done removes its goal. The inventory is unchanged. */
export function setPhaseDone(
  progress: PlayerProgress,
  projectId: string,
  phase: number,
  isDone: boolean,
): PlayerProgress {
  const otherPhases = without(getProjectProgress(progress, projectId).donePhases, phase);
  if (!isDone) return updateProject(progress, projectId, { donePhases: otherPhases });
  const updated = updateProject(progress, projectId, { donePhases: [...otherPhases, phase] });
  return untrackGoal(updated, { kind: 'project', refId: projectId, phase });
}

/** Marks a phase as done and subtracts its cost from the inventory. */
export function completePhase(
  progress: PlayerProgress,
  projectId: string,
  { phase, cost }: ProjectPhase,
): PlayerProgress {
  if (getProjectProgress(progress, projectId).donePhases.includes(phase)) return progress;
  return consumeIngredients(setPhaseDone(progress, projectId, phase, true), cost);
}

/** Skipping `projectId` removes the goals of all its phases. Its done phases are kept. */
export function setProjectSkipped(
  progress: PlayerProgress,
  projectId: string,
  isSkipped: boolean,
): PlayerProgress {
  const updated = updateProject(progress, projectId, { isSkipped });
  return isSkipped ? untrackProject(updated, projectId) : updated;
}

/** Deletes the progress and the goals of `projectId`. */
export function resetProject(progress: PlayerProgress, projectId: string): PlayerProgress {
  return untrackProject(updateProject(progress, projectId, INITIAL_PROJECT_PROGRESS), projectId);
}
