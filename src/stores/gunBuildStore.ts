import * as z from 'zod';
import { create } from 'zustand';

import { persistValue } from './persistence/persistence';

const useGunBuildStore = create<object>(() => ({}));

export const gunBuildPersistence = persistValue(useGunBuildStore, {
  name: 'gunBuild',
  schema: z.object({}),
});
