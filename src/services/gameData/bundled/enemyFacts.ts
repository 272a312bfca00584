import * as z from 'zod';

import enemyFacts from '@/content/enemyFacts.json';
import { ARMOR_LEVELS, TOUGHNESS_LEVELS } from '@/types/enemy';
import { LANGUAGES } from '@/types/language';
import { indexById } from '@/utils/collections';

const enemyFactsSchema = z.strictObject({
  id: z.string(),
  toughness: z.enum(TOUGHNESS_LEVELS).optional(),
  armor: z.enum(ARMOR_LEVELS).optional(),
  estimatedHealth: z.int().positive().optional(),
  weakPoints: z.array(z.string()),
  translatedNames: z.partialRecord(z.enum(LANGUAGES), z.string()),
});

/** The fields of an enemy that MetaForge does not serve. */
export const ENEMY_FACTS_BY_ID = indexById(enemyFactsSchema.array().parse(enemyFacts));
