import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

type IconTileProps = { icon: IconName; color: ColorName; size?: number };

export function IconTile({ icon, color, size = 40 }: IconTileProps): ReactNode {
  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: applyOpacity(color, 0.14),
      }}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
}
