import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { appendToList } from '@/utils/collections';

import type { CatalogWeapon } from './gunCatalog';

const TIER_NUMERAL_PATTERN = / ([IVX]+)$/;
const PERK_SEPARATOR = ' · ';

export type WeaponFamily = {
  id: string;
  /** The lowest tier, which supplies the family's name and picture. */
  baseWeapon: CatalogWeapon;
  /** In ascending order. */
  tiers: CatalogWeapon[];
  amplifiedVariants: CatalogWeapon[];
};

type WeaponNameParts = {
  /** The name without its perks. */
  title: string;
  familyName: string;
  tierNumeral?: string;
  perkNames?: string;
};

/** Splits a name such as `Rattler II` or `Amplified Rattler · Drum Mag`, in any language. */
export function parseWeaponName(name: string): WeaponNameParts {
  const [title = name, perkNames] = name.split(PERK_SEPARATOR);
  const [familyName = title, tierNumeral] = title.split(TIER_NUMERAL_PATTERN);
  return { title, familyName, tierNumeral, perkNames };
}

/** Families keep the order of their first weapon in `weapons`. */
export function groupWeaponFamilies(weapons: readonly CatalogWeapon[]): WeaponFamily[] {
  const weaponsByFamilyId = new Map<string, CatalogWeapon[]>();
  for (const weapon of weapons) appendToList(weaponsByFamilyId, weapon.familyId, weapon);

  return Array.from(weaponsByFamilyId, ([id, familyWeapons]) => {
    const sortedWeapons = sortBy(familyWeapons, ['tier', 'id']);
    const [tiers, amplifiedVariants] = partition(sortedWeapons, ({ tier }) => tier !== undefined);
    return { id, baseWeapon: sortedWeapons[0]!, tiers, amplifiedVariants };
  });
}
