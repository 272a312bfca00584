import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';

type EmptySlotIconProps = { icon: IconName; size: number };

/** A dashed outline in the shape of an `ItemIcon`. */
export function EmptySlotIcon({ icon, size }: EmptySlotIconProps): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-xl border border-dashed border-foreground/30"
      style={{ width: size, height: size }}
    >
      <Icon name={icon} color="muted" />
    </View>
  );
}
