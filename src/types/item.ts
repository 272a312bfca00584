import type { LocalizedText } from './language';

/** In ascending order. */
export const RARITIES = ['common', 'uncommon', 'rare', 'epic', 'legendary'] as const;

export type Rarity = (typeof RARITIES)[number];

export type Ingredient = { itemId: string; quantity: number };

/** An item named by a source whose ids differ from the catalog's; see `resolveItemReference`. */
export type ItemReference = { itemId: string; englishName: string };

export type Recipe = {
  ingredients: Ingredient[];
  /** Units produced by one craft. */
  batchSize: number;
  stationIds: string[];
  stationLevel?: number;
  isCraftableInRaid?: boolean;
  requiresBlueprint?: boolean;
};

export type Upgrade = { toItemId: string; cost: Ingredient[] };

export type Research = {
  stationId: string;
  stationLevel: number;
  points: number;
  cost: Ingredient[];
};

/** The translations of one key of `Item.stats`, stored once for all items. */
export type StatLabel = {
  id: string;
  name: LocalizedText;
  /** For an augment's perk, the translations of its value in `Item.stats`. */
  description?: LocalizedText;
};

export type Item = {
  id: string;
  name: LocalizedText;
  description?: LocalizedText;
  /** The source's English category name, such as `Refined Material`. */
  category: string;
  rarity?: Rarity;
  /** Display values by English stat label, as the source gives them: `6`, `25%`, `3-Round Burst`. */
  stats: Record<string, string | number>;
  /** Absent when the source lists no price. */
  sellValue?: number;
  stackSize?: number;
  weightKg?: number;
  iconUrl?: string;
  recipe?: Recipe;
  /** The next tiers, each of which consumes this item. */
  upgrades: Upgrade[];
  /** The research that produces this item. */
  research?: Research;
  /** Yield when recycled in the hideout. */
  recycle: Ingredient[];
  /** Yield when salvaged during a raid. */
  salvage: Ingredient[];
  repair: Ingredient[];
  /** English loot zone names, such as `Industrial` or `Old World`. */
  lootZones: string[];
  /** Research points granted for handing in this item. */
  researchPoints?: number;
  isQuestItem?: boolean;
};
