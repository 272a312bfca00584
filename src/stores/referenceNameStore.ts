import * as z from 'zod';
import { create } from 'zustand';

import type { ReferenceKind, ReferenceName } from '@/types/reference';

import { persistValue } from './persistence/persistence';

/** The last known name of each game id that player data has referred to, by `getReferenceKey`. */
export const useReferenceNameStore = create<Record<string, ReferenceName>>(() => ({}));

export const referenceNamePersistence = persistValue(useReferenceNameStore, {
  name: 'referenceNames',
  isAutomatic: true,
  schema: z.record(
    z.string(),
    z.object({ englishName: z.string(), homonymIds: z.array(z.string()) }),
  ),
});

export function getReferenceKey(kind: ReferenceKind, id: string): string {
  return `${kind}:${id}`;
}
