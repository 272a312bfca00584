import type { ItemReference } from './item';
import type { LocalizedText } from './language';

/** In ascending order. */
export const TOUGHNESS_LEVELS = ['fragile', 'light', 'sturdy', 'heavy', 'boss'] as const;

export type Toughness = (typeof TOUGHNESS_LEVELS)[number];

export const ARMOR_LEVELS = ['light', 'heavy'] as const;

/** `chance` is a probability from 0 to 1, absent when the source publishes none. */
export type LootEntry = ItemReference & { chance?: number };

export type BossStrategy = {
  /** The game patch that the strategy describes. */
  patch: string;
  /** English terms for `translateTerm`, as are `tips`. */
  phases: string[];
  tips: string[];
  gearItemIds: string[];
};

export type Enemy = {
  id: string;
  name: LocalizedText;
  description?: LocalizedText;
  imageUrl?: string;
  toughness?: Toughness;
  /** Absent when the enemy is unarmored or its armor is unknown. */
  armor?: (typeof ARMOR_LEVELS)[number];
  estimatedHealth?: number;
  /** English terms, such as `leg joints`. */
  weakPoints: string[];
  /** Damage multipliers by English damage type. Empty when the source publishes none. */
  modifiers: Record<string, number>;
  loot: LootEntry[];
  strategy?: BossStrategy;
};

export type Boss = Enemy & { strategy: BossStrategy };
