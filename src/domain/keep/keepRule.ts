import type { Item } from '@/types/item';
import type { DemandScope, KeepLabel } from '@/types/progress';

import type { KeepContext } from './keepContext';
import { selectValueLabel } from './valueLabel';

export type KeepDecision = {
  /** `undefined` while demand is unknown and nothing else decides the label. */
  label: KeepLabel | undefined;
  isOverride: boolean;
  /** True when goals need the item and the inventory covers them: `label` applies to the surplus. */
  isSurplusOnly: boolean;
  demandScope: DemandScope;
  /** What the goals in scope need in total. */
  requiredQuantity: number;
  /** `requiredQuantity` minus the inventory, at least 0. */
  remainingDemand: number;
  sellValue: number | undefined;
  /** `undefined` for an item with no recycle yield. */
  recycleValue: number | undefined;
};

export function getRemainingDemand(
  itemId: string,
  { progress, scopedDemand }: KeepContext,
): number {
  const demand = scopedDemand.get(itemId);
  return demand ? Math.max(0, demand.requiredQuantity - (progress.inventory[itemId] ?? 0)) : 0;
}

/** The keep rule, in order: the override, the remaining demand, then recycle value against sell value. */
function selectLabel({ id, sellValue }: Item, context: KeepContext): KeepLabel | undefined {
  const override = context.progress.overrides[id];
  if (override) return override.label;
  if (getRemainingDemand(id, context) > 0) return 'keep';
  const { undecidableItemIds, recycleValuesById } = context.catalog;
  if (!context.isDemandKnown || undecidableItemIds.has(id)) return undefined;
  return selectValueLabel(sellValue, recycleValuesById.get(id));
}

/** Returns the label of `item` with the figures that explain it. */
export function decideKeepLabel(item: Item, context: KeepContext): KeepDecision {
  const { catalog, progress, scopedDemand } = context;
  const label = selectLabel(item, context);
  const isOverride = progress.overrides[item.id] !== undefined;
  const requiredQuantity = scopedDemand.get(item.id)?.requiredQuantity ?? 0;
  return {
    label,
    isOverride,
    isSurplusOnly: !isOverride && label !== 'keep' && requiredQuantity > 0,
    demandScope: progress.demandScope,
    requiredQuantity,
    remainingDemand: getRemainingDemand(item.id, context),
    sellValue: item.sellValue,
    recycleValue: catalog.recycleValuesById.get(item.id),
  };
}

/** Returns the label of each of `catalog.items`. The rule runs only where it can change the value label. */
function listLabels(context: KeepContext): (KeepLabel | undefined)[] {
  const { catalog, progress, scopedDemand } = context;
  const labels: (KeepLabel | undefined)[] = catalog.valueTable.valueLabels.slice();
  if (!context.isDemandKnown) labels.fill(undefined);
  const itemIds = [
    ...Object.keys(progress.overrides),
    ...scopedDemand.keys(),
    ...catalog.undecidableItemIds,
  ];
  for (const itemId of itemIds) {
    const index = catalog.itemIndexesById.get(itemId);
    if (index !== undefined) labels[index] = selectLabel(catalog.items[index]!, context);
  }
  return labels;
}

/** Labels every item in the catalog. Items without a label are in no group. */
export function groupItemsByLabel(context: KeepContext): Record<KeepLabel, Item[]> {
  const { items } = context.catalog;
  const keep: Item[] = [];
  const sell: Item[] = [];
  const scrap: Item[] = [];
  listLabels(context).forEach((label, index) => {
    if (label === 'sell') sell.push(items[index]!);
    else if (label === 'scrap') scrap.push(items[index]!);
    else if (label === 'keep') keep.push(items[index]!);
  });
  return { keep, sell, scrap };
}

/** Returns true when an override sells or scraps an item that a goal in scope needs. */
export function isOverrideAgainstDemand({
  isOverride,
  label,
  requiredQuantity,
}: KeepDecision): boolean {
  return isOverride && label !== 'keep' && requiredQuantity > 0;
}
