import type { ReactNode } from 'react';

import { ItemIcon } from '@/components/items/ItemIcon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Item } from '@/types/item';

type GearTileProps = { item: Item };

/** The width follows the name, so that a long word moves the tile to the next row instead of breaking. */
export function GearTile({ item }: GearTileProps): ReactNode {
  const { localizeText } = useLocale();
  const openScreen = useOpenScreen();
  return (
    <Touchable
      onPress={() => openScreen('ItemDetail', { itemId: item.id })}
      className="max-w-[116px] grow items-center gap-1.5 px-0.5"
    >
      <ItemIcon item={item} size={60} />
      <Text variant="micro" maxFontSizeMultiplier={1.15} className="text-center">
        {localizeText(item.name)}
      </Text>
    </Touchable>
  );
}
