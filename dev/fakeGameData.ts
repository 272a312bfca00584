import type { FetchedDataset, GameDataSource } from '@/services/gameData/gameDataSource';
import { SourceError } from '@/services/gameData/sourceError';

import { SAMPLE_ENEMIES } from './sample/enemies';
import { createSampleProjects, SAMPLE_STATIONS } from './sample/hideout';
import { SAMPLE_ITEMS, SAMPLE_STAT_LABELS } from './sample/items';
import { SAMPLE_LEADERBOARD } from './sample/leaderboard';
import { createSampleMapPoints, createSampleMaps } from './sample/maps';
import { SAMPLE_QUESTS } from './sample/quests';
import { SAMPLE_SKILL_TREES } from './sample/skillTrees';
import { createSampleRotatingTraders, SAMPLE_TRADERS } from './sample/traders';
import { createSampleTrials } from './sample/trials';
import { SAMPLE_ATTACHMENTS, SAMPLE_WEAPONS } from './sample/weapons';
import { useScenarioStore } from './scenario';
import { simulateDelay } from './simulateDelay';

const SAMPLE_PATCH = '0.1 (demo)';

/** Answers with `records`, or fails, according to the current scenario. */
async function simulateRequest<T>(records: T[]): Promise<FetchedDataset<T>> {
  const { source, network } = useScenarioStore.getState();
  if (source === 'delay') await simulateDelay();
  if (source === 'networkError' || network === 'offline') {
    throw new SourceError('unreachable', `Scenario source="${source}", network="${network}"`);
  }
  if (source === 'http500') throw new SourceError('serverError', 'Scenario source="http500"');
  return { records, patch: SAMPLE_PATCH };
}

export const fakeGameData: GameDataSource = {
  fetchItems: () => simulateRequest(SAMPLE_ITEMS),
  fetchStatLabels: () => simulateRequest(SAMPLE_STAT_LABELS),
  fetchQuests: () => simulateRequest(SAMPLE_QUESTS),
  fetchStations: () => simulateRequest(SAMPLE_STATIONS),
  fetchProjects: () => simulateRequest(createSampleProjects(Date.now())),
  fetchTraders: () => simulateRequest(SAMPLE_TRADERS),
  fetchRotatingTraders: () => simulateRequest(createSampleRotatingTraders(Date.now())),
  fetchWeapons: () => simulateRequest(SAMPLE_WEAPONS),
  fetchAttachments: () => simulateRequest(SAMPLE_ATTACHMENTS),
  fetchMapPoints: (mapId) => simulateRequest(createSampleMapPoints(mapId)),
  fetchEnemies: () => simulateRequest(SAMPLE_ENEMIES),
  fetchTrials: () => simulateRequest(createSampleTrials(Date.now())),
  fetchLeaderboard: async () =>
    useScenarioStore.getState().leaderboard === 'missing'
      ? null
      : simulateRequest(SAMPLE_LEADERBOARD),
  // The production source bundles these two datasets, so no scenario makes them fail.
  fetchSkillTrees: async () => ({ records: SAMPLE_SKILL_TREES }),
  fetchMaps: async () => ({ records: createSampleMaps() }),
};
