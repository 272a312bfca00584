import mapValues from 'lodash/mapValues';
import * as z from 'zod';

import { EMPTY_LOADOUT } from '@/domain/guns/loadout';
import type { ReferenceMapper } from '@/types/reference';
import type { GunLoadout } from '@/types/weapon';

import { createBuildStore } from './createBuildStore';

function mapReferences(loadout: GunLoadout, mapId: ReferenceMapper): GunLoadout {
  if (loadout.weaponId === undefined) return loadout;
  return {
    weaponId: mapId('item', loadout.weaponId),
    attachments: mapValues(loadout.attachments, (attachmentId) => mapId('item', attachmentId)),
  };
}

export const gunBuildStore = createBuildStore<GunLoadout>({
  name: 'gunBuilds',
  emptyContent: EMPTY_LOADOUT,
  contentSchema: z.object({
    weaponId: z.string().optional(),
    attachments: z.record(z.string(), z.string()),
  }),
  mapReferences,
});

export const gunBuildPersistence = gunBuildStore.persistence;
