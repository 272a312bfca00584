import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipButtonProps = {
  label: string;
  onPress(): void;
  /** `checkbox` and `radio` report `isSelected` to screen readers. */
  role?: 'button' | 'link' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  hasMenu?: boolean;
  isCompact?: boolean;
};

/** A pill for a filter, a toggle or a link. Its touch target is taller than the pill. */
export function ChipButton({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  iconColor,
  hasMenu,
  isCompact = false,
}: ChipButtonProps): ReactNode {
  const isCheckable = role === 'checkbox' || role === 'radio';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 max-w-full justify-center"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center rounded-full border py-1 ${isCompact ? 'gap-1 px-2.5' : 'gap-1.5 px-3'} ${isSelected ? 'border-foreground/30 bg-control' : 'border-raised bg-raised'}`}
      >
        {icon && <Icon name={icon} color={iconColor} size={16} />}
        <Text variant={isCompact ? 'caption' : 'label'} className="shrink">
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={16} />}
      </View>
    </Touchable>
  );
}
