import type { Ingredient, Item } from '@/types/item';
import type { IdentifiedRecord } from '@/types/record';

import { createSampleProjects } from '../../dev/sample/hideout';

export const NOW_MS = Date.parse('2026-11-03T06:00:00Z');

export const SAMPLE_PROJECTS = createSampleProjects(NOW_MS);

export function getRecord<T extends IdentifiedRecord>(records: T[], id: string): T {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) {
    throw new Error(`No record has the id "${id}"`);
  }
  return record;
}

export function getItemIds(ingredients: Ingredient[]): string[] {
  return ingredients.map(({ itemId }) => itemId);
}

export function listLinkedItemIds(item: Item): string[] {
  const ingredients = [
    ...(item.recipe?.ingredients ?? []),
    ...(item.research?.cost ?? []),
    ...item.upgrades.flatMap((upgrade) => upgrade.cost),
    ...item.recycle,
    ...item.salvage,
    ...item.repair,
  ];
  return [...getItemIds(ingredients), ...item.upgrades.map((upgrade) => upgrade.toItemId)];
}
