import clamp from 'lodash/clamp';

import { MAX_QUANTITY } from '@/constants/limits';
import type { Ingredient } from '@/types/item';
import type { KeepOverride, PlayerProgress } from '@/types/progress';
import { setEntry } from '@/utils/collections';

export const EMPTY_PROGRESS: PlayerProgress = {
  inventory: {},
  overrides: {},
  quests: {},
  builtLevels: {},
  projects: {},
  goals: [],
  demandScope: 'all',
};

export function getInventoryQuantity(progress: PlayerProgress, itemId: string): number {
  return progress.inventory[itemId] ?? 0;
}

/** Sets the inventory of `itemId` to `quantity`, clamped to the range 0 to `MAX_QUANTITY`. */
export function setInventoryQuantity(
  progress: PlayerProgress,
  itemId: string,
  quantity: number,
): PlayerProgress {
  const storedQuantity = clamp(quantity, 0, MAX_QUANTITY) || undefined;
  return { ...progress, inventory: setEntry(progress.inventory, itemId, storedQuantity) };
}

/** Subtracts `ingredients` from the inventory, never below 0. */
export function consumeIngredients(
  progress: PlayerProgress,
  ingredients: readonly Ingredient[],
): PlayerProgress {
  return ingredients.reduce(
    (current, { itemId, quantity }) =>
      setInventoryQuantity(current, itemId, getInventoryQuantity(current, itemId) - quantity),
    progress,
  );
}

/** Sets the override of `itemId`; `undefined` restores the automatic label. */
export function setKeepOverride(
  progress: PlayerProgress,
  itemId: string,
  override: KeepOverride | undefined,
): PlayerProgress {
  return { ...progress, overrides: setEntry(progress.overrides, itemId, override) };
}

/** Deletes the inventory and the override of `itemId`. */
export function resetItem(progress: PlayerProgress, itemId: string): PlayerProgress {
  return setKeepOverride(setInventoryQuantity(progress, itemId, 0), itemId, undefined);
}
