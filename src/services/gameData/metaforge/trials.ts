import * as z from 'zod';

import type { Trial, TrialKind } from '@/types/trial';

import { epochSecondsSchema } from '../epochSeconds';
import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';
import { parseEnvelope, parseRecords, recordIdSchema } from '../parseRecords';

const TRIALS_URL = 'https://metaforge.app/api/arc-raiders/weekly-trials';

const KINDS_BY_WIRE_TYPE = new Map<string, TrialKind>([
  ['Damage', 'combat'],
  ['Interact', 'search'],
]);

const envelopeSchema = z.object({ data: z.array(z.unknown()) });

const wireTrialSchema = z.object({
  id: recordIdSchema,
  name: z.string().min(1),
  type: z.string().nullish(),
  image_url: z.string().nullish(),
  map_names: z.array(z.string()).nullish(),
  window_start: epochSecondsSchema.nullable(),
  window_end: epochSecondsSchema.nullable(),
});

/** The response also lists every trial that is not scheduled; those have no window. */
function mapScheduledTrial(wireTrial: z.infer<typeof wireTrialSchema>): Trial | undefined {
  const { window_start: weekStart, window_end: weekEnd } = wireTrial;
  if (weekStart === null || weekEnd === null) return undefined;
  return {
    id: wireTrial.id,
    text: { en: wireTrial.name },
    kind: KINDS_BY_WIRE_TYPE.get(wireTrial.type ?? '') ?? 'other',
    weekStart,
    weekEnd,
    target: 1,
    imageUrl: wireTrial.image_url || undefined,
    mapNames: wireTrial.map_names ?? [],
  };
}

export async function fetchTrials(client: JsonClient): Promise<FetchedDataset<Trial>> {
  const { data } = parseEnvelope('trials', await client.getJson(TRIALS_URL), envelopeSchema);
  const dataset = parseRecords('trials', data, wireTrialSchema, mapScheduledTrial);
  return { ...dataset, records: dataset.records.filter((trial) => trial !== undefined) };
}
