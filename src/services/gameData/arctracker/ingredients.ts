import * as z from 'zod';

import type { Ingredient } from '@/types/item';

import { recordIdSchema } from '../parseRecords';

const quantitySchema = z.int().positive();

/** `[{itemId, quantity}]`, as quests, stations and projects list ingredients. */
export const ingredientListSchema = z.array(
  z.object({ itemId: recordIdSchema, quantity: quantitySchema }),
);

/** Reads only the item ids of an ingredient list. */
export const ingredientIdsSchema = z.array(
  z.object({ itemId: recordIdSchema }).transform(({ itemId }) => itemId),
);

/** `{<itemId>: quantity}`, as items list ingredients. */
export const quantityMapSchema = z.record(recordIdSchema, quantitySchema);

export function mapIngredients(
  quantityMap: Record<string, number> | null | undefined,
): Ingredient[] {
  if (!quantityMap) return [];
  return Object.entries(quantityMap).map(([itemId, quantity]) => ({ itemId, quantity }));
}
