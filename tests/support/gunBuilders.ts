import {
  buildGunCatalog,
  type CatalogAttachment,
  type CatalogWeapon,
} from '@/domain/guns/gunCatalog';
import type { StatModifier } from '@/types/weapon';
import { indexById } from '@/utils/collections';

import { createItem } from './builders';

export function createWeapon(id: string, fields: Partial<CatalogWeapon> = {}): CatalogWeapon {
  return {
    id,
    familyId: id,
    tier: 1,
    stats: { damage: 10, magazineSize: 20, fireRate: 600 },
    slots: [],
    item: createItem(id),
    ...fields,
  };
}

export function createAttachment(
  id: string,
  fields: Partial<CatalogAttachment> = {},
): CatalogAttachment {
  return { id, modifiers: [], item: createItem(id), ...fields };
}

export function createModifier(
  statId: string,
  amount: number,
  fields: Partial<StatModifier> = {},
): StatModifier {
  return { statId, amount, unit: 'percent', isBenefit: true, ...fields };
}

export function createGunCatalog(weapons: CatalogWeapon[], attachments: CatalogAttachment[] = []) {
  const items = [...weapons, ...attachments].map(({ item }) => item);
  return buildGunCatalog(weapons, attachments, indexById(items));
}
