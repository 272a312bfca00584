import { type ReactNode, useId } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Circle, Defs, RadialGradient, Stop, Svg } from 'react-native-svg';

import { TIMING_CONFIG } from '@/constants/motion';
import { COLORS } from '@/constants/theme';
import type { Point } from '@/types/geometry';

const RADIUS = 130;

/** The glow behind the centre item. It moves to each new position of that item. */
export function CenterGlow({ x, y }: Point): ReactNode {
  const gradientId = useId();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, TIMING_CONFIG) },
      { translateY: withTiming(y, TIMING_CONFIG) },
    ],
  }));
  return (
    <Animated.View style={[{ position: 'absolute', left: -RADIUS, top: -RADIUS }, positionStyle]}>
      <Svg width={2 * RADIUS} height={2 * RADIUS}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={COLORS.primary} stopOpacity={0.34} />
            <Stop offset={0.5} stopColor={COLORS.primary} stopOpacity={0.09} />
            <Stop offset={1} stopColor={COLORS.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}
