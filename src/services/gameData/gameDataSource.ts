import type { Enemy } from '@/types/enemy';
import type { HideoutStation, Project } from '@/types/hideout';
import type { Item, StatLabel } from '@/types/item';
import type { LeaderEntry } from '@/types/leaderboard';
import type { GameMap, MapPoint } from '@/types/map';
import type { Quest } from '@/types/quest';
import type { SkillTree } from '@/types/skill';
import type { Trader } from '@/types/trader';
import type { Trial } from '@/types/trial';
import type { Attachment, Weapon } from '@/types/weapon';

export type FetchedDataset<T> = {
  records: T[];
  /** One entry for each record that failed validation: its id, or `null` if the id is unreadable. */
  invalidRecordIds?: (string | null)[];
  /** The items that an invalid quest, station or project requires, if they are still readable. */
  requiredItemIdsByInvalidId?: ReadonlyMap<string, string[]>;
  patch?: string;
};

/** One method per dataset. Each rejects with a `SourceError`. */
export type GameDataSource = {
  fetchItems(): Promise<FetchedDataset<Item>>;
  fetchStatLabels(): Promise<FetchedDataset<StatLabel>>;
  fetchQuests(): Promise<FetchedDataset<Quest>>;
  fetchStations(): Promise<FetchedDataset<HideoutStation>>;
  fetchProjects(): Promise<FetchedDataset<Project>>;
  fetchTraders(): Promise<FetchedDataset<Trader>>;
  fetchRotatingTraders(): Promise<FetchedDataset<Trader>>;
  fetchWeapons(): Promise<FetchedDataset<Weapon>>;
  fetchAttachments(): Promise<FetchedDataset<Attachment>>;
  fetchSkillTrees(): Promise<FetchedDataset<SkillTree>>;
  fetchMaps(): Promise<FetchedDataset<GameMap>>;
  fetchMapPoints(mapId: string): Promise<FetchedDataset<MapPoint>>;
  fetchEnemies(): Promise<FetchedDataset<Enemy>>;
  fetchTrials(): Promise<FetchedDataset<Trial>>;
  /** Resolves to `null` when the source provides no leaderboard. */
  fetchLeaderboard(): Promise<FetchedDataset<LeaderEntry> | null>;
};
