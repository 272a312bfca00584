import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useLocale } from '@/hooks/useLocale';

const PULSE_DURATION_MS = 800;

/** Pulses its children, which are blank shapes in the layout of the content that is loading. */
export function Skeleton({ children }: PropsWithChildren): ReactNode {
  const { t } = useLocale();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ flexShrink: 1, overflow: 'hidden' }, pulseStyle]}
    >
      <View className="gap-2 px-4 pt-3">{children}</View>
    </Animated.View>
  );
}
