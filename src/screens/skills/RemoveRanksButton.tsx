import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useIsNarrow } from '@/hooks/useIsNarrow';

type RemoveRanksButtonProps = { icon: IconName; accessibilityLabel: string; onPress(): void };

/** On a narrow screen the visible shape is one text line high. The touch target is always 44 pt. */
export function RemoveRanksButton({
  icon,
  accessibilityLabel,
  onPress,
}: RemoveRanksButtonProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} className="h-11 w-11">
      <View
        className={`items-center justify-center rounded-full bg-control ${isNarrow ? 'h-6' : 'h-11'}`}
      >
        <Icon name={icon} size={isNarrow ? 18 : 24} />
      </View>
    </Touchable>
  );
}
