import type { ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, type ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ChipProps = { label: string; color: ColorName; icon?: IconName; className?: string };

export function Chip({ label, color, icon, className = '' }: ChipProps): ReactNode {
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-2 py-1 ${className}`}
      style={{ backgroundColor: applyOpacity(color, 0.14) }}
    >
      {icon && <Icon name={icon} color={color} size={14} />}
      <Text variant="caption" color={color} className="shrink" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}
