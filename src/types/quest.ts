import type { Ingredient } from './item';
import type { LocalizedText } from './language';
import type { TraderIdentity } from './trader';

export type QuestObjective = {
  id: string;
  text: LocalizedText;
  target: number;
  isOptional?: boolean;
  /** Items that the objective consumes or requires the player to carry. */
  itemIds: string[];
  /**
   * Present when `requiredCount` of the options in `groupId` are sufficient. The objectives that
   * share `optionId` form one option; without it, the objective is an option by itself.
   */
  choice?: { groupId: string; requiredCount: number; optionId?: string };
};

export type Quest = {
  id: string;
  /** Joins the quest to its map points. */
  slug?: string;
  name: LocalizedText;
  description?: LocalizedText;
  trader: TraderIdentity;
  /** Empty when the quest can be done on any map. */
  mapIds: string[];
  objectives: QuestObjective[];
  requiredItems: Ingredient[];
  /** May contain the currency ids `coins` and `raider_tokens`, which are not items. */
  rewards: Ingredient[];
  /** Granted for the optional objectives. */
  optionalRewards: Ingredient[];
  xp?: number;
  prerequisiteIds: string[];
};
