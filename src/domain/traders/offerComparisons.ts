import type { Item } from '@/types/item';

import type { ResolvedOffer, ResolvedOfferItem } from './offerIndex';
import type { ItemIndex } from '../items/itemIndex';

/** A value in coins against which the player can judge an offer. */
export type OfferComparison = {
  kind: 'costValue' | 'materialValue' | 'sellValue' | 'recycleValue';
  value: number;
};

type ItemStack = { item: Item | undefined; quantity: number };

/** Returns `undefined` if any sell value is unlisted, since a partial total would mislead. */
function computeSellValue(stacks: readonly ItemStack[]): number | undefined {
  let totalValue = 0;
  for (const { item, quantity } of stacks) {
    if (item?.sellValue === undefined) return undefined;
    totalValue += item.sellValue * quantity;
  }
  return Math.round(totalValue);
}

/** Returns the sell value of the materials for `quantity` units, prorated from one craft batch. */
function computeMaterialValue(
  { item, quantity }: ResolvedOfferItem,
  { itemsById }: ItemIndex,
): number | undefined {
  if (!item?.recipe) return undefined;
  const batchCount = quantity / item.recipe.batchSize;
  return computeSellValue(
    item.recipe.ingredients.map((ingredient) => ({
      item: itemsById.get(ingredient.itemId),
      quantity: ingredient.quantity * batchCount,
    })),
  );
}

/** Returns the value of what is handed in, then the value of the traded item, where each is known. */
export function listOfferComparisons(
  { kind, tradedItem, costItems, requiredValue }: ResolvedOffer,
  itemIndex: ItemIndex,
): OfferComparison[] {
  if (kind === 'sell') {
    const unitValue = tradedItem.item && itemIndex.recycleValuesById.get(tradedItem.item.id);
    return unitValue ? [{ kind: 'recycleValue', value: unitValue * tradedItem.quantity }] : [];
  }

  const costValue = requiredValue === undefined ? computeSellValue(costItems) : undefined;
  const materialValue = computeMaterialValue(tradedItem, itemIndex);
  const sellValue = computeSellValue([tradedItem]);

  const comparisons: OfferComparison[] = [];
  if (costValue) comparisons.push({ kind: 'costValue', value: costValue });
  if (materialValue) comparisons.push({ kind: 'materialValue', value: materialValue });
  else if (sellValue) comparisons.push({ kind: 'sellValue', value: sellValue });
  return comparisons;
}
