import type { ReactNode } from 'react';

import { ItemIcon } from '@/components/items/ItemIcon';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { useItemSourceIndex } from '@/hooks/useItemSourceIndex';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Item } from '@/types/item';

import { formatPrimarySource } from './farmingText';

type FarmingItemRowProps = {
  item: Item;
  missingQuantity: number;
  /** The subtitle of an item that has no source in the data. */
  fallbackSubtitle?: string;
};

/** A `ListRow` that names the main source of an item and opens its guide. */
export function FarmingItemRow({
  item,
  missingQuantity: quantity,
  fallbackSubtitle,
}: FarmingItemRowProps): ReactNode {
  const locale = useLocale();
  const openScreen = useOpenScreen();
  const sourceIndex = useItemSourceIndex();
  return (
    <ListRow
      title={locale.localizeText(item.name)}
      subtitle={formatPrimarySource(item, sourceIndex, locale) ?? fallbackSubtitle}
      leading={<ItemIcon item={item} />}
      trailing={
        quantity > 0 && (
          <Chip
            color="warning"
            label={locale.t('farming.neededQuantity', { quantity })}
            className="max-w-[96px]"
          />
        )
      }
      onPress={() => openScreen('FarmingGuide', { itemId: item.id })}
    />
  );
}
