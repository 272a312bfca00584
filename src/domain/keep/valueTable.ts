import type { Item } from '@/types/item';

import { selectValueLabel, type ValueLabel } from './valueLabel';
import { isGear } from '../items/itemCategories';

/** The items that recycle into one material, and the quantity that each of them yields. */
type RecycleSources = { itemIndexes: number[]; quantities: number[] };

/**
 * What the keep list reads of every item, as arrays in the order of the catalog's items. A scan of
 * the item objects would miss the CPU cache at each item of a large catalog.
 */
export type ValueTable = {
  valueLabels: ValueLabel[];
  /** The sell value minus the recycle value. */
  recycleLosses: number[];
  gearFlags: boolean[];
  sourcesByMaterialId: Map<string, RecycleSources>;
};

export function createValueTable(): ValueTable {
  return { valueLabels: [], recycleLosses: [], gearFlags: [], sourcesByMaterialId: new Map() };
}

export function appendValueRow(table: ValueTable, item: Item, recycleValue = 0): void {
  const itemIndex = table.valueLabels.length;
  table.valueLabels.push(selectValueLabel(item.sellValue, recycleValue));
  table.recycleLosses.push((item.sellValue ?? 0) - recycleValue);
  table.gearFlags.push(isGear(item));
  item.recycle.forEach(({ itemId, quantity }) => {
    const sources = table.sourcesByMaterialId.get(itemId);
    if (sources) {
      sources.itemIndexes.push(itemIndex);
      sources.quantities.push(quantity);
    } else {
      table.sourcesByMaterialId.set(itemId, { itemIndexes: [itemIndex], quantities: [quantity] });
    }
  });
}
