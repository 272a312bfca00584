import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { HideoutStation, Project } from '@/types/hideout';

import projects from './data/projects.json';
import stations from './data/stations.json';
import { createGlyphPicture } from './pictures';
import { ingredientsSchema, localizedTextSchema, paletteNameSchema } from './schemas';

const levelSchema = z.strictObject({
  level: z.int(),
  cost: ingredientsSchema,
  coinCost: z.int().optional(),
  stashSlotCount: z.int().optional(),
  requiredOutpostRoomCount: z.int().optional(),
});

const stationRowSchema = z.strictObject({
  id: z.string(),
  name: localizedTextSchema,
  icon: z.string(),
  palette: paletteNameSchema,
  levels: z.array(levelSchema).default([]),
});

const taskSchema = z.strictObject({ text: localizedTextSchema, requiredValue: z.int().optional() });

const phaseSchema = z.strictObject({
  phase: z.int(),
  name: localizedTextSchema,
  description: localizedTextSchema,
  cost: ingredientsSchema,
  tasks: z.array(taskSchema).default([]),
  rewards: ingredientsSchema,
});

const projectRowSchema = z.strictObject({
  id: z.string(),
  name: localizedTextSchema,
  description: localizedTextSchema,
  /** Days from the current time; negative values are in the past. An absent bound is open. */
  startOffsetDays: z.int().optional(),
  endOffsetDays: z.int().optional(),
  phases: z.array(phaseSchema),
});

const PROJECT_ROWS = projectRowSchema.array().parse(projects);

export const SAMPLE_STATIONS: HideoutStation[] = stationRowSchema
  .array()
  .parse(stations)
  .map(({ icon, palette, ...fields }) => ({
    ...fields,
    imageUrl: createGlyphPicture(icon, palette),
  }));

function formatOffsetDate(nowMs: number, offsetDays: number | undefined): string | undefined {
  if (offsetDays === undefined) {
    return undefined;
  }
  return new Date(nowMs + offsetDays * millisecondsInDay).toISOString();
}

/** Returns the projects with dates relative to `nowMs`, so the same ones are open on any day. */
export function createSampleProjects(nowMs: number): Project[] {
  return PROJECT_ROWS.map(({ startOffsetDays, endOffsetDays, ...fields }) => ({
    ...fields,
    startsAt: formatOffsetDate(nowMs, startOffsetDays),
    endsAt: formatOffsetDate(nowMs, endOffsetDays),
  }));
}
