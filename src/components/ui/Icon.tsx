import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { type ColorName, COLORS } from '@/constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, size = 22, color = 'foreground' }: IconProps): ReactNode {
  return <MaterialCommunityIcons name={name} size={size} color={COLORS[color]} aria-hidden />;
}
