import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TIMING_CONFIG } from '@/constants/motion';
import { applyOpacity } from '@/constants/theme';

type SlidingIndicatorProps = { selectedIndex: number; segmentCount: number; borderRadius: number };

/** Highlights one of the equally wide segments of its parent, and slides when the selection changes. */
export function SlidingIndicator({
  selectedIndex,
  segmentCount,
  borderRadius,
}: SlidingIndicatorProps): ReactNode {
  const widthPercent = 100 / segmentCount;
  const positionStyle = useAnimatedStyle(() => ({
    left: withTiming(`${selectedIndex * widthPercent}%`, TIMING_CONFIG),
  }));
  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          top: 0,
          bottom: 0,
          width: `${widthPercent}%`,
          borderRadius,
          backgroundColor: applyOpacity('foreground', 0.12),
        },
        positionStyle,
      ]}
    />
  );
}
