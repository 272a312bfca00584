import type { Item } from '@/types/item';
import type { DemandScope, KeepLabel } from '@/types/progress';

import type { KeepContext } from './keepContext';

/** Recycling must return more than this share of the sell value. An integer avoids rounding errors. */
const SCRAP_THRESHOLD_PERCENT = 110;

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

/** The keep rule, in order: the override, the remaining demand, then recycle value against sell value. */
export function decideKeepLabel(
  { id, sellValue }: Item,
  { catalog, progress, scopedDemand }: KeepContext,
): KeepDecision {
  const override = progress.overrides[id];
  const requiredQuantity = scopedDemand.get(id)?.requiredQuantity ?? 0;
  const remainingDemand = Math.max(0, requiredQuantity - (progress.inventory[id] ?? 0));
  const recycleValue = catalog.recycleValuesById.get(id);

  let label: KeepLabel | undefined;
  if (override) {
    label = override.label;
  } else if (remainingDemand > 0) {
    label = 'keep';
  } else if (catalog.isDemandKnown) {
    label =
      (recycleValue ?? 0) * 100 > (sellValue ?? 0) * SCRAP_THRESHOLD_PERCENT ? 'scrap' : 'sell';
  }

  return {
    label,
    isOverride: override !== undefined,
    isSurplusOnly: !override && label !== 'keep' && requiredQuantity > 0,
    demandScope: progress.demandScope,
    requiredQuantity,
    remainingDemand,
    sellValue,
    recycleValue,
  };
}

/** Labels every item in the catalog. Items without a label are in no group. */
export function groupItemsByLabel(context: KeepContext): Record<KeepLabel, Item[]> {
  const itemsByLabel: Record<KeepLabel, Item[]> = { keep: [], sell: [], scrap: [] };
  for (const item of context.catalog.items) {
    const { label } = decideKeepLabel(item, context);
    if (label) itemsByLabel[label].push(item);
  }
  return itemsByLabel;
}

/** Returns true when an override sells or scraps an item that a goal in scope needs. */
export function isOverrideAgainstDemand({
  isOverride,
  label,
  requiredQuantity,
}: KeepDecision): boolean {
  return isOverride && label !== 'keep' && requiredQuantity > 0;
}
