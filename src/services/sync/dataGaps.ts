import compact from 'lodash/compact';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';

import type { HideoutStation, Project } from '@/types/hideout';
import type { Ingredient, Item } from '@/types/item';
import type { Quest } from '@/types/quest';
import type { DataGap, IdentifiedRecord } from '@/types/record';
import { indexById } from '@/utils/collections';

import type { FetchedDataset } from '../gameData/gameDataSource';

/** Returns true when `recordsById` may lack a record that failed validation. */
function hasMissingRecords(
  { invalidRecordIds = [] }: FetchedDataset<IdentifiedRecord>,
  recordsById: ReadonlyMap<string, IdentifiedRecord>,
): boolean {
  return invalidRecordIds.some((id) => id === null || !recordsById.has(id));
}

/** A missing item is affected itself, as are the items whose recycle value is too low without it. */
export function findItemGap(fetched: FetchedDataset<Item>, mergedItems: Item[]): DataGap {
  const itemsById = indexById(mergedItems);
  if (!hasMissingRecords(fetched, itemsById)) return {};
  const affectedItems = mergedItems.filter(({ recycle }) =>
    recycle.some(({ itemId }) => !itemsById.has(itemId)),
  );
  const missingIds = compact(fetched.invalidRecordIds).filter((id) => !itemsById.has(id));
  return {
    isIncomplete: true,
    affectedItemIds: [...missingIds, ...affectedItems.map(({ id }) => id)],
  };
}

/** An invalid quest, station or project affects the items that it requires and its cached copy does not. */
function findDemandGap<T extends IdentifiedRecord>(
  fetched: FetchedDataset<T>,
  mergedRecords: T[],
  listCost: (record: T) => Ingredient[],
): DataGap {
  const recordsById = indexById(mergedRecords);
  const affectedItemIds: string[] = [];
  for (const id of fetched.invalidRecordIds ?? []) {
    if (id === null) return { isIncomplete: true };
    const cachedRecord = recordsById.get(id);
    const requiredItemIds = fetched.requiredItemIdsByInvalidId?.get(id);
    if (!cachedRecord && !requiredItemIds) return { isIncomplete: true };
    const cachedItemIds = cachedRecord ? listCost(cachedRecord).map(({ itemId }) => itemId) : [];
    affectedItemIds.push(...difference(requiredItemIds, cachedItemIds));
  }
  const isIncomplete = affectedItemIds.length > 0 || hasMissingRecords(fetched, recordsById);
  return isIncomplete ? { isIncomplete, affectedItemIds: uniq(affectedItemIds) } : {};
}

export function findQuestGap(fetched: FetchedDataset<Quest>, mergedQuests: Quest[]): DataGap {
  return findDemandGap(fetched, mergedQuests, ({ requiredItems }) => requiredItems);
}

export function findStationGap(
  fetched: FetchedDataset<HideoutStation>,
  mergedStations: HideoutStation[],
): DataGap {
  return findDemandGap(fetched, mergedStations, ({ levels }) => levels.flatMap(({ cost }) => cost));
}

export function findProjectGap(
  fetched: FetchedDataset<Project>,
  mergedProjects: Project[],
): DataGap {
  return findDemandGap(fetched, mergedProjects, ({ phases }) => phases.flatMap(({ cost }) => cost));
}
