import type { ReactNode } from 'react';

import { ItemIcon } from '@/components/items/ItemIcon';
import { DemandChip } from '@/components/keep/DemandChip';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { ItemSourceIndex } from '@/domain/farming/farmingIndex';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Item } from '@/types/item';

import { formatPrimarySource } from './farmingText';

type FarmingItemRowProps = {
  item: Item;
  sourceIndex: ItemSourceIndex;
  /** The subtitle of an item that has no source in the data. */
  fallbackSubtitle?: string;
};

/** A `ListRow` that names the main source of an item and opens its guide. */
export function FarmingItemRow({
  item,
  sourceIndex,
  fallbackSubtitle,
}: FarmingItemRowProps): ReactNode {
  const locale = useLocale();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const sourceText = formatPrimarySource(item, sourceIndex, locale) ?? fallbackSubtitle;
  return (
    <ListRow
      title={locale.localizeText(item.name)}
      subtitle={
        <>
          {sourceText !== undefined && <Text variant="secondary">{sourceText}</Text>}
          {isNarrow && <DemandChip item={item} className="mt-1 self-start" />}
        </>
      }
      leading={<ItemIcon item={item} />}
      trailing={!isNarrow && <DemandChip item={item} />}
      onPress={() => openScreen('FarmingGuide', { itemId: item.id })}
    />
  );
}
