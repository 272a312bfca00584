import sortBy from 'lodash/sortBy';

import type { Item } from '@/types/item';
import type { IdentifiedRecord } from '@/types/record';
import type { Attachment, Weapon, WeaponStats } from '@/types/weapon';
import { indexById } from '@/utils/collections';

/** A few outliers, such as a weapon with 19 projectiles, would otherwise flatten every other bar. */
const SCALE_PERCENTILE = 0.95;

export type CatalogWeapon = Weapon & { item: Item };

export type CatalogAttachment = Attachment & { item: Item };

export type GunCatalog = {
  /** By category, then family. */
  weapons: readonly CatalogWeapon[];
  weaponsById: ReadonlyMap<string, CatalogWeapon>;
  attachmentsById: ReadonlyMap<string, CatalogAttachment>;
  /** The value that fills the bar of each stat. */
  statScales: Required<WeaponStats>;
};

function joinItems<T extends IdentifiedRecord>(
  records: readonly T[],
  itemsById: ReadonlyMap<string, Item>,
): (T & { item: Item })[] {
  return records.flatMap((record) => {
    const item = itemsById.get(record.id);
    return item ? [{ ...record, item }] : [];
  });
}

function computeStatScale(weapons: readonly Weapon[], statId: keyof WeaponStats): number {
  const values = sortBy(weapons.flatMap(({ stats }) => stats[statId] ?? []));
  return values[Math.floor(values.length * SCALE_PERCENTILE)] ?? 0;
}

/** Joins `weapons` and `attachments` to their items; a record without an item is omitted. */
export function buildGunCatalog(
  weapons: readonly Weapon[],
  attachments: readonly Attachment[],
  itemsById: ReadonlyMap<string, Item>,
): GunCatalog {
  const catalogWeapons = sortBy(joinItems(weapons, itemsById), ['item.category', 'familyId']);
  return {
    weapons: catalogWeapons,
    weaponsById: indexById(catalogWeapons),
    attachmentsById: indexById(joinItems(attachments, itemsById)),
    statScales: {
      damage: computeStatScale(weapons, 'damage'),
      magazineSize: computeStatScale(weapons, 'magazineSize'),
      fireRate: computeStatScale(weapons, 'fireRate'),
    },
  };
}
