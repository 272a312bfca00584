/** `id` is the weapon's item id. */
export type Weapon = { id: string; armorMultiplier?: number };

/** `id` is the attachment's item id. */
export type Attachment = { id: string };
