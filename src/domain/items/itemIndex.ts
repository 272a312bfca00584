import type { Ingredient, Item, ItemReference } from '@/types/item';
import { appendToList, indexById } from '@/utils/collections';

import { computeIngredientValue } from './ingredients';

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
  itemsByLowerCaseName: ReadonlyMap<string, Item>;
  linksByInputId: ReadonlyMap<string, ItemLink[]>;
  linksByOutputId: ReadonlyMap<string, ItemLink[]>;
  /** Absent for an item with no recycle yield. */
  recycleValuesById: ReadonlyMap<string, number>;
};

export function buildItemIndex(items: readonly Item[]): ItemIndex {
  const itemsById = indexById(items);
  const itemsByLowerCaseName = new Map<string, Item>();
  const linksByInputId = new Map<string, ItemLink[]>();
  const linksByOutputId = new Map<string, ItemLink[]>();
  const recycleValuesById = new Map<string, number>();

  function addLink(kind: ItemLinkKind, inputId: string, outputId: string, quantity: number): void {
    const input = itemsById.get(inputId);
    const output = itemsById.get(outputId);
    if (!input || !output) return;
    const link = { kind, input, output, quantity };
    appendToList(linksByInputId, inputId, link);
    appendToList(linksByOutputId, outputId, link);
  }

  function addCostLinks(kind: ItemLinkKind, cost: Ingredient[], outputId: string): void {
    for (const { itemId, quantity } of cost) addLink(kind, itemId, outputId, quantity);
  }

  for (const item of items) {
    itemsByLowerCaseName.set(item.name.en.toLowerCase(), item);
    if (item.recycle.length > 0) {
      recycleValuesById.set(item.id, computeIngredientValue(item.recycle, itemsById));
    }
    if (item.recipe) addCostLinks('craft', item.recipe.ingredients, item.id);
    if (item.research) addCostLinks('research', item.research.cost, item.id);
    addCostLinks('repair', item.repair, item.id);
    for (const { toItemId, cost } of item.upgrades) {
      addLink('tier', item.id, toItemId, 1);
      addCostLinks('upgrade', cost, toItemId);
    }
    for (const { itemId, quantity } of item.recycle) addLink('recycle', item.id, itemId, quantity);
    for (const { itemId, quantity } of item.salvage) addLink('salvage', item.id, itemId, quantity);
  }
  return {
    items,
    itemsById,
    itemsByLowerCaseName,
    linksByInputId,
    linksByOutputId,
    recycleValuesById,
  };
}

/** Returns the catalog item for `reference`, matched by id and otherwise by English name. */
export function resolveItemReference(reference: ItemReference, index: ItemIndex): Item | undefined {
  return (
    index.itemsById.get(reference.itemId) ??
    index.itemsByLowerCaseName.get(reference.englishName.trim().toLowerCase())
  );
}
