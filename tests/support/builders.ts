import { buildCatalog, type CatalogDatasets } from '@/domain/catalog';
import { buildItemIndex } from '@/domain/items/itemIndex';
import { EMPTY_PROGRESS } from '@/domain/progress';
import type { GameDataSource } from '@/services/gameData/gameDataSource';
import type { HideoutStation, Project } from '@/types/hideout';
import type { Ingredient, Item, Recipe } from '@/types/item';
import type { PlayerProgress } from '@/types/progress';
import type { Quest } from '@/types/quest';

import { RECORDING_TIME } from './recordings';

type Quantities = Record<string, number>;

export function createIngredients(quantities: Quantities): Ingredient[] {
  return Object.entries(quantities).map(([itemId, quantity]) => ({ itemId, quantity }));
}

export function createRecipe(quantities: Quantities, batchSize = 1): Recipe {
  return { ingredients: createIngredients(quantities), batchSize, stationIds: [] };
}

export function createItem(id: string, fields: Partial<Item> = {}): Item {
  return {
    id,
    name: { en: id },
    category: 'Misc',
    stats: {},
    upgrades: [],
    recycle: [],
    salvage: [],
    repair: [],
    lootZones: [],
    ...fields,
  };
}

export function createQuest(id: string, fields: Partial<Quest> = {}): Quest {
  return {
    id,
    name: { en: id },
    trader: { id: 'trader', name: 'Trader' },
    mapIds: [],
    objectives: [],
    requiredItems: [],
    rewards: [],
    optionalRewards: [],
    prerequisiteIds: [],
    ...fields,
  };
}

export function createStation(id: string, levelCosts: Quantities[]): HideoutStation {
  return {
    id,
    name: { en: id },
    levels: levelCosts.map((cost, index) => ({ level: index + 1, cost: createIngredients(cost) })),
  };
}

export function createProject(
  id: string,
  phaseCosts: Quantities[],
  fields: Partial<Project> = {},
): Project {
  const phases = phaseCosts.map((cost, index) => ({
    phase: index + 1,
    name: { en: `Phase ${index + 1}` },
    cost: createIngredients(cost),
    tasks: [],
    rewards: [],
  }));
  return { id, name: { en: id }, phases, ...fields };
}

export function createProgress(fields: Partial<PlayerProgress> = {}): PlayerProgress {
  return { ...EMPTY_PROGRESS, ...fields };
}

/** Builds a catalog at `RECORDING_TIME`. An omitted dataset counts as loaded and empty. */
export function createCatalog({
  items = [],
  ...datasets
}: Partial<CatalogDatasets> & { items?: Item[] }) {
  return buildCatalog(
    buildItemIndex(items),
    { quests: [], stations: [], projects: [], traders: [], gaps: [], ...datasets },
    Date.parse(RECORDING_TIME),
  );
}

export async function loadCatalog(source: GameDataSource) {
  const [items, quests, stations, projects, traders, rotatingTraders] = await Promise.all([
    source.fetchItems(),
    source.fetchQuests(),
    source.fetchStations(),
    source.fetchProjects(),
    source.fetchTraders(),
    source.fetchRotatingTraders(),
  ]);
  return createCatalog({
    items: items.records,
    quests: quests.records,
    stations: stations.records,
    projects: projects.records,
    traders: [...traders.records, ...rotatingTraders.records],
  });
}
