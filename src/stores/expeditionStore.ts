import * as z from 'zod';
import { create } from 'zustand';

import { persistValue } from './persistence/persistence';

const useExpeditionStore = create<object>(() => ({}));

export const expeditionPersistence = persistValue(useExpeditionStore, {
  name: 'expedition',
  schema: z.object({}),
});
