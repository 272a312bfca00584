import * as z from 'zod';
import { create } from 'zustand';

import { persistValue } from './persistence/persistence';

const useNoteDraftStore = create<object>(() => ({}));

export const noteDraftPersistence = persistValue(useNoteDraftStore, {
  name: 'noteDraft',
  schema: z.object({}),
});
