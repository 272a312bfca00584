import type { PlayerProgress, TrackedGoal } from '@/types/progress';
import type { ReferenceKind } from '@/types/reference';

/** The kind of game record that `refId` names, by goal kind. */
export const GOAL_REFERENCE_KINDS = {
  quest: 'quest',
  hideout: 'station',
  project: 'project',
  craft: 'item',
  research: 'item',
} satisfies Record<TrackedGoal['kind'], ReferenceKind>;

/** There is at most one goal per quest, station, craft or research, and one per project phase. */
export function getGoalId(goal: TrackedGoal): string {
  const id = `${goal.kind}:${goal.refId}`;
  return goal.kind === 'project' ? `${id}:${goal.phase}` : id;
}

/** Returns the first tracked goal with the given `kind` and `refId`. */
export function findGoal<Kind extends TrackedGoal['kind']>(
  progress: PlayerProgress,
  kind: Kind,
  refId: string,
): Extract<TrackedGoal, { kind: Kind }> | undefined {
  return progress.goals.find(
    (goal): goal is Extract<TrackedGoal, { kind: Kind }> =>
      goal.kind === kind && goal.refId === refId,
  );
}

/** Adds `goal`, or replaces the tracked goal that has the same id. */
export function trackGoal(progress: PlayerProgress, goal: TrackedGoal): PlayerProgress {
  const goals = [...progress.goals];
  const index = goals.findIndex((other) => getGoalId(other) === getGoalId(goal));
  goals[index === -1 ? goals.length : index] = goal;
  return { ...progress, goals };
}

export function untrackGoal(progress: PlayerProgress, goal: TrackedGoal): PlayerProgress {
  return {
    ...progress,
    goals: progress.goals.filter((other) => getGoalId(other) !== getGoalId(goal)),
  };
}

/** Sets the target level of `stationId`. Only a target above the built level is a tracked goal. */
export function setTargetLevel(
  progress: PlayerProgress,
  stationId: string,
  targetLevel: number,
): PlayerProgress {
  const goal: TrackedGoal = { kind: 'hideout', refId: stationId, targetLevel };
  const builtLevel = progress.builtLevels[stationId] ?? 0;
  return targetLevel > builtLevel ? trackGoal(progress, goal) : untrackGoal(progress, goal);
}

/** Tracks or untracks `goal`. Untracking a hideout level keeps the levels below it tracked. */
export function setGoalTracked(
  progress: PlayerProgress,
  goal: TrackedGoal,
  isTracked: boolean,
): PlayerProgress {
  if (isTracked) return trackGoal(progress, goal);
  return goal.kind === 'hideout'
    ? setTargetLevel(progress, goal.refId, goal.targetLevel - 1)
    : untrackGoal(progress, goal);
}
