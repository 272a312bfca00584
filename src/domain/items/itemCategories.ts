import type { Item } from '@/types/item';

const GEAR_CATEGORIES = new Set([
  'Ammunition',
  'Assault Rifle',
  'Augment',
  'Battle Rifle',
  'Hand Cannon',
  'LMG',
  'Modification',
  'Pistol',
  'Quick Use',
  'Shield',
  'Shotgun',
  'SMG',
  'Sniper Rifle',
  'Special',
]);

/** Returns true for an item that the player equips or uses in a raid. */
export function isGear({ category }: Item): boolean {
  return GEAR_CATEGORIES.has(category);
}

export function isBlueprint({ category }: Item): boolean {
  return category === 'Blueprint' || category === 'Design';
}

export function isKey({ category }: Item): boolean {
  return category === 'Key';
}
