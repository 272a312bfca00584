import * as z from 'zod';

import type { Quest } from '@/types/quest';

import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';
import { parseEnvelope, recordIdSchema } from '../parseRecords';
import { ingredientIdsSchema, ingredientListSchema } from './ingredients';
import { mapOptionalText, mapText, wireNameSchema, wireTextSchema } from './localizedText';
import { parseDemandRecords } from './parseDemandRecords';
import { mapObjectives, wireObjectiveNodeSchema } from './questObjectives';
import { getTraderIdentity } from './traderIdentity';
import { API_URL } from './urls';

/** Canonical map ids by the spellings that occur only in quests. */
const MAP_ID_ALIASES = new Map([['riven_tide', 'riven_tides']]);

const envelopeSchema = z.object({ quests: z.record(z.string(), z.unknown()) });

const wireQuestSchema = z.object({
  id: recordIdSchema,
  slug: z.string().nullish(),
  name: wireNameSchema,
  description: wireTextSchema.nullish(),
  trader: z.string().min(1),
  map: z.array(z.string()).nullish(),
  objectives: z.array(wireTextSchema),
  objectiveTree: wireObjectiveNodeSchema,
  requiredItemIds: ingredientListSchema.nullish(),
  rewardItemIds: ingredientListSchema.nullish(),
  optionalRewards: ingredientListSchema.nullish(),
  xp: z.number().nonnegative().nullish(),
  previousQuestIds: z.array(z.string()),
});

const requiredItemIdsSchema = z.union([
  z.object({ requiredItemIds: ingredientIdsSchema }).transform((quest) => quest.requiredItemIds),
  // Most quests have no list. That means "no items" only if the record is more than a stub.
  z
    .object({ requiredItemIds: z.null().optional(), objectives: z.array(z.unknown()) })
    .transform(() => []),
]);

function mapQuest(wireQuest: z.infer<typeof wireQuestSchema>): Quest {
  return {
    id: wireQuest.id,
    slug: wireQuest.slug ?? undefined,
    name: mapText(wireQuest.name),
    description: mapOptionalText(wireQuest.description),
    trader: getTraderIdentity(wireQuest.trader),
    mapIds: wireQuest.map?.map((mapId) => MAP_ID_ALIASES.get(mapId) ?? mapId) ?? [],
    objectives: mapObjectives(wireQuest.objectiveTree, wireQuest.objectives),
    requiredItems: wireQuest.requiredItemIds ?? [],
    rewards: wireQuest.rewardItemIds ?? [],
    optionalRewards: wireQuest.optionalRewards ?? [],
    xp: wireQuest.xp || undefined,
    prerequisiteIds: wireQuest.previousQuestIds,
  };
}

export async function fetchQuests(client: JsonClient): Promise<FetchedDataset<Quest>> {
  const body = await client.getJson(`${API_URL}/quests`);
  const { quests } = parseEnvelope('quests', body, envelopeSchema);
  return parseDemandRecords('quests', quests, {
    schema: wireQuestSchema,
    mapRecord: mapQuest,
    requiredItemIdsSchema,
  });
}
