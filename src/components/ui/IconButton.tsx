import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorName;
  className?: string;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  className = '',
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
    >
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}
