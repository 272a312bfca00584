import type { PlayerProgress } from '@/types/progress';

import type { Catalog } from '../catalog';
import { computeDemand, type Demand } from './demand';
import { listRequirements, type Requirement } from '../goals/requirements';

/** The inputs of the keep rule that all items share. */
export type KeepContext = {
  catalog: Catalog;
  progress: PlayerProgress;
  requirements: readonly Requirement[];
  /** Demand of the goals in `progress.demandScope`. */
  scopedDemand: Demand;
  /** Demand of every unfinished goal. */
  totalDemand: Demand;
};

export function buildKeepContext(catalog: Catalog, progress: PlayerProgress): KeepContext {
  const requirements = listRequirements(catalog, progress);
  const totalDemand = computeDemand(requirements);
  const scopedDemand =
    progress.demandScope === 'tracked'
      ? computeDemand(requirements.filter(({ isTracked }) => isTracked))
      : totalDemand;
  return { catalog, progress, requirements, scopedDemand, totalDemand };
}
