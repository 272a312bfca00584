import { z } from 'zod';

import { HOUR_MS } from '@/constants/time';
import { type Trial, TRIAL_KINDS } from '@/types/trial';

import trials from './data/trials.json';
import { createPortraitPicture } from './pictures';
import { localizedTextSchema, paletteNameSchema } from './schemas';
import { getWeekIndex, getWeekStart } from './weeks';

/** A week's trials close this long before the next week starts. */
const WEEK_GAP_MS = 2 * HOUR_MS;

const trialRowSchema = z.strictObject({
  id: z.string(),
  text: localizedTextSchema,
  kind: z.enum(TRIAL_KINDS),
  icon: z.string(),
  palette: paletteNameSchema,
  target: z.int().default(1),
  mapNames: z.array(z.string()).default([]),
});

/** The weeks alternate between these lists. */
const TRIAL_LISTS = trialRowSchema.array().array().parse(trials);

function createWeekTrials(weekIndex: number): Trial[] {
  const rows = TRIAL_LISTS[weekIndex % TRIAL_LISTS.length] ?? [];
  const weekEndMs = Date.parse(getWeekStart(weekIndex + 1)) - WEEK_GAP_MS;
  return rows.map(({ id, icon, palette, ...fields }) => ({
    ...fields,
    id: `${id}:${weekIndex}`,
    weekStart: getWeekStart(weekIndex),
    weekEnd: new Date(weekEndMs).toISOString(),
    imageUrl: createPortraitPicture(icon, palette),
  }));
}

/** Returns the trials of the week that contains `nowMs` and of the week after it. */
export function createSampleTrials(nowMs: number): Trial[] {
  const weekIndex = getWeekIndex(nowMs);
  return [...createWeekTrials(weekIndex), ...createWeekTrials(weekIndex + 1)];
}
