import { z } from 'zod';

import { RARITIES } from '@/types/item';

import { ingredientsSchema, localizedTextSchema, paletteNameSchema } from './schemas';

const statsSchema = z.record(z.string(), z.union([z.string(), z.number()])).default({});

const recipeSchema = z.strictObject({
  ingredients: ingredientsSchema,
  batchSize: z.int().default(1),
  stationIds: z.array(z.string()),
  stationLevel: z.int().optional(),
  isCraftableInRaid: z.boolean().optional(),
});

const researchSchema = z.strictObject({
  stationId: z.string(),
  stationLevel: z.int(),
  points: z.int(),
  cost: ingredientsSchema,
});

export const itemRowSchema = z.strictObject({
  id: z.string(),
  name: localizedTextSchema,
  description: localizedTextSchema,
  category: z.string(),
  rarity: z.enum(RARITIES),
  icon: z.string(),
  palette: paletteNameSchema,
  sellValue: z.int().optional(),
  stackSize: z.int(),
  weightKg: z.number().optional(),
  stats: statsSchema,
  lootZones: z.array(z.string()).default([]),
  recipe: recipeSchema.optional(),
  /** Present when `recipe` requires a blueprint, which becomes the item `<id>_blueprint`. */
  blueprint: z.strictObject({ sellValue: z.int(), research: researchSchema.optional() }).optional(),
  recycle: ingredientsSchema,
  salvage: ingredientsSchema,
  repair: ingredientsSchema,
  researchPoints: z.int().optional(),
  isQuestItem: z.boolean().optional(),
});

const weaponTierSchema = z.strictObject({
  numeral: z.enum(['I', 'II', 'III', 'IV']),
  sellValue: z.int(),
  stats: statsSchema,
  /** The cost of the upgrade from the previous tier. */
  upgradeCost: ingredientsSchema,
  recycle: ingredientsSchema,
  salvage: ingredientsSchema,
  repair: ingredientsSchema,
});

/** `tiers` is in ascending order, and `recipe` produces the first tier. */
export const weaponFamilyRowSchema = itemRowSchema.extend({ tiers: z.array(weaponTierSchema) });

export type ItemRow = z.output<typeof itemRowSchema>;

export type WeaponFamilyRow = z.output<typeof weaponFamilyRowSchema>;
