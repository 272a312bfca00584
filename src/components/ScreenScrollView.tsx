import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useScreenScrollProps } from '@/hooks/useScreenScrollProps';

const SCROLL_THROTTLE_MS = 16;

type ScreenScrollViewProps = PropsWithChildren<{
  /** The first block of a detail screen, which names its record. */
  hero?: ReactNode;
  /** Lets the screen show the record's name in its header while `hero` is scrolled out of view. */
  onHeroVisibilityChange?(isVisible: boolean): void;
}>;

/** The scrolling content of a `Screen`, for a bounded number of blocks. */
export function ScreenScrollView({
  hero,
  onHeroVisibilityChange,
  children,
}: ScreenScrollViewProps): ReactNode {
  const scrollProps = useScreenScrollProps(SPACING.blockGap);
  const heroHeightRef = useRef(0);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    onHeroVisibilityChange?.(nativeEvent.contentOffset.y <= heroHeightRef.current);
  }

  return (
    <ScrollView
      testID="screen-scroll-view"
      onScroll={handleScroll}
      scrollEventThrottle={SCROLL_THROTTLE_MS}
      {...scrollProps}
    >
      <View className="gap-3">
        {hero !== undefined && (
          <View
            onLayout={({ nativeEvent }) => {
              heroHeightRef.current = nativeEvent.layout.height;
            }}
          >
            {hero}
          </View>
        )}
        {children}
      </View>
    </ScrollView>
  );
}
