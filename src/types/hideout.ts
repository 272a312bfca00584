import type { Ingredient } from './item';
import type { LocalizedText } from './language';

export type HideoutLevel = {
  level: number;
  cost: Ingredient[];
  coinCost?: number;
  /** Total stash capacity at this level. */
  stashSlotCount?: number;
  requiredOutpostRoomCount?: number;
};

export type HideoutStation = {
  id: string;
  name: LocalizedText;
  imageUrl?: string;
  /** In ascending order; empty for a station that cannot be upgraded. */
  levels: HideoutLevel[];
};

/** A phase requirement that names no item: an action, or a total value in a category. */
export type ProjectTask = { text: LocalizedText; requiredValue?: number };

export type ProjectPhase = {
  phase: number;
  name: LocalizedText;
  description?: LocalizedText;
  cost: Ingredient[];
  tasks: ProjectTask[];
  rewards: Ingredient[];
};

export type Project = {
  id: string;
  name: LocalizedText;
  description?: LocalizedText;
  /** ISO 8601 date-times. An absent bound is open. */
  startsAt?: string;
  endsAt?: string;
  isDisabled?: boolean;
  phases: ProjectPhase[];
};
