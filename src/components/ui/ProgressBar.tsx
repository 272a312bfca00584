import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TIMING_CONFIG } from '@/constants/motion';
import { type ColorName, COLORS } from '@/constants/theme';

type ProgressBarProps = { value: number; total: number; color?: ColorName; className?: string };

/** Hidden from screen readers: the adjacent text states the numbers. */
export function ProgressBar({
  value,
  total,
  color = 'primary',
  className = '',
}: ProgressBarProps): ReactNode {
  const percent = total > 0 ? clamp((value / total) * 100, 0, 100) : 0;
  // At exactly -100%, rounding can leave one pixel of the fill visible.
  const offsetPercent = percent > 0 ? percent - 100 : -101;
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(`${offsetPercent}%`, TIMING_CONFIG) }],
  }));
  return (
    <View
      aria-hidden
      className={`h-1.5 overflow-hidden rounded-full bg-foreground/10 ${className}`}
    >
      <Animated.View
        style={[{ height: '100%', borderRadius: 3, backgroundColor: COLORS[color] }, fillStyle]}
      />
    </View>
  );
}
