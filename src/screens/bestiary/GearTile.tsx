import type { ReactNode } from 'react';

import { ItemIcon } from '@/components/items/ItemIcon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Item } from '@/types/item';
import { estimateWordWidth } from '@/utils/estimateWordWidth';

const ICON_SIZE = 60;
const NAME_FONT_SIZE = 11;
const HORIZONTAL_PADDING = 4;

type GearTileProps = { item: Item };

/** At least as wide as its longest word, so that the row of tiles wraps instead of the word. */
export function GearTile({ item }: GearTileProps): ReactNode {
  const { localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const name = localizeText(item.name);
  const wordWidth = estimateWordWidth(name) * NAME_FONT_SIZE;
  const contentWidth = Math.max(ICON_SIZE, wordWidth);
  return (
    <Touchable
      onPress={() => openScreen('ItemDetail', { itemId: item.id })}
      className="flex-1 items-center gap-1.5"
      style={{ minWidth: contentWidth + HORIZONTAL_PADDING }}
    >
      <ItemIcon item={item} size={ICON_SIZE} />
      <Text variant="micro" maxFontSizeMultiplier={1.15} className="text-center">
        {name}
      </Text>
    </Touchable>
  );
}
