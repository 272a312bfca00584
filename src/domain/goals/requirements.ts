import type { Ingredient, Item } from '@/types/item';
import type { LocalizedText } from '@/types/language';
import type { PlayerProgress, TrackedGoal } from '@/types/progress';

import type { Catalog } from '../catalog';
import { computeCraftCost } from './craftCost';
import { findGoal } from './trackedGoals';
import { sumQuantity } from '../items/ingredients';

/** The cost of one unfinished quest, hideout level, project phase, craft or research. */
export type Requirement = {
  /** The goal that tracks exactly this requirement. */
  goal: TrackedGoal;
  /** The name of the quest, station, project or item. */
  name: LocalizedText;
  cost: readonly Ingredient[];
  isTracked: boolean;
};

function listHideoutRequirements(catalog: Catalog, progress: PlayerProgress): Requirement[] {
  return catalog.stations.flatMap(({ id, name, levels }) => {
    const builtLevel = progress.builtLevels[id] ?? 0;
    const targetLevel = findGoal(progress, 'hideout', id)?.targetLevel ?? 0;
    return levels
      .filter(({ level }) => level > builtLevel)
      .map(({ level, cost }): Requirement => ({
        goal: { kind: 'hideout', refId: id, targetLevel: level },
        name,
        cost,
        isTracked: level <= targetLevel,
      }));
  });
}

function listQuestRequirements(catalog: Catalog, progress: PlayerProgress): Requirement[] {
  return catalog.quests
    .filter(
      ({ id, requiredItems }) => requiredItems.length > 0 && progress.quests[id]?.status !== 'done',
    )
    .map(({ id, name, requiredItems }) => ({
      goal: { kind: 'quest', refId: id },
      name,
      cost: requiredItems,
      isTracked: findGoal(progress, 'quest', id) !== undefined,
    }));
}

function listProjectRequirements(catalog: Catalog, progress: PlayerProgress): Requirement[] {
  return catalog.openProjects
    .filter(({ id }) => !progress.projects[id]?.isSkipped)
    .flatMap(({ id, name, phases }) =>
      phases
        .filter(({ phase }) => !progress.projects[id]?.donePhases.includes(phase))
        .map(({ phase, cost }): Requirement => ({
          goal: { kind: 'project', refId: id, phase },
          name,
          cost,
          isTracked: progress.goals.some(
            (goal) => goal.kind === 'project' && goal.refId === id && goal.phase === phase,
          ),
        })),
    );
}

function computeItemGoalCost(
  goal: Extract<TrackedGoal, { kind: 'craft' | 'research' }>,
  item: Item,
  catalog: Catalog,
  { inventory }: PlayerProgress,
  reservedIngredients: readonly Ingredient[],
): readonly Ingredient[] {
  if (goal.kind === 'research') return item.research?.cost ?? [];
  if (goal.isGunPart && (inventory[item.id] ?? 0) > sumQuantity(reservedIngredients, item.id)) {
    return [{ itemId: item.id, quantity: 1 }];
  }
  return computeCraftCost(item, goal.quantity, catalog, inventory, reservedIngredients);
}

/** Crafts and research are optional, so they are requirements only while tracked. */
function listItemRequirements(catalog: Catalog, progress: PlayerProgress): Requirement[] {
  const requirements: Requirement[] = [];
  // Each goal reserves its cost, so that two goals cannot upgrade the same owned weapon.
  const reservedIngredients: Ingredient[] = [];
  for (const goal of progress.goals) {
    const item = catalog.itemsById.get(goal.refId);
    if (!item || (goal.kind !== 'craft' && goal.kind !== 'research')) continue;
    const cost = computeItemGoalCost(goal, item, catalog, progress, reservedIngredients);
    requirements.push({ goal, name: item.name, cost, isTracked: true });
    reservedIngredients.push(...cost);
  }
  return requirements;
}

/** Returns every unfinished requirement, tracked or not. All demand in the app derives from this list. */
export function listRequirements(catalog: Catalog, progress: PlayerProgress): Requirement[] {
  return [
    ...listItemRequirements(catalog, progress),
    ...listHideoutRequirements(catalog, progress),
    ...listQuestRequirements(catalog, progress),
    ...listProjectRequirements(catalog, progress),
  ];
}
