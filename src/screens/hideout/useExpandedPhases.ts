import { useState } from 'react';

import { getProjectProgress, listTrackedPhases } from '@/domain/hideout/projectActions';
import { useProgressStore } from '@/stores/progressStore';
import type { Project } from '@/types/hideout';
import { toggleValue } from '@/utils/collections';

type ExpandedPhases = {
  expandedPhasesByProjectId: ReadonlyMap<string, number[]>;
  togglePhase(projectId: string, phase: number): void;
};

/** Returns the tracked phases of `project` and its next unfinished phase. */
function listCurrentPhases(project: Project): number[] {
  const progress = useProgressStore.getState();
  const { donePhases } = getProjectProgress(progress, project.id);
  const nextPhase = project.phases.find(({ phase }) => !donePhases.includes(phase));
  const trackedPhases = listTrackedPhases(progress, project.id);
  return nextPhase ? [nextPhase.phase, ...trackedPhases] : trackedPhases;
}

/** Holds the expanded phases outside the recycled cards. At first, the current ones of `linkedProject`. */
export function useExpandedPhases(linkedProject: Project | undefined): ExpandedPhases {
  const [expandedPhasesByProjectId, setExpandedPhasesByProjectId] = useState(
    () => new Map(linkedProject && [[linkedProject.id, listCurrentPhases(linkedProject)]]),
  );

  function togglePhase(projectId: string, phase: number): void {
    const phases = toggleValue(expandedPhasesByProjectId.get(projectId) ?? [], phase);
    setExpandedPhasesByProjectId(new Map(expandedPhasesByProjectId).set(projectId, phases));
  }

  return { expandedPhasesByProjectId, togglePhase };
}
