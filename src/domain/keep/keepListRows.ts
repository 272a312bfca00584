import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import type { Item } from '@/types/item';

import type { KeepContext } from './keepContext';
import { buildScrapAdvice, type ScrapAdvice } from './scrapAdvice';
import { getInventoryQuantity } from '../progress';

export const ADVICE_PREVIEW_COUNT = 3;

export type KeepListRow = { key: string } & (
  | { kind: 'keepItem' | 'valueItem'; item: Item }
  | { kind: 'advice'; advice: ScrapAdvice }
  | { kind: 'removedItem'; itemId: string; quantity: number }
  | { kind: 'adviceHeader'; adviceCount: number }
  | { kind: 'scrapHeader' }
);

/** Returns rows for `items`, those that a tracked goal needs first. The order ignores the inventory. */
export function buildKeepRows(
  items: readonly Item[],
  { scopedDemand }: KeepContext,
): KeepListRow[] {
  const isUntracked = ({ id }: Item): boolean =>
    !scopedDemand.get(id)?.requirements.some(({ isTracked }) => isTracked);
  return sortBy(items, isUntracked).map((item) => ({ key: item.id, kind: 'keepItem', item }));
}

/** Returns a row for each item that has an inventory or an override and is no longer in the catalog. */
export function buildRemovedRows({ catalog, progress }: KeepContext): KeepListRow[] {
  return union(Object.keys(progress.inventory), Object.keys(progress.overrides))
    .filter((itemId) => !catalog.itemsById.has(itemId))
    .map((itemId) => ({
      key: itemId,
      kind: 'removedItem',
      itemId,
      quantity: getInventoryQuantity(progress, itemId),
    }));
}

export function buildValueRows(items: readonly Item[]): KeepListRow[] {
  return items.map((item) => ({ key: item.id, kind: 'valueItem', item }));
}

/** Returns the advice section, if there is any advice, followed by the rows of `scrapItems`. */
export function buildScrapRows(
  scrapItems: readonly Item[],
  advisedItems: readonly Item[],
  isAdviceExpanded: boolean,
  context: KeepContext,
): KeepListRow[] {
  if (advisedItems.length === 0) return buildValueRows(scrapItems);
  const visibleItems = isAdviceExpanded
    ? advisedItems
    : advisedItems.slice(0, ADVICE_PREVIEW_COUNT);
  const rows: KeepListRow[] = [
    { key: 'header:advice', kind: 'adviceHeader', adviceCount: advisedItems.length },
    ...visibleItems.map((item): KeepListRow => ({
      key: item.id,
      kind: 'advice',
      advice: buildScrapAdvice(item, context),
    })),
  ];
  if (scrapItems.length === 0) return rows;
  return [...rows, { key: 'header:scrap', kind: 'scrapHeader' }, ...buildValueRows(scrapItems)];
}
