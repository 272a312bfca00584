import { z } from 'zod';

import { ARMOR_LEVELS, type Enemy, type LootEntry, TOUGHNESS_LEVELS } from '@/types/enemy';
import { indexById } from '@/utils/collections';

import enemies from './data/enemies.json';
import { createEnemyPicture, enemySceneSchema } from './enemyPictures';
import { SAMPLE_ITEMS } from './items';
import { localizedTextSchema } from './schemas';

const STRATEGY_PATCH = '0.1';

const ITEMS_BY_ID = indexById(SAMPLE_ITEMS);

const enemyRowSchema = z.strictObject({
  id: z.string(),
  name: localizedTextSchema,
  description: localizedTextSchema,
  picture: enemySceneSchema,
  toughness: z.enum(TOUGHNESS_LEVELS),
  armor: z.enum(ARMOR_LEVELS).optional(),
  estimatedHealth: z.int(),
  weakPoints: z.array(z.string()),
  modifiers: z.record(z.string(), z.number()),
  /** Drop chance by item id. */
  loot: z.record(z.string(), z.number().positive().max(1)),
  strategy: z
    .strictObject({
      phases: z.array(z.string()),
      tips: z.array(z.string()),
      gearItemIds: z.array(z.string()),
    })
    .optional(),
});

function createLootEntry([itemId, chance]: [string, number]): LootEntry {
  const item = ITEMS_BY_ID.get(itemId);
  if (!item) throw new Error(`No sample item has the id "${itemId}"`);
  return { itemId, englishName: item.name.en, chance };
}

export const SAMPLE_ENEMIES: Enemy[] = enemyRowSchema
  .array()
  .parse(enemies)
  .map(({ picture, loot, strategy, ...fields }) => ({
    ...fields,
    imageUrl: createEnemyPicture(picture),
    loot: Object.entries(loot).map(createLootEntry),
    strategy: strategy && { ...strategy, patch: STRATEGY_PATCH },
  }));
