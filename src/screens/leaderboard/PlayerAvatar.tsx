import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { applyOpacity, type ColorName, COLORS } from '@/constants/theme';

const SIZES = {
  small: { classes: 'h-9 w-9', textVariant: 'label' },
  medium: { classes: 'h-14 w-14 border-2', textVariant: 'title' },
  large: { classes: 'h-[72px] w-[72px] border-2', textVariant: 'hero' },
} as const;

type PlayerAvatarProps = {
  /** `undefined` for a vacant position. */
  player: string | undefined;
  color: ColorName;
  size: keyof typeof SIZES;
};

export function PlayerAvatar({ player, color, size }: PlayerAvatarProps): ReactNode {
  const { classes, textVariant } = SIZES[size];
  // Destructuring reads a whole code point, so an emoji is not split.
  const [initial] = player ?? '';
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${classes}`}
      style={{
        backgroundColor: applyOpacity(color, initial ? 0.14 : 0.06),
        borderColor: initial ? COLORS[color] : applyOpacity(color, 0.5),
        borderStyle: initial ? 'solid' : 'dashed',
      }}
    >
      {initial ? (
        <Text variant={textVariant} color={color} allowFontScaling={false}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="account" color={color} size={28} />
      )}
    </View>
  );
}
