import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, COLORS } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'bg-primary', color: 'background' },
  secondary: { classes: 'bg-control', color: 'foreground' },
  destructive: { classes: 'bg-error', color: 'background' },
} satisfies Record<string, { classes: string; color: ColorName }>;

const SIZES = {
  regular: { classes: 'min-h-[52px] rounded-control px-3', textVariant: 'row', iconSize: 20 },
  small: { classes: 'min-h-11 rounded-full px-4', textVariant: 'label', iconSize: 16 },
} as const;

export type ButtonProps = {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  isDisabled = false,
  isLoading = false,
  accessibilityLabel,
  className = '',
}: ButtonProps): ReactNode {
  const { classes: variantClasses, color } = VARIANTS[variant];
  const { classes: sizeClasses, textVariant, iconSize } = SIZES[size];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-1.5 ${variantClasses} ${sizeClasses} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={COLORS[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} size={iconSize} />}
      <Text variant={textVariant} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
