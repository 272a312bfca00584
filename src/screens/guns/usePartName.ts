import { useCatalog } from '@/hooks/useCatalog';
import { useLastKnownName } from '@/hooks/useLastKnownName';
import { useLocale } from '@/hooks/useLocale';

/** Returns the name of a weapon or attachment, also after its removal; "Empty" without an `itemId`. */
export function usePartName(itemId: string | undefined): string {
  const { t, localizeText } = useLocale();
  const { itemsById } = useCatalog();
  const lastKnownName = useLastKnownName('item', itemId ?? '');
  if (itemId === undefined) return t('guns.emptySlot');
  const item = itemsById.get(itemId);
  return item ? localizeText(item.name) : (lastKnownName ?? t('common.unknownName'));
}
