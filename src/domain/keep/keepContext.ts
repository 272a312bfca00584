import type { PlayerProgress, TrackedGoal } from '@/types/progress';

import type { Catalog } from '../catalog';
import { computeDemand, type Demand } from './demand';
import { listRequirements, type Requirement } from '../goals/requirements';
import { GOAL_REFERENCE_KINDS } from '../goals/trackedGoals';

/** The inputs of the keep rule that all items share. */
export type KeepContext = {
  catalog: Catalog;
  progress: PlayerProgress;
  requirements: readonly Requirement[];
  /** Demand of the goals in `progress.demandScope`. */
  scopedDemand: Demand;
  /** Demand of every unfinished goal. */
  totalDemand: Demand;
  /** False while the catalog lacks the cost of a goal, which can then need any item. */
  isDemandKnown: boolean;
};

/** Returns true for a craft or research whose item is not in `catalog` because it failed validation. */
function hasInvalidItem({ kind, refId }: TrackedGoal, catalog: Catalog): boolean {
  return (
    GOAL_REFERENCE_KINDS[kind] === 'item' &&
    catalog.undecidableItemIds.has(refId) &&
    !catalog.itemsById.has(refId)
  );
}

export function buildKeepContext(catalog: Catalog, progress: PlayerProgress): KeepContext {
  const requirements = listRequirements(catalog, progress);
  const totalDemand = computeDemand(requirements);
  const scopedDemand =
    progress.demandScope === 'tracked'
      ? computeDemand(requirements.filter(({ isTracked }) => isTracked))
      : totalDemand;
  const isDemandKnown =
    catalog.isDemandKnown && !progress.goals.some((goal) => hasInvalidItem(goal, catalog));
  return { catalog, progress, requirements, scopedDemand, totalDemand, isDemandKnown };
}
