import * as z from 'zod';

import { BOSS_STRATEGIES } from '@/content/bossStrategies';
import type { Enemy } from '@/types/enemy';

import { ENEMY_FACTS_BY_ID } from '../bundled/enemyFacts';
import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';
import { parseEnvelope, parseRecords, recordIdSchema } from '../parseRecords';
import { SourceError } from '../sourceError';
import { mapItemReference } from './itemReference';

const ENEMIES_URL = 'https://metaforge.app/api/arc-raiders/arcs?includeLoot=true&limit=100';
const MAX_PAGE_COUNT = 10;

/** MetaForge fills an unwritten description with text such as `ARC Assessor placeholder`. */
const PLACEHOLDER_PATTERN = /\bplaceholder\b/i;

const envelopeSchema = z.object({
  data: z.array(z.unknown()),
  pagination: z.object({ hasNextPage: z.boolean() }).nullish(),
});

const wireEnemySchema = z.object({
  id: recordIdSchema,
  name: z.string().trim().min(1),
  description: z.string().trim().nullish(),
  image: z.string().nullish(),
  loot: z.array(z.object({ item: z.object({ id: z.string(), name: z.string() }).nullish() })),
});

function mapEnemy({ id, name, description, image, loot }: z.infer<typeof wireEnemySchema>): Enemy {
  const facts = ENEMY_FACTS_BY_ID.get(id);
  return {
    id,
    name: { ...facts?.translatedNames, en: name },
    description:
      description && !PLACEHOLDER_PATTERN.test(description) ? { en: description } : undefined,
    imageUrl: image || undefined,
    toughness: facts?.toughness,
    armor: facts?.armor,
    estimatedHealth: facts?.estimatedHealth,
    weakPoints: facts?.weakPoints ?? [],
    modifiers: {},
    loot: loot.flatMap(({ item }) => (item ? mapItemReference(item) : [])),
    strategy: BOSS_STRATEGIES.get(id),
  };
}

export async function fetchEnemies(client: JsonClient): Promise<FetchedDataset<Enemy>> {
  const pages: unknown[][] = [];
  for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber++) {
    const body = await client.getJson(`${ENEMIES_URL}&page=${pageNumber}`);
    const { data, pagination } = parseEnvelope('enemies', body, envelopeSchema);
    pages.push(data);
    if (!pagination?.hasNextPage) {
      return parseRecords('enemies', pages.flat(), wireEnemySchema, mapEnemy);
    }
  }
  throw new SourceError(
    'invalidResponse',
    `Dataset "enemies" has more than ${MAX_PAGE_COUNT} pages`,
  );
}
