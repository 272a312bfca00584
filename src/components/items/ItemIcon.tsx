import memoize from 'lodash/memoize';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, COLORS } from '@/constants/theme';
import type { Item, Rarity } from '@/types/item';

import { getCategoryIcon } from './categoryIcons';
import { Icon } from '../ui/Icon';
import { Picture } from '../ui/Picture';

// Shared by all icons, so that a row does not have its shadow and colours parsed for each new item.
const getStyles = memoize(
  (rarity: Rarity, size: number) =>
    StyleSheet.create({
      tile: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        width: size,
        height: size,
        backgroundColor: COLORS.raised,
        borderWidth: 1,
        borderRadius: size * 0.27,
        borderColor: applyOpacity(rarity, 0.35),
        boxShadow: `inset ${size / 5}px ${-size / 5}px ${size / 2}px ${applyOpacity(rarity, 0.24)}`,
      },
      picture: { width: size * 0.82, height: size * 0.82 },
    }),
  (rarity, size) => `${rarity}:${size}`,
);

type ItemIconProps = {
  /** `undefined` for an item that is not in the catalog. */
  item: Pick<Item, 'category' | 'rarity' | 'iconUrl'> | undefined;
  size?: number;
};

/** The item's picture, or its category glyph, on a tile tinted by rarity. */
export function ItemIcon({ item, size = 40 }: ItemIconProps): ReactNode {
  const rarity = item?.rarity ?? 'common';
  const styles = getStyles(rarity, size);
  return (
    <View style={styles.tile}>
      <Picture
        url={item?.iconUrl}
        contentFit="contain"
        style={styles.picture}
        fallback={
          <View testID="item-fallback-glyph">
            <Icon
              name={getCategoryIcon(item?.category ?? '')}
              color={rarity}
              size={Math.round(size / 2)}
            />
          </View>
        }
      />
    </View>
  );
}
