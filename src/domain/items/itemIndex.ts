import union from 'lodash/union';

import type { Ingredient, Item, ItemReference } from '@/types/item';
import { appendToList, indexById } from '@/utils/collections';

import { computeIngredientValue } from './ingredients';
import { selectValueLabel, type ValueLabel } from '../keep/valueLabel';

/** `tier` joins a weapon to its next tier; `upgrade` joins a material to the tier that it pays for. */
export type ItemLinkKind =
  'craft' | 'tier' | 'upgrade' | 'research' | 'repair' | 'recycle' | 'salvage';

export type ItemLink = {
  kind: ItemLinkKind;
  /** The item that is consumed. */
  input: Item;
  /** The item that is produced or repaired. */
  output: Item;
  /** Units of `output` for `recycle` and `salvage`; units of `input` for every other kind. */
  quantity: number;
};

/** Lookup tables that depend only on the items dataset. */
export type ItemIndex = {
  items: readonly Item[];
  itemsById: ReadonlyMap<string, Item>;
  /** The index of each item in `items`. */
  itemIndexesById: ReadonlyMap<string, number>;
  /** The items that each hideout station crafts or researches. */
  itemsByStationId: ReadonlyMap<string, Item[]>;
  itemsByLowerCaseName: ReadonlyMap<string, Item>;
  linksByInputId: ReadonlyMap<string, ItemLink[]>;
  linksByOutputId: ReadonlyMap<string, ItemLink[]>;
  /** Absent for an item with no recycle yield. */
  recycleValuesById: ReadonlyMap<string, number>;
  /** The value label of each of `items`. */
  valueLabels: readonly ValueLabel[];
};

function indexLinks(
  items: readonly Item[],
  itemsById: ReadonlyMap<string, Item>,
): Pick<ItemIndex, 'linksByInputId' | 'linksByOutputId'> {
  const linksByInputId = new Map<string, ItemLink[]>();
  const linksByOutputId = new Map<string, ItemLink[]>();

  function addLink(
    kind: ItemLinkKind,
    input: Item | undefined,
    output: Item | undefined,
    quantity: number,
  ): void {
    if (!input || !output) return;
    const link = { kind, input, output, quantity };
    appendToList(linksByInputId, input.id, link);
    appendToList(linksByOutputId, output.id, link);
  }

  function addCostLinks(kind: ItemLinkKind, cost: Ingredient[], output: Item | undefined): void {
    cost.forEach(({ itemId, quantity }) => addLink(kind, itemsById.get(itemId), output, quantity));
  }

  function addYieldLinks(kind: 'recycle' | 'salvage', input: Item): void {
    input[kind].forEach(({ itemId, quantity }) =>
      addLink(kind, input, itemsById.get(itemId), quantity),
    );
  }

  for (const item of items) {
    if (item.recipe) addCostLinks('craft', item.recipe.ingredients, item);
    if (item.research) addCostLinks('research', item.research.cost, item);
    addCostLinks('repair', item.repair, item);
    for (const { toItemId, cost } of item.upgrades) {
      const nextTier = itemsById.get(toItemId);
      addLink('tier', item, nextTier, 1);
      addCostLinks('upgrade', cost, nextTier);
    }
    addYieldLinks('recycle', item);
    addYieldLinks('salvage', item);
  }
  return { linksByInputId, linksByOutputId };
}

function listStationIds({ recipe, research }: Item): string[] {
  const stationIds = recipe?.stationIds ?? [];
  return research ? union(stationIds, [research.stationId]) : stationIds;
}

export function buildItemIndex(items: readonly Item[]): ItemIndex {
  const itemsById = indexById(items);
  const itemIndexesById = new Map<string, number>();
  const itemsByStationId = new Map<string, Item[]>();
  const itemsByLowerCaseName = new Map<string, Item>();
  const recycleValuesById = new Map<string, number>();
  const valueLabels: ValueLabel[] = [];

  items.forEach((item, index) => {
    itemIndexesById.set(item.id, index);
    for (const stationId of listStationIds(item)) appendToList(itemsByStationId, stationId, item);
    itemsByLowerCaseName.set(item.name.en.toLowerCase(), item);
    const recycleValue = computeIngredientValue(item.recycle, itemsById);
    if (item.recycle.length > 0) recycleValuesById.set(item.id, recycleValue);
    valueLabels.push(selectValueLabel(item.sellValue, recycleValue));
  });
  return {
    items,
    itemsById,
    itemIndexesById,
    itemsByStationId,
    itemsByLowerCaseName,
    recycleValuesById,
    valueLabels,
    ...indexLinks(items, itemsById),
  };
}

/** Returns the catalog item for `reference`, matched by id and otherwise by English name. */
export function resolveItemReference(reference: ItemReference, index: ItemIndex): Item | undefined {
  return (
    index.itemsById.get(reference.itemId) ??
    index.itemsByLowerCaseName.get(reference.englishName.trim().toLowerCase())
  );
}
