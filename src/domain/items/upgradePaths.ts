import type { Ingredient, Item } from '@/types/item';

import { computeIngredientValue } from './ingredients';
import type { ItemIndex } from './itemIndex';

export type UpgradePath = {
  base: Item;
  /** Every tier from `base` to the target, both included. */
  tiers: Item[];
  /** The materials of all upgrades along the path. */
  cost: Ingredient[];
  costValue: number;
};

/** Returns the cheapest path to `target` from each of its lower tiers, and the empty path from itself. */
export function findUpgradePaths(target: Item, index: ItemIndex): UpgradePath[] {
  const pathsByBaseId = new Map<string, UpgradePath>();

  function visitTier(base: Item, higherTiers: Item[], cost: Ingredient[]): void {
    const costValue = computeIngredientValue(cost, index.itemsById);
    // Revisiting only at a strictly lower cost also terminates on cyclic data.
    if (costValue >= (pathsByBaseId.get(base.id)?.costValue ?? Infinity)) return;
    const tiers = [base, ...higherTiers];
    pathsByBaseId.set(base.id, { base, tiers, cost, costValue });

    for (const { kind, input } of index.linksByOutputId.get(base.id) ?? []) {
      const upgrade =
        kind === 'tier' && input.upgrades.find(({ toItemId }) => toItemId === base.id);
      if (upgrade) visitTier(input, tiers, [...upgrade.cost, ...cost]);
    }
  }

  visitTier(target, [], []);
  return [...pathsByBaseId.values()];
}
