import sumBy from 'lodash/sumBy';

import type { Item } from '@/types/item';
import { bucketSortBy } from '@/utils/collections';

import type { KeepContext } from './keepContext';
import { getRemainingDemand } from './keepRule';
import { isGear } from '../items/itemCategories';

export type CoveredShortfall = { material: Item; coveredQuantity: number; remainingDemand: number };

/** `coveredShortfalls` is not empty and is sorted by descending value. */
export type ScrapAdvice = { item: Item; coveredShortfalls: CoveredShortfall[]; score: number };

type NeededMaterial = Pick<CoveredShortfall, 'material' | 'remainingDemand'>;

function getCoveredValue({ material, coveredQuantity }: CoveredShortfall): number {
  return coveredQuantity * (material.sellValue ?? 0);
}

function indexNeededMaterials(context: KeepContext): Map<string, NeededMaterial> {
  const materialsById = new Map<string, NeededMaterial>();
  for (const itemId of context.scopedDemand.keys()) {
    const material = context.catalog.itemsById.get(itemId);
    const remainingDemand = getRemainingDemand(itemId, context);
    if (material && remainingDemand > 0) materialsById.set(itemId, { material, remainingDemand });
  }
  return materialsById;
}

function listCoveredShortfalls(
  item: Item,
  neededMaterialsById: ReadonlyMap<string, NeededMaterial>,
): CoveredShortfall[] {
  const shortfalls: CoveredShortfall[] = [];
  for (const { itemId, quantity } of item.recycle) {
    const neededMaterial = neededMaterialsById.get(itemId);
    if (!neededMaterial) continue;
    const { material, remainingDemand } = neededMaterial;
    shortfalls.push({ material, coveredQuantity: Math.min(quantity, remainingDemand), remainingDemand });
  }
  return shortfalls.sort((left, right) => getCoveredValue(right) - getCoveredValue(left));
}

/** Returns the value of the needed materials gained, minus the coins lost by recycling the item. */
function scoreAdvice(item: Item, coveredShortfalls: CoveredShortfall[], { catalog }: KeepContext): number {
  const lostValue = (item.sellValue ?? 0) - (catalog.recycleValuesById.get(item.id) ?? 0);
  return sumBy(coveredShortfalls, getCoveredValue) - lostValue;
}

function sortByScore(advice: ScrapAdvice[]): ScrapAdvice[] {
  return bucketSortBy(advice, ({ score }) => -score);
}

/**
 * Returns those of `sellItems` that no unfinished goal needs and whose yield covers a shortfall,
 * by descending score, with gear last. The advice changes no label and skips overridden items.
 */
export function listScrapAdvice(sellItems: readonly Item[], context: KeepContext): ScrapAdvice[] {
  const { totalDemand, progress } = context;
  const neededMaterialsById = indexNeededMaterials(context);
  const gearAdvice: ScrapAdvice[] = [];
  const otherAdvice: ScrapAdvice[] = [];
  // One pass, so that each item is read from memory once.
  for (const item of sellItems) {
    const coveredShortfalls = listCoveredShortfalls(item, neededMaterialsById);
    if (coveredShortfalls.length === 0) continue;
    if (totalDemand.has(item.id) || progress.overrides[item.id]) continue;
    const score = scoreAdvice(item, coveredShortfalls, context);
    (isGear(item) ? gearAdvice : otherAdvice).push({ item, coveredShortfalls, score });
  }
  return [...sortByScore(otherAdvice), ...sortByScore(gearAdvice)];
}
