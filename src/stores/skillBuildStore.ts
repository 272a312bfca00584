import mapKeys from 'lodash/mapKeys';
import * as z from 'zod';

import type { SkillBuild } from '@/types/skill';

import { createBuildStore } from './createBuildStore';

export const skillBuildStore = createBuildStore<SkillBuild>({
  name: 'skillBuilds',
  emptyContent: { ranks: {}, bonusPoints: 0 },
  contentSchema: z.object({
    ranks: z.record(z.string(), z.int().positive()),
    bonusPoints: z.int().nonnegative(),
  }),
  mapReferences: (build, mapId) => ({
    ...build,
    ranks: mapKeys(build.ranks, (_, id) => mapId('skill', id)),
  }),
});

export const skillBuildPersistence = skillBuildStore.persistence;
