export const KEEP_LABELS = ['keep', 'sell', 'scrap'] as const;

export type KeepLabel = (typeof KEEP_LABELS)[number];

export type KeepOverride = { label: KeepLabel; updatedAt: string };

/** `locked` is derived from the prerequisites and never stored. */
export type QuestProgress = {
  status: 'available' | 'active' | 'done';
  objectiveCounts: Record<string, number>;
};

export type ProjectProgress = { donePhases: number[]; isSkipped: boolean };

/** `refId` is a quest, station, project or item id, according to `kind`. */
export type TrackedGoal =
  | { kind: 'quest'; refId: string }
  | { kind: 'hideout'; refId: string; targetLevel: number }
  | { kind: 'project'; refId: string; phase: number }
  // The goal of a gun part is to have the item, so a unit in the inventory meets it.
  | { kind: 'craft'; refId: string; quantity: number; isGunPart?: boolean }
  | { kind: 'research'; refId: string };

export type DemandScope = 'all' | 'tracked';

/** Every player record that the keep rules read. It is stored as one value, so updates are atomic. */
export type PlayerProgress = {
  /** Quantity by item id. */
  inventory: Record<string, number>;
  overrides: Record<string, KeepOverride>;
  quests: Record<string, QuestProgress>;
  /** Built level by station id. */
  builtLevels: Record<string, number>;
  projects: Record<string, ProjectProgress>;
  goals: TrackedGoal[];
  demandScope: DemandScope;
};
