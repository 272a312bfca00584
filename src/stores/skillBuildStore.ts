import * as z from 'zod';
import { create } from 'zustand';

import { persistValue } from './persistence/persistence';

const useSkillBuildStore = create<object>(() => ({}));

export const skillBuildPersistence = persistValue(useSkillBuildStore, {
  name: 'skillBuild',
  schema: z.object({}),
});
