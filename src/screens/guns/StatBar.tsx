import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TIMING_CONFIG } from '@/constants/motion';
import { COLORS } from '@/constants/theme';
import type { StatValue } from '@/domain/guns/gunStats';

import { getBenefitColor } from './benefitColor';

type StatBarProps = {
  stat: StatValue;
  /** The value that fills the bar, unless `stat` exceeds it. */
  scale: number;
};

/** The base value, followed by the gain or loss. Hidden from screen readers: the row states both. */
export function StatBar({ stat: { baseValue, value, change }, scale }: StatBarProps): ReactNode {
  const percentPerUnit = 100 / Math.max(scale, baseValue, value);
  const basePercent = Math.min(baseValue, value) * percentPerUnit;
  const changePercent = Math.abs(change) * percentPerUnit;
  const baseStyle = useAnimatedStyle(() => ({
    width: withTiming(`${basePercent}%`, TIMING_CONFIG),
  }));
  const changeStyle = useAnimatedStyle(() => ({
    width: withTiming(`${changePercent}%`, TIMING_CONFIG),
  }));
  return (
    <View aria-hidden className="h-1.5 flex-row overflow-hidden rounded-full bg-foreground/10">
      <Animated.View
        testID="stat-bar-base"
        style={[{ backgroundColor: COLORS.foreground }, baseStyle]}
      />
      <Animated.View
        testID="stat-bar-change"
        style={[{ backgroundColor: COLORS[getBenefitColor(change >= 0)] }, changeStyle]}
      />
    </View>
  );
}
