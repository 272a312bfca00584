import type { Ingredient, Item, ItemReference } from '@/types/item';
import { appendToList } from '@/utils/collections';

import { computeIngredientValue } from './ingredients';
import { appendValueRow, createValueTable, type ValueTable } from '../keep/valueTable';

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

type Lookup<T> = { get(itemId: string): T | undefined };

/** Lookup tables that depend only on the items dataset. */
export type ItemIndex = {
  items: readonly Item[];
  itemsById: ReadonlyMap<string, Item>;
  itemsByLowerCaseName: ReadonlyMap<string, Item>;
  /** The items that each hideout station crafts or researches. */
  itemsByStationId: ReadonlyMap<string, Item[]>;
  /** The index of each item in `items`. */
  itemIndexesById: Lookup<number>;
  linksByInputId: Lookup<ItemLink[]>;
  linksByOutputId: Lookup<ItemLink[]>;
  /** Absent for an item with no recycle yield. */
  recycleValuesById: Lookup<number>;
  valueTable: ValueTable;
};

/** One map of these entries serves every `Lookup`, which is faster to build than a map for each. */
type ItemEntry = {
  item: Item;
  index: number;
  linksAsInput: ItemLink[];
  linksAsOutput: ItemLink[];
  recycleValue: number | undefined;
};

function addLink(
  kind: ItemLinkKind,
  input: ItemEntry | undefined,
  output: ItemEntry | undefined,
  quantity: number,
): void {
  if (!input || !output) return;
  const link = { kind, input: input.item, output: output.item, quantity };
  input.linksAsInput.push(link);
  output.linksAsOutput.push(link);
}

// The loops below count instead of using an iterator or a closure, which is faster without a JIT.

function addCostLinks(
  kind: ItemLinkKind,
  cost: Ingredient[],
  output: ItemEntry | undefined,
  entriesById: Lookup<ItemEntry>,
): void {
  for (let index = 0; index < cost.length; index++) {
    const { itemId, quantity } = cost[index]!;
    addLink(kind, entriesById.get(itemId), output, quantity);
  }
}

function addYieldLinks(
  kind: ItemLinkKind,
  yields: Ingredient[],
  input: ItemEntry,
  entriesById: Lookup<ItemEntry>,
): void {
  for (let index = 0; index < yields.length; index++) {
    const { itemId, quantity } = yields[index]!;
    addLink(kind, input, entriesById.get(itemId), quantity);
  }
}

function addItemLinks(entry: ItemEntry, entriesById: Lookup<ItemEntry>): void {
  const { recipe, research, repair, upgrades, recycle, salvage } = entry.item;
  if (recipe) addCostLinks('craft', recipe.ingredients, entry, entriesById);
  if (research) addCostLinks('research', research.cost, entry, entriesById);
  addCostLinks('repair', repair, entry, entriesById);
  for (let index = 0; index < upgrades.length; index++) {
    const { toItemId, cost } = upgrades[index]!;
    const nextTier = entriesById.get(toItemId);
    addLink('tier', entry, nextTier, 1);
    addCostLinks('upgrade', cost, nextTier, entriesById);
  }
  addYieldLinks('recycle', recycle, entry, entriesById);
  addYieldLinks('salvage', salvage, entry, entriesById);
}

function addStationItem(itemsByStationId: Map<string, Item[]>, item: Item): void {
  const { recipe, research } = item;
  recipe?.stationIds.forEach((stationId) => appendToList(itemsByStationId, stationId, item));
  if (research && !recipe?.stationIds.includes(research.stationId)) {
    appendToList(itemsByStationId, research.stationId, item);
  }
}

export function buildItemIndex(items: readonly Item[]): ItemIndex {
  const entriesById = new Map<string, ItemEntry>();
  const itemsById = new Map<string, Item>();
  const itemsByLowerCaseName = new Map<string, Item>();
  const itemsByStationId = new Map<string, Item[]>();
  const valueTable = createValueTable();

  const entries = items.map((item, index) => {
    const entry: ItemEntry = {
      item,
      index,
      linksAsInput: [],
      linksAsOutput: [],
      recycleValue: undefined,
    };
    entriesById.set(item.id, entry);
    itemsById.set(item.id, item);
    return entry;
  });
  for (const entry of entries) {
    const { item } = entry;
    itemsByLowerCaseName.set(item.name.en.toLowerCase(), item);
    addStationItem(itemsByStationId, item);
    addItemLinks(entry, entriesById);
    if (item.recycle.length > 0)
      entry.recycleValue = computeIngredientValue(item.recycle, itemsById);
    appendValueRow(valueTable, item, entry.recycleValue);
  }

  return {
    items,
    itemsById,
    itemsByLowerCaseName,
    itemsByStationId,
    itemIndexesById: { get: (itemId) => entriesById.get(itemId)?.index },
    linksByInputId: { get: (itemId) => entriesById.get(itemId)?.linksAsInput },
    linksByOutputId: { get: (itemId) => entriesById.get(itemId)?.linksAsOutput },
    recycleValuesById: { get: (itemId) => entriesById.get(itemId)?.recycleValue },
    valueTable,
  };
}

/** Returns the catalog item for `reference`, matched by id and otherwise by English name. */
export function resolveItemReference(reference: ItemReference, index: ItemIndex): Item | undefined {
  return (
    index.itemsById.get(reference.itemId) ??
    index.itemsByLowerCaseName.get(reference.englishName.trim().toLowerCase())
  );
}
