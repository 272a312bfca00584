import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import * as z from 'zod';
import { create } from 'zustand';

import { MAX_QUANTITY } from '@/constants/limits';
import { GOAL_REFERENCE_KINDS } from '@/domain/goals/trackedGoals';
import { EMPTY_PROGRESS } from '@/domain/progress';
import { mapObjectiveReferences } from '@/domain/quests/objectiveReferences';
import { revertProgressChange } from '@/domain/revertProgressChange';
import { KEEP_LABELS, type PlayerProgress } from '@/types/progress';
import type { ReferenceMapper } from '@/types/reference';

import { persistValue } from './persistence/persistence';

const countSchema = z.int().nonnegative();
const quantitySchema = countSchema.max(MAX_QUANTITY);
const refId = z.string();

const progressSchema = z.object({
  inventory: z.record(z.string(), quantitySchema),
  overrides: z.record(z.string(), z.object({ label: z.enum(KEEP_LABELS), updatedAt: z.string() })),
  quests: z.record(
    z.string(),
    z.object({
      status: z.enum(['available', 'active', 'done']),
      objectiveCounts: z.record(z.string(), countSchema),
    }),
  ),
  builtLevels: z.record(z.string(), countSchema),
  projects: z.record(
    z.string(),
    z.object({ donePhases: z.array(countSchema), isSkipped: z.boolean() }),
  ),
  goals: z.array(
    z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('quest'), refId }),
      z.object({ kind: z.literal('hideout'), refId, targetLevel: countSchema }),
      z.object({ kind: z.literal('project'), refId, phase: countSchema }),
      z.object({
        kind: z.literal('craft'),
        refId,
        quantity: quantitySchema,
        isGunPart: z.boolean().optional(),
      }),
      z.object({ kind: z.literal('research'), refId }),
    ]),
  ),
  demandScope: z.enum(['all', 'tracked']),
});

function mapReferences(progress: PlayerProgress, mapId: ReferenceMapper): PlayerProgress {
  const quests = mapValues(progress.quests, (questProgress, questId) =>
    mapObjectiveReferences(questProgress, questId, mapId),
  );
  return {
    ...progress,
    inventory: mapKeys(progress.inventory, (_, id) => mapId('item', id)),
    overrides: mapKeys(progress.overrides, (_, id) => mapId('item', id)),
    quests: mapKeys(quests, (_, id) => mapId('quest', id)),
    builtLevels: mapKeys(progress.builtLevels, (_, id) => mapId('station', id)),
    projects: mapKeys(progress.projects, (_, id) => mapId('project', id)),
    goals: progress.goals.map((goal) => ({
      ...goal,
      refId: mapId(GOAL_REFERENCE_KINDS[goal.kind], goal.refId),
    })),
  };
}

function selectChangedEntries<T>(
  entries: Record<string, T>,
  previousEntries: Record<string, T>,
): Record<string, T> {
  if (entries === previousEntries) return {};
  const changedKeys = Object.keys(entries).filter((key) => entries[key] !== previousEntries[key]);
  return Object.fromEntries(changedKeys.map((key) => [key, entries[key]!]));
}

function selectAdditions(progress: PlayerProgress, previous: PlayerProgress): PlayerProgress {
  return {
    ...progress,
    inventory: selectChangedEntries(progress.inventory, previous.inventory),
    overrides: selectChangedEntries(progress.overrides, previous.overrides),
    quests: selectChangedEntries(progress.quests, previous.quests),
  };
}

export const useProgressStore = create<PlayerProgress>(() => EMPTY_PROGRESS);

export const progressPersistence = persistValue(useProgressStore, {
  name: 'progress',
  schema: progressSchema,
  mapReferences,
  selectAdditions,
});

/**
 * Applies the pure domain function `update` as one atomic change.
 * Returns a function that reverts that change and keeps unrelated later ones.
 */
export function updateProgress(update: (progress: PlayerProgress) => PlayerProgress): () => void {
  const before = useProgressStore.getState();
  const after = update(before);
  useProgressStore.setState(after, true);
  return () =>
    useProgressStore.setState((current) => revertProgressChange(current, before, after), true);
}
