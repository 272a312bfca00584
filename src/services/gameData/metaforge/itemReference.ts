import type { ItemReference } from '@/types/item';

/**
 * MetaForge writes most catalog ids with hyphens. The rest differ altogether, and
 * `resolveItemReference` joins those by `englishName`.
 */
export function mapItemReference(wireItem: { id: string; name: string }): ItemReference {
  return { itemId: wireItem.id.replaceAll('-', '_'), englishName: wireItem.name };
}
