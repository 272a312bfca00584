import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

/** A titled block. The header's touch height overlaps part of the gap above it. */
export function Section({
  children,
  ...headerProps
}: PropsWithChildren<SectionHeaderProps>): ReactNode {
  return (
    <View className="-mt-2">
      <SectionHeader {...headerProps} />
      <View className="gap-2">{children}</View>
    </View>
  );
}
