import type { Ingredient, Item } from '@/types/item';

/** Returns the total sell value of `ingredients`. An unlisted sell value counts as 0. */
export function computeIngredientValue(
  ingredients: readonly Ingredient[],
  itemsById: ReadonlyMap<string, Item>,
): number {
  let totalValue = 0;
  for (const { itemId, quantity } of ingredients) {
    totalValue += quantity * (itemsById.get(itemId)?.sellValue ?? 0);
  }
  return totalValue;
}

/** Returns one ingredient per item id, with the quantities of `ingredients` summed. */
export function mergeIngredients(ingredients: readonly Ingredient[]): Ingredient[] {
  const quantities = new Map<string, number>();
  for (const { itemId, quantity } of ingredients) {
    quantities.set(itemId, (quantities.get(itemId) ?? 0) + quantity);
  }
  return Array.from(quantities, ([itemId, quantity]) => ({ itemId, quantity }));
}

export function multiplyIngredients(
  ingredients: readonly Ingredient[],
  factor: number,
): Ingredient[] {
  return ingredients.map(({ itemId, quantity }) => ({ itemId, quantity: quantity * factor }));
}

/** Returns the total quantity of `itemId` in `ingredients`. */
export function sumQuantity(ingredients: readonly Ingredient[], itemId: string): number {
  let totalQuantity = 0;
  for (const ingredient of ingredients) {
    if (ingredient.itemId === itemId) totalQuantity += ingredient.quantity;
  }
  return totalQuantity;
}
