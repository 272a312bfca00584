import type { AxiosInstance } from 'axios';

import { fetchAttachments } from './arctracker/attachments';
import { fetchItems } from './arctracker/items';
import { fetchProjects } from './arctracker/projects';
import { fetchQuests } from './arctracker/quests';
import { fetchStations } from './arctracker/stations';
import { fetchStatLabels } from './arctracker/statLabels';
import { fetchTraders } from './arctracker/traders';
import { fetchWeapons } from './arctracker/weapons';
import { getBundledMaps } from './bundled/maps';
import { getBundledSkillTrees } from './bundled/skillTrees';
import type { GameDataSource } from './gameDataSource';
import { createJsonClient } from './jsonClient';
import { fetchEnemies } from './metaforge/enemies';
import { fetchMapPoints } from './metaforge/mapPoints';
import { fetchRotatingTraders } from './metaforge/rotatingTraders';
import { fetchTrials } from './metaforge/trials';

/** The production data source: arctracker.io, MetaForge and the bundled game facts. */
export function createCommunityGameData(httpClient: AxiosInstance): GameDataSource {
  const client = createJsonClient(httpClient);
  return {
    fetchItems: () => fetchItems(client),
    fetchStatLabels: () => fetchStatLabels(client),
    fetchQuests: () => fetchQuests(client),
    fetchStations: () => fetchStations(client),
    fetchProjects: () => fetchProjects(client),
    fetchTraders: () => fetchTraders(client),
    fetchRotatingTraders: () => fetchRotatingTraders(client),
    fetchWeapons: () => fetchWeapons(client),
    fetchAttachments: () => fetchAttachments(client),
    fetchSkillTrees: async () => ({ records: getBundledSkillTrees() }),
    fetchMaps: async () => ({ records: getBundledMaps() }),
    fetchMapPoints: (mapId) => fetchMapPoints(client, mapId),
    fetchEnemies: () => fetchEnemies(client),
    fetchTrials: () => fetchTrials(client),
    // Neither source publishes a leaderboard.
    fetchLeaderboard: async () => null,
  };
}
