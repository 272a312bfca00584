import * as z from 'zod';
import { create } from 'zustand';

import { applyShownKinds } from '@/domain/maps/pointFilter';
import { MAP_POINT_TYPES, type MapFilter, type MapPointType } from '@/types/map';
import { toggleValue } from '@/utils/collections';

import { persistValue } from './persistence/persistence';

/** One filter applies to every map. */
export const useMapFilterStore = create<MapFilter>(() => ({
  hiddenTypes: ['spawn', 'landmark'],
  hiddenKinds: [],
}));

export const mapFilterPersistence = persistValue(useMapFilterStore, {
  name: 'mapFilter',
  schema: z.object({
    hiddenTypes: z.array(z.enum(MAP_POINT_TYPES)),
    hiddenKinds: z.array(z.string()),
  }),
});

export function toggleMapLayer(type: MapPointType): void {
  useMapFilterStore.setState(({ hiddenTypes }) => ({
    hiddenTypes: toggleValue(hiddenTypes, type),
  }));
}

export function setShownKinds(type: MapPointType, kinds: string[], shownKinds: string[]): void {
  useMapFilterStore.setState((filter) => applyShownKinds(filter, type, kinds, shownKinds));
}

export function resetMapFilter(): void {
  useMapFilterStore.setState(useMapFilterStore.getInitialState());
}
