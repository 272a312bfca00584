import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '@/constants/theme';
import type { Item } from '@/types/item';

import { getCategoryIcon } from './categoryIcons';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';

type ItemIconProps = {
  /** `undefined` for an item that is not in the catalog. */
  item: Pick<Item, 'category' | 'rarity' | 'iconUrl'> | undefined;
  size?: number;
};

/** The item's picture, or its category glyph, on a tile tinted by rarity. */
export function ItemIcon({ item, size = 40 }: ItemIconProps): ReactNode {
  const color = item?.rarity ?? 'common';
  return (
    <View
      className="items-center justify-center overflow-hidden border bg-raised"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.27,
        borderColor: applyOpacity(color, 0.35),
        boxShadow: `inset ${size / 5}px ${-size / 5}px ${size / 2}px ${applyOpacity(color, 0.24)}`,
      }}
    >
      <Picture
        url={item?.iconUrl}
        contentFit="contain"
        style={{ width: size * 0.82, height: size * 0.82 }}
        fallback={
          <View testID="item-fallback-glyph">
            <Icon
              name={getCategoryIcon(item?.category ?? '')}
              color={color}
              size={Math.round(size / 2)}
            />
          </View>
        }
      />
    </View>
  );
}
