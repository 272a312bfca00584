import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { Ingredient } from '@/types/item';
import type { LocalizedText } from '@/types/language';
import type { TrackedGoal } from '@/types/progress';

import type { Catalog } from '../catalog';
import { computeShortfalls, type Shortfall } from './shortfall';
import { getGoalId, GOAL_REFERENCE_KINDS } from './trackedGoals';
import type { KeepContext } from '../keep/keepContext';
import { countRequiredObjectives } from '../quests/objectiveProgress';

type Completion = { unit: 'materials' | 'objectives'; current: number; total: number };

export type GoalSummary = {
  goal: TrackedGoal;
  /** `undefined` when the goal's game record is not in the catalog. */
  name: LocalizedText | undefined;
  /** True for a phase of a project that is no longer open. */
  hasEnded: boolean;
  cost: Ingredient[];
  shortfalls: Shortfall[];
  completion: Completion;
};

function findGoalName({ kind, refId }: TrackedGoal, catalog: Catalog): LocalizedText | undefined {
  const recordsByKind = {
    quest: catalog.questsById,
    station: catalog.stationsById,
    project: catalog.projectsById,
    item: catalog.itemsById,
  };
  return recordsByKind[GOAL_REFERENCE_KINDS[kind]].get(refId)?.name;
}

/** Counts materials in the inventory; for a quest that costs nothing, finished objectives. */
function computeCompletion(
  goal: TrackedGoal,
  shortfalls: Shortfall[],
  { catalog, progress }: KeepContext,
): Completion {
  const quest = goal.kind === 'quest' ? catalog.questsById.get(goal.refId) : undefined;
  if (quest && shortfalls.length === 0) {
    return { unit: 'objectives', ...countRequiredObjectives(quest, progress.quests[quest.id]) };
  }
  const total = sumBy(shortfalls, 'requiredQuantity');
  return { unit: 'materials', current: total - sumBy(shortfalls, 'missingQuantity'), total };
}

function summarizeGoal(goal: TrackedGoal, context: KeepContext): GoalSummary {
  const { catalog, progress, requirements } = context;
  const cost = requirements
    .filter(
      (requirement) => requirement.isTracked && getGoalId(requirement.goal) === getGoalId(goal),
    )
    .flatMap((requirement) => requirement.cost);
  const shortfalls = computeShortfalls(cost, progress.inventory);
  return {
    goal,
    name: findGoalName(goal, catalog),
    hasEnded: goal.kind === 'project' && !catalog.openProjects.some(({ id }) => id === goal.refId),
    cost,
    shortfalls,
    completion: computeCompletion(goal, shortfalls, context),
  };
}

/** Returns a summary of each tracked goal, in the order of tracking. */
export function summarizeGoals(context: KeepContext): GoalSummary[] {
  return context.progress.goals.map((goal) => summarizeGoal(goal, context));
}

/** Returns the open goal with the largest completed share; among equals, the one with the least left. */
export function findClosestGoal(summaries: readonly GoalSummary[]): GoalSummary | undefined {
  const [closestGoal] = sortBy(
    summaries.filter(({ name, hasEnded }) => name && !hasEnded),
    ({ completion }) => (completion.total > 0 ? -completion.current / completion.total : 1),
    ({ completion }) => completion.total - completion.current,
  );
  return closestGoal;
}
