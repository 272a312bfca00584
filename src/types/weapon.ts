/** The figures of a weapon without attachments; its tier and perks are already applied. */
export type WeaponStats = {
  /** Per shot, summed over its projectiles. Absent for launchers, whose damage is unlisted. */
  damage?: number;
  magazineSize: number;
  /** Rounds per minute. */
  fireRate: number;
};

export type WeaponSlot = { id: string; attachmentIds: string[] };

export type Weapon = {
  /** The weapon's item id. */
  id: string;
  /** Shared by all tiers and amplified variants of one weapon. */
  familyId: string;
  /** Starts at 1. Absent for an amplified variant. */
  tier?: number;
  stats: WeaponStats;
  /** Damage multiplier against enemy armor. Absent when the source lists none. */
  armorMultiplier?: number;
  ammoItemId?: string;
  slots: WeaponSlot[];
};

export type StatModifier = {
  /** A key of `WeaponStats`, or the id of a stat that has no base value, such as `noise`. */
  statId: string;
  /** Negative for a decrease. */
  amount: number;
  unit: 'flat' | 'percent';
  isBenefit: boolean;
};

export type Attachment = {
  /** The attachment's item id. */
  id: string;
  modifiers: StatModifier[];
};

/** The content of a gun build. */
export type GunLoadout = {
  weaponId?: string;
  /** Attachment id by slot id. */
  attachments: Record<string, string>;
};
