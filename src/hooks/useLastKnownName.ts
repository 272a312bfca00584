import { getReferenceKey, useReferenceNameStore } from '@/stores/referenceNameStore';
import type { ReferenceKind } from '@/types/reference';

/** Returns the English name that `id` had when player data last referred to it, if it ever did. */
export function useLastKnownName(kind: ReferenceKind, id: string): string | undefined {
  return useReferenceNameStore((names) => names[getReferenceKey(kind, id)]?.englishName);
}
