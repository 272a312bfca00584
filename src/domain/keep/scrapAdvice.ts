import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import type { Item } from '@/types/item';

import type { KeepContext } from './keepContext';
import { decideKeepLabel } from './keepRule';
import { isGear } from '../items/itemCategories';

export type CoveredShortfall = { material: Item; coveredQuantity: number; remainingDemand: number };

/** `coveredShortfalls` is not empty and is sorted by descending value. */
export type ScrapAdvice = { item: Item; coveredShortfalls: CoveredShortfall[] };

function getCoveredValue({ material, coveredQuantity }: CoveredShortfall): number {
  return coveredQuantity * (material.sellValue ?? 0);
}

function listCoveredShortfalls(item: Item, context: KeepContext): CoveredShortfall[] {
  const shortfalls: CoveredShortfall[] = [];
  for (const { itemId, quantity } of item.recycle) {
    const material = context.catalog.itemsById.get(itemId);
    const remainingDemand = material ? decideKeepLabel(material, context).remainingDemand : 0;
    if (material && remainingDemand > 0) {
      shortfalls.push({
        material,
        coveredQuantity: Math.min(quantity, remainingDemand),
        remainingDemand,
      });
    }
  }
  return shortfalls.sort((left, right) => getCoveredValue(right) - getCoveredValue(left));
}

/** Returns the value of the needed materials gained, minus the coins lost by recycling the item. */
function scoreAdvice({ item, coveredShortfalls }: ScrapAdvice, { catalog }: KeepContext): number {
  const lostValue = (item.sellValue ?? 0) - (catalog.recycleValuesById.get(item.id) ?? 0);
  return sumBy(coveredShortfalls, getCoveredValue) - lostValue;
}

/**
 * Returns those of `sellItems` that no unfinished goal needs and whose yield covers a shortfall,
 * by descending score, with gear last. The advice changes no label and skips overridden items.
 */
export function listScrapAdvice(sellItems: readonly Item[], context: KeepContext): ScrapAdvice[] {
  const advice = sellItems
    .filter(({ id }) => !context.totalDemand.has(id) && !context.progress.overrides[id])
    .map((item) => ({ item, coveredShortfalls: listCoveredShortfalls(item, context) }))
    .filter(({ coveredShortfalls }) => coveredShortfalls.length > 0);
  return orderBy(
    advice,
    [({ item }) => isGear(item), (entry) => scoreAdvice(entry, context)],
    ['asc', 'desc'],
  );
}
