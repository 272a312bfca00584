import { z } from 'zod';

import type { Ingredient } from '@/types/item';
import { LANGUAGES, type LocalizedText } from '@/types/language';

import { isPaletteName, type PaletteName } from './pictures';

/** Parses an English string, or an object with an entry for every language. */
export const localizedTextSchema = z.union([
  z.string().transform((englishText): LocalizedText => ({ en: englishText })),
  z.record(z.enum(LANGUAGES), z.string()),
]);

/** Parses `{ "item_id": quantity }`. An absent map yields an empty list. */
export const ingredientsSchema = z
  .record(z.string(), z.int().positive())
  .default({})
  .transform((quantityByItemId): Ingredient[] =>
    Object.entries(quantityByItemId).map(([itemId, quantity]) => ({ itemId, quantity })),
  );

export const paletteNameSchema = z.custom<PaletteName>(isPaletteName, 'Unknown palette name');
