import type { NamedRecord } from '@/types/record';
import type { ReferenceName } from '@/types/reference';
import { appendToList } from '@/utils/collections';

export type NameIndex = {
  namesById: ReadonlyMap<string, string>;
  idsByName: ReadonlyMap<string, string[]>;
};

/** Indexes `records` by id and by English name. */
export function buildNameIndex(records: readonly NamedRecord[]): NameIndex {
  const namesById = new Map<string, string>();
  const idsByName = new Map<string, string[]>();
  for (const { id, name } of records) {
    namesById.set(id, name.en);
    appendToList(idsByName, name.en, id);
  }
  return { namesById, idsByName };
}

/** Returns the current name of `id`, or `undefined` when `index` has no such record. */
export function getReferenceName(index: NameIndex, id: string): ReferenceName | undefined {
  const englishName = index.namesById.get(id);
  if (englishName === undefined) return undefined;
  const homonymIds = index.idsByName.get(englishName)?.filter((otherId) => otherId !== id) ?? [];
  return { englishName, homonymIds };
}

/** Returns the successor of a missing record: the only new id that has its English name. */
export function findSuccessorId(
  index: NameIndex,
  { englishName, homonymIds }: ReferenceName,
): string | undefined {
  const newIds = index.idsByName.get(englishName)?.filter((id) => !homonymIds.includes(id));
  return newIds?.length === 1 ? newIds[0] : undefined;
}
