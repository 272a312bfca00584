import * as z from 'zod';

import type { Project, ProjectPhase, ProjectTask } from '@/types/hideout';

import { epochSecondsSchema } from '../epochSeconds';
import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';
import { parseEnvelope, recordIdSchema } from '../parseRecords';
import { ingredientIdsSchema, ingredientListSchema } from './ingredients';
import { mapOptionalText, mapText, wireNameSchema, wireTextSchema } from './localizedText';
import { parseDemandRecords } from './parseDemandRecords';
import { API_URL } from './urls';

/** The source gives a permanent project an end date in 2049. */
const PERMANENT_END_THRESHOLD_MS = Date.UTC(2049, 0, 1);

const envelopeSchema = z.object({ projects: z.record(z.string(), z.unknown()) });

const wirePhaseSchema = z.object({
  phase: z.int().positive(),
  name: wireNameSchema,
  description: wireTextSchema.nullish(),
  requirementItemIds: ingredientListSchema,
  requirementCategories: z
    .array(
      z.object({
        /** Absent when `valueRequired` is a total item value. */
        kind: z.string().nullish(),
        valueRequired: z.number().nullish(),
        localizations: wireTextSchema.nullish(),
      }),
    )
    .nullish(),
  rewards: ingredientListSchema.nullish(),
});

const wireProjectSchema = z.object({
  id: recordIdSchema,
  name: wireNameSchema,
  description: wireTextSchema.nullish(),
  disabled: z.boolean().nullish(),
  startDate: epochSecondsSchema.nullish(),
  endDate: epochSecondsSchema.nullish(),
  phases: z.array(wirePhaseSchema),
});

const closedProjectSchema = z.union([
  z.object({ disabled: z.literal(true) }),
  z.object({ endDate: epochSecondsSchema.refine((endDate) => Date.parse(endDate) <= Date.now()) }),
]);

const requiredItemIdsSchema = z.union([
  closedProjectSchema.transform(() => []),
  z
    .object({ phases: z.array(z.object({ requirementItemIds: ingredientIdsSchema })) })
    .transform(({ phases }) => phases.flatMap((phase) => phase.requirementItemIds)),
]);

type WirePhase = z.infer<typeof wirePhaseSchema>;

function mapTasks({ requirementCategories, description }: WirePhase): ProjectTask[] {
  return (requirementCategories ?? []).flatMap(({ kind, valueRequired, localizations }) => {
    const text = mapOptionalText(localizations ?? description);
    const requiredValue = kind ? undefined : (valueRequired ?? undefined);
    return text ? [{ text, requiredValue }] : [];
  });
}

function mapPhase(wirePhase: WirePhase): ProjectPhase {
  return {
    phase: wirePhase.phase,
    name: mapText(wirePhase.name),
    description: mapOptionalText(wirePhase.description),
    cost: wirePhase.requirementItemIds,
    tasks: mapTasks(wirePhase),
    rewards: wirePhase.rewards ?? [],
  };
}

function mapEndDate(endDate: string | null | undefined): string | undefined {
  return endDate && Date.parse(endDate) < PERMANENT_END_THRESHOLD_MS ? endDate : undefined;
}

function mapProject(wireProject: z.infer<typeof wireProjectSchema>): Project {
  return {
    id: wireProject.id,
    name: mapText(wireProject.name),
    description: mapOptionalText(wireProject.description),
    startsAt: wireProject.startDate ?? undefined,
    endsAt: mapEndDate(wireProject.endDate),
    isDisabled: wireProject.disabled ?? undefined,
    phases: wireProject.phases.map(mapPhase),
  };
}

export async function fetchProjects(client: JsonClient): Promise<FetchedDataset<Project>> {
  const body = await client.getJson(`${API_URL}/projects`);
  const { projects } = parseEnvelope('projects', body, envelopeSchema);
  return parseDemandRecords('projects', projects, {
    schema: wireProjectSchema,
    mapRecord: mapProject,
    requiredItemIdsSchema,
  });
}
