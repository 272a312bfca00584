import * as z from 'zod';
import { create } from 'zustand';

import { persistValue } from './persistence/persistence';

const useTrialStore = create<object>(() => ({}));

export const trialPersistence = persistValue(useTrialStore, {
  name: 'trial',
  schema: z.object({}),
});
