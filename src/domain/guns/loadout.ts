import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';

import type { GunLoadout, Weapon } from '@/types/weapon';
import { setEntry } from '@/utils/collections';

import type { CatalogAttachment, CatalogWeapon, GunCatalog } from './gunCatalog';

/** From the front of the weapon to the back. */
const SLOT_ORDER = ['muzzle', 'grip', 'magazine', 'stock'];

export const EMPTY_LOADOUT: GunLoadout = { attachments: {} };

/** `removed` and `incompatible` arise when a patch changes the data behind a stored loadout. */
export type ResolvedSlot = { id: string } & (
  | { status: 'empty'; attachmentId?: undefined; attachment?: undefined }
  | { status: 'removed'; attachmentId: string; attachment?: undefined }
  | { status: 'fitted' | 'incompatible'; attachmentId: string; attachment: CatalogAttachment }
);

export type ResolvedLoadout = {
  /** `undefined` when no weapon is selected or a patch removed it. */
  weapon: CatalogWeapon | undefined;
  slots: ResolvedSlot[];
  /** The attachments that count towards stats, weight and materials. */
  fittedAttachments: CatalogAttachment[];
};

function listCompatibleIds(weapon: Weapon, slotId: string): string[] {
  return weapon.slots.find(({ id }) => id === slotId)?.attachmentIds ?? [];
}

export function listCompatibleAttachments(
  weapon: Weapon,
  slotId: string,
  { attachmentsById }: GunCatalog,
): CatalogAttachment[] {
  return listCompatibleIds(weapon, slotId).flatMap((id) => attachmentsById.get(id) ?? []);
}

export function countAttachments({ attachments }: GunLoadout): number {
  return Object.keys(attachments).length;
}

/** Selects `weapon` and keeps the attachments that fit it. */
export function setWeapon(loadout: GunLoadout, weapon: Weapon): GunLoadout {
  return {
    weaponId: weapon.id,
    attachments: pickBy(loadout.attachments, (attachmentId, slotId) =>
      listCompatibleIds(weapon, slotId).includes(attachmentId),
    ),
  };
}

/** An `attachmentId` of `undefined` empties the slot. */
export function setAttachment(
  loadout: GunLoadout,
  slotId: string,
  attachmentId: string | undefined,
): GunLoadout {
  return { ...loadout, attachments: setEntry(loadout.attachments, slotId, attachmentId) };
}

function getSlotIndex(slotId: string): number {
  return SLOT_ORDER.includes(slotId) ? SLOT_ORDER.indexOf(slotId) : SLOT_ORDER.length;
}

/** Looks up the ids of `loadout`. A filled slot is listed even when the weapon no longer has it. */
export function resolveLoadout(loadout: GunLoadout, catalog: GunCatalog): ResolvedLoadout {
  const weapon = loadout.weaponId ? catalog.weaponsById.get(loadout.weaponId) : undefined;

  function resolveSlot(id: string): ResolvedSlot {
    const attachmentId = loadout.attachments[id];
    if (attachmentId === undefined) return { id, status: 'empty' };
    const attachment = catalog.attachmentsById.get(attachmentId);
    if (!attachment) return { id, status: 'removed', attachmentId };
    const isIncompatible = weapon && !listCompatibleIds(weapon, id).includes(attachmentId);
    return { id, status: isIncompatible ? 'incompatible' : 'fitted', attachmentId, attachment };
  }

  const slotIds = union(
    weapon?.slots.map(({ id }) => id),
    Object.keys(loadout.attachments),
  );
  const slots = sortBy(slotIds, getSlotIndex).map(resolveSlot);
  return {
    weapon,
    slots,
    fittedAttachments: slots.flatMap((slot) => (slot.status === 'fitted' ? slot.attachment : [])),
  };
}
