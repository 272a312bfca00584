import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '@/types/geometry';

export const TOUCH_TARGET_SIZE = 44;

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});

type MapAnchorProps = PropsWithChildren<{
  position: Point;
  scale: SharedValue<number>;
  /** The side of the square that holds the children, in screen points. */
  size?: number;
}>;

/** Centres its children on a map position and inverts the map's scale, so their size is constant. */
export function MapAnchor({
  position: { x, y },
  scale,
  size = TOUCH_TARGET_SIZE,
  children,
}: MapAnchorProps): ReactNode {
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 / scale.get() }] }));
  const frame = { left: x - size / 2, top: y - size / 2, width: size, height: size };
  return <Animated.View style={[styles.anchor, frame, scaleStyle]}>{children}</Animated.View>;
}
