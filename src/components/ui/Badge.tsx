import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

type BadgeProps = { label: string };

/** A count on the top right corner of its parent. */
export function Badge({ label }: BadgeProps): ReactNode {
  return (
    <View className="absolute -right-2 -top-2 h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-background bg-control px-1">
      <Text variant="micro" isNumeric allowFontScaling={false} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
