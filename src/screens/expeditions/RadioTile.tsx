import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { applyOpacity, type ColorName } from '@/constants/theme';

type RadioTileProps = {
  label: string;
  color: ColorName;
  icon?: IconName;
  /** A picture behind the label. The label stays white on it, for contrast. */
  background?: ReactNode;
  isSelected: boolean;
  onPress(): void;
};

/** One option of a radio group that is laid out in two columns. */
export function RadioTile({
  label,
  color,
  icon,
  background,
  isSelected,
  onPress,
}: RadioTileProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="min-h-12 grow basis-2/5 flex-row items-center justify-center gap-2 overflow-hidden rounded-control border-2 px-2 py-1.5"
      style={{
        borderColor: applyOpacity(color, isSelected ? 1 : 0),
        backgroundColor: isSelected ? applyOpacity(color, 0.14) : applyOpacity('foreground', 0.1),
      }}
    >
      {background}
      {icon && <Icon name={icon} color={isSelected ? color : 'muted'} size={20} />}
      <Text
        variant="label"
        color={isSelected && !background ? color : 'foreground'}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
