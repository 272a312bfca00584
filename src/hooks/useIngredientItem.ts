import type { Item } from '@/types/item';

import { useCatalog } from './useCatalog';
import { useLocale } from './useLocale';

/** Resolves an ingredient's `itemId`. A currency or an id outside the catalog has a name but no item. */
export function useIngredientItem(itemId: string): { item: Item | undefined; name: string } {
  const { t, localizeText } = useLocale();
  const item = useCatalog().itemsById.get(itemId);
  if (item) return { item, name: localizeText(item.name) };
  if (itemId === 'coins') return { item, name: t('terms.currencies.coins') };
  if (itemId === 'raider_tokens') return { item, name: t('terms.currencies.raiderTokens') };
  return { item, name: t('common.unknownName') };
}
