import { create } from 'zustand';

import { expeditionSchema } from '@/domain/expeditions/expeditionRules';
import type { Expedition } from '@/types/expedition';
import { upsertRecord } from '@/utils/collections';

import { type CollectionState, persistCollection } from './persistence/persistence';

export const useExpeditionStore = create<CollectionState<Expedition>>(() => ({ records: [] }));

export const expeditionPersistence = persistCollection(useExpeditionStore, {
  name: 'expeditions',
  schema: expeditionSchema,
  mapReferences(expedition, mapReference) {
    const mapId = mapReference('map', expedition.mapId);
    return mapId === expedition.mapId ? expedition : { ...expedition, mapId };
  },
});

/** Adds or replaces `expedition`. Throws if it is invalid. */
export function saveExpedition(expedition: Expedition): void {
  useExpeditionStore.setState(({ records }) => ({
    records: upsertRecord(records, expeditionSchema.parse(expedition)),
  }));
}

export function deleteExpedition(expeditionId: string): void {
  useExpeditionStore.setState(({ records }) => ({
    records: records.filter(({ id }) => id !== expeditionId),
  }));
}

export function getExpeditions(): Expedition[] {
  return useExpeditionStore.getState().records;
}
