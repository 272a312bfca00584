import sortBy from 'lodash/sortBy';
import * as z from 'zod';

import type { HideoutLevel, HideoutStation } from '@/types/hideout';

import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';
import { parseEnvelope, recordIdSchema } from '../parseRecords';
import { ingredientIdsSchema, ingredientListSchema } from './ingredients';
import { mapText, wireNameSchema } from './localizedText';
import { parseDemandRecords } from './parseDemandRecords';
import { API_URL, IMAGES_URL } from './urls';

const IMAGE_FILES = new Map([
  ['equipment_bench', 'gearbench.png'],
  ['explosives_bench', 'explosivesstation.png'],
  ['med_station', 'medicallab.png'],
  ['refiner', 'refiner.png'],
  ['utility_bench', 'utilitystation.png'],
  ['weapon_bench', 'gunsmith.png'],
]);

/** Matches a requirement such as `5000 Coins`. */
const COIN_COST_PATTERN = /(\d[\d,]*) coins/i;
/** Matches a description such as `64 slots` or `+24 slots (88 total)`. */
const STASH_SLOT_PATTERN = /(\d+) (?:slots$|total)/;

const envelopeSchema = z.object({ hideoutModules: z.record(z.string(), z.unknown()) });

const wireLevelSchema = z.object({
  level: z.int().positive(),
  description: z.string().nullish(),
  requirementItemIds: ingredientListSchema,
  otherRequirements: z.array(z.string()).nullish(),
  requires: z.array(z.object({ outpostRooms: z.number().optional() })).nullish(),
});

const wireStationSchema = z.object({
  id: recordIdSchema,
  name: wireNameSchema,
  levels: z.array(wireLevelSchema),
});

const requiredItemIdsSchema = z
  .object({ levels: z.array(z.object({ requirementItemIds: ingredientIdsSchema })) })
  .transform(({ levels }) => levels.flatMap((level) => level.requirementItemIds));

function extractNumber(text: string | null | undefined, pattern: RegExp): number | undefined {
  const digits = text?.match(pattern)?.[1];
  return digits === undefined ? undefined : Number(digits.replaceAll(',', ''));
}

function mapLevel(wireLevel: z.infer<typeof wireLevelSchema>): HideoutLevel {
  return {
    level: wireLevel.level,
    cost: wireLevel.requirementItemIds,
    coinCost: extractNumber(wireLevel.otherRequirements?.join(' '), COIN_COST_PATTERN),
    stashSlotCount: extractNumber(wireLevel.description, STASH_SLOT_PATTERN),
    requiredOutpostRoomCount: wireLevel.requires?.[0]?.outpostRooms,
  };
}

function mapStation({ id, name, levels }: z.infer<typeof wireStationSchema>): HideoutStation {
  const imageFile = IMAGE_FILES.get(id);
  return {
    id,
    name: mapText(name),
    imageUrl: imageFile && `${IMAGES_URL}/workshop/${imageFile}`,
    levels: sortBy(levels.map(mapLevel), 'level'),
  };
}

export async function fetchStations(client: JsonClient): Promise<FetchedDataset<HideoutStation>> {
  const body = await client.getJson(`${API_URL}/hideout`);
  const { hideoutModules } = parseEnvelope('stations', body, envelopeSchema);
  return parseDemandRecords('stations', hideoutModules, {
    schema: wireStationSchema,
    mapRecord: mapStation,
    requiredItemIdsSchema,
  });
}
