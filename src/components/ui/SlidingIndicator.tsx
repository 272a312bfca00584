import sum from 'lodash/sum';
import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TIMING_CONFIG } from '@/constants/motion';
import { applyOpacity } from '@/constants/theme';

type SlidingIndicatorProps = {
  selectedIndex: number;
  segmentWeights: number[];
  borderRadius: number;
};

/** Highlights the selected segment of its parent. Segment widths are proportional to `segmentWeights`. */
export function SlidingIndicator({
  selectedIndex,
  segmentWeights,
  borderRadius,
}: SlidingIndicatorProps): ReactNode {
  const percentPerWeight = 100 / sum(segmentWeights);
  const leftPercent = sum(segmentWeights.slice(0, selectedIndex)) * percentPerWeight;
  const widthPercent = (segmentWeights[selectedIndex] ?? 0) * percentPerWeight;
  const positionStyle = useAnimatedStyle(() => ({
    left: withTiming(`${leftPercent}%`, TIMING_CONFIG),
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
