import type { DataGap, IdentifiedRecord } from '@/types/record';

import { findItemGap, findProjectGap, findQuestGap, findStationGap } from './dataGaps';
import type { FetchedDataset, GameDataSource } from '../gameData/gameDataSource';

/** A `bundled` dataset ships with the app, so it is never cached. */
export type SourceId = 'arctracker' | 'metaforge' | 'bundled';

export type DatasetDefinition<T extends IdentifiedRecord = IdentifiedRecord> = {
  /** Unique; part of the query key and of the storage keys. */
  name: string;
  sourceId: SourceId;
  fetchDataset(source: GameDataSource): Promise<FetchedDataset<T> | null>;
  /** For a dataset that the keep rule reads. `mergedRecords` include the cached copies of invalid records. */
  findGap?(fetched: FetchedDataset<T>, mergedRecords: T[]): DataGap;
  /** A compact JSON form for the cache. */
  codec?: { encodeRecord(record: T): unknown; decodeRecord(encodedRecord: unknown): T };
};

export type DatasetSnapshot<T extends IdentifiedRecord = IdentifiedRecord> = DataGap & {
  records: T[];
  /** ISO 8601 date-time. */
  lastSyncedAt: string;
  patch?: string;
  /** True when the cache write failed, so the records are lost when the app exits. */
  isMemoryOnly?: boolean;
};

function defineDataset<T extends IdentifiedRecord>(
  name: string,
  sourceId: SourceId,
  fetchDataset: (source: GameDataSource) => Promise<FetchedDataset<T> | null>,
  findGap?: DatasetDefinition<T>['findGap'],
): DatasetDefinition<T> {
  return { name, sourceId, fetchDataset, findGap };
}

/** The datasets that sync at launch. Map points are separate and load on demand. */
export const DATASETS = {
  items: defineDataset('items', 'arctracker', (source) => source.fetchItems(), findItemGap),
  statLabels: defineDataset('statLabels', 'arctracker', (source) => source.fetchStatLabels()),
  quests: defineDataset('quests', 'arctracker', (source) => source.fetchQuests(), findQuestGap),
  stations: defineDataset(
    'stations',
    'arctracker',
    (source) => source.fetchStations(),
    findStationGap,
  ),
  projects: defineDataset(
    'projects',
    'arctracker',
    (source) => source.fetchProjects(),
    findProjectGap,
  ),
  traders: defineDataset('traders', 'arctracker', (source) => source.fetchTraders()),
  weapons: defineDataset('weapons', 'arctracker', (source) => source.fetchWeapons()),
  attachments: defineDataset('attachments', 'arctracker', (source) => source.fetchAttachments()),
  rotatingTraders: defineDataset('rotatingTraders', 'metaforge', (source) =>
    source.fetchRotatingTraders(),
  ),
  enemies: defineDataset('enemies', 'metaforge', (source) => source.fetchEnemies()),
  trials: defineDataset('trials', 'metaforge', (source) => source.fetchTrials()),
  leaderboard: defineDataset('leaderboard', 'metaforge', (source) => source.fetchLeaderboard()),
  maps: defineDataset('maps', 'bundled', (source) => source.fetchMaps()),
  skillTrees: defineDataset('skillTrees', 'bundled', (source) => source.fetchSkillTrees()),
};

export const LAUNCH_DATASETS: DatasetDefinition[] = Object.values(DATASETS);

/** The datasets that the keep rule reads. */
export const KEEP_RULE_DATASETS: DatasetDefinition[] = [
  DATASETS.items,
  DATASETS.quests,
  DATASETS.stations,
  DATASETS.projects,
];
