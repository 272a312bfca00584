import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useScreenScrollProps } from '@/hooks/useScreenScrollProps';

type ScreenScrollViewProps = PropsWithChildren<{ ref?: Ref<ScrollView> }>;

/** The scrolling content of a `Screen`, for a bounded number of blocks. */
export function ScreenScrollView({ ref, children }: ScreenScrollViewProps): ReactNode {
  const scrollProps = useScreenScrollProps(SPACING.blockGap);
  return (
    <ScrollView ref={ref} testID="screen-scroll-view" {...scrollProps}>
      <View className="gap-3">{children}</View>
    </ScrollView>
  );
}
