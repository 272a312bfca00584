import type { HideoutStation, Project } from '@/types/hideout';
import type { Quest } from '@/types/quest';
import type { DataGap } from '@/types/record';
import type { Trader } from '@/types/trader';
import { appendToList, indexById } from '@/utils/collections';

import { type BarterUse, indexBarterUses } from './items/barterUses';
import type { ItemIndex } from './items/itemIndex';

/** The game data that the keep rules read, with its lookup tables. */
export type Catalog = ItemIndex & {
  quests: readonly Quest[];
  questsById: ReadonlyMap<string, Quest>;
  /** The quests that require or reward each item. */
  questsByItemId: ReadonlyMap<string, Quest[]>;
  stations: readonly HideoutStation[];
  stationsById: ReadonlyMap<string, HideoutStation>;
  /** Every project, ended ones included. */
  projectsById: ReadonlyMap<string, Project>;
  openProjects: readonly Project[];
  traders: readonly Trader[];
  barterUsesByItemId: ReadonlyMap<string, BarterUse[]>;
  /** False until quests, stations and projects have each been loaded, and while a gap can affect any item. */
  isDemandKnown: boolean;
  /** The items that cannot be labelled Sell or Scrap, because a record that affects them is invalid. */
  undecidableItemIds: ReadonlySet<string>;
};

/** A dataset is `undefined` until it has been loaded. */
export type CatalogDatasets = {
  quests: readonly Quest[] | undefined;
  stations: readonly HideoutStation[] | undefined;
  projects: readonly Project[] | undefined;
  traders: readonly Trader[];
  gaps: readonly DataGap[];
};

function isProjectOpen({ startsAt, endsAt, isDisabled }: Project, nowMs: number): boolean {
  const hasStarted = !startsAt || Date.parse(startsAt) <= nowMs;
  const hasEnded = endsAt !== undefined && Date.parse(endsAt) <= nowMs;
  return hasStarted && !hasEnded && !isDisabled;
}

function indexQuestsByItemId(quests: readonly Quest[]): Map<string, Quest[]> {
  const questsByItemId = new Map<string, Quest[]>();
  for (const quest of quests) {
    const ingredients = [...quest.requiredItems, ...quest.rewards, ...quest.optionalRewards];
    const itemIds = new Set(ingredients.map(({ itemId }) => itemId));
    for (const itemId of itemIds) appendToList(questsByItemId, itemId, quest);
  }
  return questsByItemId;
}

export function buildCatalog(
  itemIndex: ItemIndex,
  datasets: CatalogDatasets,
  nowMs: number,
): Catalog {
  const { quests = [], stations = [], projects = [], traders, gaps } = datasets;
  const isLoaded = Boolean(datasets.quests && datasets.stations && datasets.projects);
  const hasUnboundedGap = gaps.some((gap) => gap.isIncomplete && !gap.affectedItemIds);
  return {
    ...itemIndex,
    quests,
    questsById: indexById(quests),
    questsByItemId: indexQuestsByItemId(quests),
    stations,
    stationsById: indexById(stations),
    projectsById: indexById(projects),
    openProjects: projects.filter((project) => isProjectOpen(project, nowMs)),
    traders,
    barterUsesByItemId: indexBarterUses(traders, itemIndex),
    isDemandKnown: isLoaded && !hasUnboundedGap,
    undecidableItemIds: new Set(gaps.flatMap(({ affectedItemIds = [] }) => affectedItemIds)),
  };
}

/**
 * Returns the last time, at or before `nowMs`, at which a project opened or ended. The open projects
 * at that time equal those at `nowMs`, so the catalog need not be rebuilt while the clock advances.
 */
export function findLastProjectChangeMs(projects: readonly Project[], nowMs: number): number {
  const pastTimesMs = projects
    .flatMap(({ startsAt, endsAt }) => [startsAt, endsAt])
    .map((dateTime) => (dateTime ? Date.parse(dateTime) : 0))
    .filter((timeMs) => timeMs <= nowMs);
  return Math.max(0, ...pastTimesMs);
}
