import * as z from 'zod';
import { create } from 'zustand';

import { persistValue } from './persistence/persistence';

const useMapFilterStore = create<object>(() => ({}));

export const mapFilterPersistence = persistValue(useMapFilterStore, {
  name: 'mapFilter',
  schema: z.object({}),
});
