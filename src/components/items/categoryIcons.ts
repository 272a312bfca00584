import type { IconName } from '../ui/Icon';

const CATEGORY_ICONS = new Map<string, IconName>([
  ['Ammunition', 'ammunition'],
  ['Assault Rifle', 'pistol'],
  ['Augment', 'bag-personal'],
  ['Basic Material', 'nut'],
  ['Battle Rifle', 'pistol'],
  ['Blueprint', 'floor-plan'],
  ['Design', 'pencil-ruler'],
  ['Hand Cannon', 'pistol'],
  ['Key', 'key-variant'],
  ['LMG', 'pistol'],
  ['Modification', 'magazine-rifle'],
  ['Nature', 'leaf'],
  ['Outpost Furniture', 'sofa-single'],
  ['Outpost Room', 'home-variant'],
  ['Pistol', 'pistol'],
  ['Quick Use', 'lightning-bolt'],
  ['Recyclable', 'recycle'],
  ['Refined Material', 'cog'],
  ['Research', 'flask'],
  ['Shield', 'shield'],
  ['Shotgun', 'pistol'],
  ['SMG', 'pistol'],
  ['Sniper Rifle', 'crosshairs'],
  ['Special', 'rocket-launch'],
  ['Stencil', 'spray'],
  ['Topside Material', 'layers-triple'],
  ['Trinket', 'diamond-stone'],
]);

export function getCategoryIcon(category: string): IconName {
  return CATEGORY_ICONS.get(category) ?? 'cube-outline';
}
