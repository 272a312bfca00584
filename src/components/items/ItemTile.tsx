import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import type { Item } from '@/types/item';

import { ItemIcon } from './ItemIcon';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type ItemTileProps = { item: Item; quantity?: number; onPress(): void };

/** An item's picture above its name, a quarter of a wrapping row wide. */
export function ItemTile({ item, quantity, onPress }: ItemTileProps): ReactNode {
  const { formatNumber, localizeText } = useLocale();
  return (
    <Touchable onPress={() => onPress()} className="w-1/4 items-center gap-1.5 px-0.5">
      <View>
        <ItemIcon item={item} size={60} />
        {quantity !== undefined && <Badge label={formatNumber(quantity)} />}
      </View>
      <Text variant="micro" maxFontSizeMultiplier={1.15} className="max-w-full text-center">
        {localizeText(item.name)}
      </Text>
    </Touchable>
  );
}
