import sortBy from 'lodash/sortBy';

import type { Item } from '@/types/item';
import { bucketSortBy } from '@/utils/collections';

import type { KeepContext } from './keepContext';
import { getRemainingDemand } from './keepRule';

export type CoveredShortfall = { material: Item; coveredQuantity: number; remainingDemand: number };

/** `coveredShortfalls` is sorted by descending value. */
export type ScrapAdvice = { item: Item; coveredShortfalls: CoveredShortfall[] };

/** Returns `item` with the shortfalls that recycling it would reduce. */
export function buildScrapAdvice(item: Item, context: KeepContext): ScrapAdvice {
  const shortfalls = item.recycle.flatMap(({ itemId, quantity }) => {
    const material = context.catalog.itemsById.get(itemId);
    const remainingDemand = getRemainingDemand(itemId, context);
    if (!material || remainingDemand === 0) return [];
    return { material, coveredQuantity: Math.min(quantity, remainingDemand), remainingDemand };
  });
  const coveredShortfalls = sortBy(
    shortfalls,
    ({ material, coveredQuantity }) => -coveredQuantity * (material.sellValue ?? 0),
  );
  return { item, coveredShortfalls };
}

/** Returns, for each of `catalog.items`, the value of the needed materials that it yields, if any. */
function computeCoveredValues(context: KeepContext): (number | undefined)[] {
  const { items, itemsById, valueTable } = context.catalog;
  const coveredValues = new Array<number | undefined>(items.length).fill(undefined);
  for (const materialId of context.scopedDemand.keys()) {
    const material = itemsById.get(materialId);
    const sources = valueTable.sourcesByMaterialId.get(materialId);
    const remainingDemand = getRemainingDemand(materialId, context);
    if (!material || !sources || remainingDemand === 0) continue;
    const { sellValue = 0 } = material;
    sources.itemIndexes.forEach((itemIndex, sourceIndex) => {
      const coveredQuantity = Math.min(sources.quantities[sourceIndex]!, remainingDemand);
      coveredValues[itemIndex] = (coveredValues[itemIndex] ?? 0) + coveredQuantity * sellValue;
    });
  }
  return coveredValues;
}

function collectExcludedIndexes({
  catalog,
  progress,
  totalDemand,
}: KeepContext): Set<number | undefined> {
  const itemIds = [
    ...totalDemand.keys(),
    ...Object.keys(progress.overrides),
    ...catalog.undecidableItemIds,
  ];
  return new Set(itemIds.map((itemId) => catalog.itemIndexesById.get(itemId)));
}

/**
 * Returns the Sell items that have no override, that no unfinished goal needs, and whose yield covers
 * a shortfall. They are ranked by the covered value minus the coins lost by recycling, with gear last.
 */
export function rankScrapCandidates(context: KeepContext): Item[] {
  const { items, valueTable } = context.catalog;
  if (!context.isDemandKnown) return [];
  const { valueLabels, recycleLosses, gearFlags } = valueTable;
  const coveredValues = computeCoveredValues(context);
  const excludedIndexes = collectExcludedIndexes(context);

  const gearIndexes: number[] = [];
  const otherIndexes: number[] = [];
  coveredValues.forEach((coveredValue, index) => {
    if (coveredValue === undefined || valueLabels[index] !== 'sell' || excludedIndexes.has(index))
      return;
    if (gearFlags[index]) gearIndexes.push(index);
    else otherIndexes.push(index);
  });

  const getNetLoss = (index: number): number => recycleLosses[index]! - coveredValues[index]!;
  const rankedIndexes = bucketSortBy(otherIndexes, getNetLoss).concat(
    bucketSortBy(gearIndexes, getNetLoss),
  );
  return rankedIndexes.map((index) => items[index]!);
}
