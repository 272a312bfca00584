import { DATASETS, LAUNCH_DATASETS } from '@/services/sync/datasets';
import { getMapPointsDataset } from '@/services/sync/mapPointsDataset';

import { createStubbedGameData, type StubResponse } from '../stubbedGameData';
import { HIDEOUT_BODY, ITEMS_BODY, PROJECTS_BODY, QUESTS_BODY } from './arctrackerBodies';
import { ENEMIES_BODY, MAP_POINTS_BODY, TRADERS_BODY, TRIALS_BODY } from './metaforgeBodies';

const MAP_POINTS_DATASET = getMapPointsDataset('dam_battlegrounds');

/** The launch datasets and the points of one map. */
export const WIRE_DATASETS = [...LAUNCH_DATASETS, MAP_POINTS_DATASET];

export const ENDPOINTS = [
  {
    name: 'items',
    url: 'https://arctracker.io/api/items',
    body: ITEMS_BODY,
    emptyBody: { items: [] },
    datasets: [
      DATASETS.items,
      DATASETS.statLabels,
      DATASETS.traders,
      DATASETS.weapons,
      DATASETS.attachments,
    ],
  },
  {
    name: 'quests',
    url: 'https://arctracker.io/api/quests',
    body: QUESTS_BODY,
    emptyBody: { quests: {} },
    datasets: [DATASETS.quests],
  },
  {
    name: 'hideout',
    url: 'https://arctracker.io/api/hideout',
    body: HIDEOUT_BODY,
    emptyBody: { hideoutModules: {} },
    datasets: [DATASETS.stations],
  },
  {
    name: 'projects',
    url: 'https://arctracker.io/api/projects',
    body: PROJECTS_BODY,
    emptyBody: { projects: {} },
    datasets: [DATASETS.projects],
  },
  {
    name: 'traders',
    url: 'https://metaforge.app/api/arc-raiders/traders',
    body: TRADERS_BODY,
    emptyBody: { ermal: { offers: [] } },
    datasets: [DATASETS.rotatingTraders],
  },
  {
    name: 'enemies',
    url: 'https://metaforge.app/api/arc-raiders/arcs?includeLoot=true&limit=100&page=1',
    body: ENEMIES_BODY,
    emptyBody: { data: [] },
    datasets: [DATASETS.enemies],
  },
  {
    name: 'trials',
    url: 'https://metaforge.app/api/arc-raiders/weekly-trials',
    body: TRIALS_BODY,
    emptyBody: { data: [] },
    datasets: [DATASETS.trials],
  },
  {
    name: 'mapPoints',
    url: 'https://metaforge.app/api/game-map-data?tableID=arc_map_data&mapID=dam',
    body: MAP_POINTS_BODY,
    emptyBody: { allData: [] },
    datasets: [MAP_POINTS_DATASET],
  },
];

/** Response bodies by endpoint name. */
export type WireBodies = Record<string, unknown>;

export const WIRE_BODIES: WireBodies = Object.fromEntries(
  ENDPOINTS.map(({ name, body }) => [name, body]),
);

export function getWireResponse(requestUrl: string, bodies = WIRE_BODIES): StubResponse {
  const endpoint = ENDPOINTS.find(({ url }) => url === requestUrl);
  return endpoint ? { body: JSON.stringify(bodies[endpoint.name]) } : { status: 404 };
}

/** The production adapters on `bodies`. */
export function createWireGameData(bodies = WIRE_BODIES) {
  return createStubbedGameData((url) => getWireResponse(url, bodies));
}

/** Returns `WIRE_BODIES` with each string and key that is in `replacements` replaced. */
export function replaceWireStrings(replacements: Record<string, string>): WireBodies {
  return JSON.parse(
    Object.entries(replacements).reduce(
      (json, [text, replacement]) => json.replaceAll(`"${text}"`, `"${replacement}"`),
      JSON.stringify(WIRE_BODIES),
    ),
  );
}
