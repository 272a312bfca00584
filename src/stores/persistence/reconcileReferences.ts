import { findSuccessorId, getReferenceName, type NameIndex } from '@/domain/referenceNames';
import type { ReferenceKind, ReferenceName } from '@/types/reference';

import { getReferenceKey, useReferenceNameStore } from '../referenceNameStore';
import type { Persistence, VisitReferences } from './persistence';

export type NameIndexes = Record<ReferenceKind, NameIndex>;

type Reference = { kind: ReferenceKind; id: string };

function collectReferences(visitReferences: VisitReferences): Map<string, Reference> {
  const referencesByKey = new Map<string, Reference>();
  visitReferences((kind, id) => {
    referencesByKey.set(getReferenceKey(kind, id), { kind, id });
    return id;
  });
  return referencesByKey;
}

function saveReferenceNames(visitReferences: VisitReferences, indexes: NameIndexes): void {
  const savedNames = useReferenceNameStore.getState();
  const changedNames: Record<string, ReferenceName> = {};
  for (const [key, { kind, id }] of collectReferences(visitReferences)) {
    const name = getReferenceName(indexes[kind], id);
    if (name && JSON.stringify(name) !== JSON.stringify(savedNames[key])) changedNames[key] = name;
  }
  if (Object.keys(changedNames).length > 0) useReferenceNameStore.setState(changedNames);
}

/**
 * Saves the English name of each game id that `persistence` refers to, now and after each change.
 * Returns the unsubscribe function.
 */
export function trackReferenceNames(persistence: Persistence, indexes: NameIndexes): () => void {
  saveReferenceNames(persistence.visitReferences, indexes);
  return persistence.subscribeReferences((visitAddedReferences) =>
    saveReferenceNames(visitAddedReferences, indexes),
  );
}

/**
 * Points the records of `persistence` at the successors of renamed ids. Returns true when any id
 * was replaced.
 */
export function migrateRenamedReferences(persistence: Persistence, indexes: NameIndexes): boolean {
  const savedNames = useReferenceNameStore.getState();
  const references = collectReferences(persistence.visitReferences);
  const usedKeys = new Set(references.keys());
  const successorIds = new Map<string, string>();

  for (const [key, { kind, id }] of references) {
    const savedName = savedNames[key];
    if (!savedName || indexes[kind].namesById.has(id)) continue;
    const successorId = findSuccessorId(indexes[kind], savedName);
    if (successorId === undefined) continue;
    const successorKey = getReferenceKey(kind, successorId);
    // A single value keys its entries by game id, so a successor in use would lose its entry.
    if (!persistence.isCollection && usedKeys.has(successorKey)) continue;
    usedKeys.add(successorKey);
    successorIds.set(key, successorId);
  }

  if (successorIds.size === 0) return false;
  persistence.renameReferences((kind, id) => successorIds.get(getReferenceKey(kind, id)) ?? id);
  return true;
}
