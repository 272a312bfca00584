import type { Ingredient } from '@/types/item';
import type { PlayerProgress } from '@/types/progress';

import { mergeIngredients } from '../items/ingredients';

export type Shortfall = { itemId: string; requiredQuantity: number; missingQuantity: number };

/** Compares `cost` with `inventory`. Returns one entry per item, fully covered items included. */
export function computeShortfalls(
  cost: readonly Ingredient[],
  inventory: PlayerProgress['inventory'],
): Shortfall[] {
  return mergeIngredients(cost).map(({ itemId, quantity }) => ({
    itemId,
    requiredQuantity: quantity,
    missingQuantity: Math.max(0, quantity - (inventory[itemId] ?? 0)),
  }));
}
