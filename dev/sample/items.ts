import type { Item, StatLabel } from '@/types/item';

import ammunition from './data/items/ammunition.json';
import attachments from './data/items/attachments.json';
import equipment from './data/items/equipment.json';
import furniture from './data/items/furniture.json';
import keys from './data/items/keys.json';
import machineParts from './data/items/machineParts.json';
import materials from './data/items/materials.json';
import miscellaneous from './data/items/miscellaneous.json';
import nature from './data/items/nature.json';
import quickUse from './data/items/quickUse.json';
import recyclables from './data/items/recyclables.json';
import research from './data/items/research.json';
import trinkets from './data/items/trinkets.json';
import weaponFamilies from './data/items/weaponFamilies.json';
import statLabels from './data/statLabels.json';
import {
  type ItemRow,
  itemRowSchema,
  type WeaponFamilyRow,
  weaponFamilyRowSchema,
} from './itemSchemas';
import { createBlueprintPicture, createGlyphPicture } from './pictures';
import { localizedTextSchema } from './schemas';

function createItem({ icon, palette, blueprint, recipe, ...fields }: ItemRow): Item {
  return {
    ...fields,
    iconUrl: createGlyphPicture(icon, palette),
    recipe: recipe && { ...recipe, requiresBlueprint: blueprint !== undefined },
    upgrades: [],
  };
}

function getWeaponTierId(familyId: string, numeral: string): string {
  return `${familyId}_${numeral.toLowerCase()}`;
}

function createWeaponTiers({ tiers, ...family }: WeaponFamilyRow): Item[] {
  const familyItem = createItem(family);
  return tiers.map((tier, tierIndex) => {
    const nextTier = tiers[tierIndex + 1];
    return {
      ...familyItem,
      id: getWeaponTierId(family.id, tier.numeral),
      name: { en: `${family.name.en} ${tier.numeral}` },
      sellValue: tier.sellValue,
      stats: { ...family.stats, ...tier.stats },
      recipe: tierIndex === 0 ? familyItem.recipe : undefined,
      upgrades: nextTier
        ? [{ toItemId: getWeaponTierId(family.id, nextTier.numeral), cost: nextTier.upgradeCost }]
        : [],
      recycle: tier.recycle,
      salvage: tier.salvage,
      repair: tier.repair,
    };
  });
}

/** Returns the blueprint item for `row`, or `undefined` when its recipe requires none. */
function createBlueprint(row: ItemRow): Item | undefined {
  if (!row.blueprint) {
    return undefined;
  }
  return {
    id: `${row.id}_blueprint`,
    name: { en: `${row.name.en} Blueprint` },
    description: { en: `Bring it home and study it to learn the ${row.name.en} recipe for good.` },
    category: 'Blueprint',
    rarity: row.rarity,
    stats: {},
    sellValue: row.blueprint.sellValue,
    stackSize: 1,
    weightKg: 0.1,
    iconUrl: createBlueprintPicture(row.icon),
    research: row.blueprint.research,
    upgrades: [],
    recycle: [],
    salvage: [],
    repair: [],
    lootZones: row.blueprint.research ? [] : ['Raider', 'Security'],
  };
}

const ITEM_ROWS = itemRowSchema
  .array()
  .parse([
    ...materials,
    ...machineParts,
    ...recyclables,
    ...trinkets,
    ...nature,
    ...quickUse,
    ...ammunition,
    ...equipment,
    ...attachments,
    ...keys,
    ...research,
    ...furniture,
    ...miscellaneous,
  ]);

const WEAPON_FAMILY_ROWS = weaponFamilyRowSchema.array().parse(weaponFamilies);

export const SAMPLE_ITEMS: Item[] = [
  ...ITEM_ROWS.map(createItem),
  ...WEAPON_FAMILY_ROWS.flatMap(createWeaponTiers),
  ...[...ITEM_ROWS, ...WEAPON_FAMILY_ROWS].flatMap((row) => createBlueprint(row) ?? []),
];

export const SAMPLE_STAT_LABELS: StatLabel[] = localizedTextSchema
  .array()
  .parse(statLabels)
  .map((name) => ({ id: name.en, name }));
