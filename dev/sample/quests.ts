import { z } from 'zod';

import type { Quest } from '@/types/quest';

import quests from './data/quests.json';
import { ingredientsSchema, localizedTextSchema } from './schemas';
import { getSampleTraderIdentity } from './traderIdentities';

const objectiveSchema = z.strictObject({
  text: localizedTextSchema,
  target: z.int().default(1),
  isOptional: z.boolean().optional(),
  itemIds: z.array(z.string()).default([]),
  choice: z.strictObject({ groupId: z.string(), requiredCount: z.int() }).optional(),
});

const questRowSchema = z.strictObject({
  id: z.string(),
  name: localizedTextSchema,
  description: localizedTextSchema,
  traderId: z.string(),
  mapIds: z.array(z.string()).default([]),
  prerequisiteIds: z.array(z.string()).default([]),
  objectives: z.array(objectiveSchema),
  requiredItems: ingredientsSchema,
  rewards: ingredientsSchema,
  optionalRewards: ingredientsSchema,
  xp: z.int(),
});

type QuestRow = z.output<typeof questRowSchema>;

function createQuest({ traderId, objectives, ...fields }: QuestRow): Quest {
  return {
    ...fields,
    slug: fields.id.replaceAll('_', '-'),
    trader: getSampleTraderIdentity(traderId),
    objectives: objectives.map((objective, index) => ({
      ...objective,
      id: `${fields.id}_${index + 1}`,
    })),
  };
}

export const SAMPLE_QUESTS: Quest[] = questRowSchema.array().parse(quests).map(createQuest);
