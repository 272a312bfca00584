import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getDistance } from '@/domain/maps/geometry';
import type { Point } from '@/types/geometry';

const THICKNESS = 5;

type RouteSegmentProps = { start: Point; end: Point; scale: SharedValue<number> };

/** A line of constant thickness. It is a view, because Android rasterizes an SVG at its full size. */
export function RouteSegment({ start, end, scale }: RouteSegmentProps): ReactNode {
  const length = getDistance(start, end);
  const rotate = `${Math.atan2(end.y - start.y, end.x - start.x)}rad`;
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ rotate }, { scaleY: 1 / scale.get() }],
  }));
  const frame = {
    left: (start.x + end.x - length) / 2,
    top: (start.y + end.y - THICKNESS) / 2,
    width: length,
    height: THICKNESS,
  };
  return (
    <Animated.View style={[{ position: 'absolute' }, frame, transformStyle]}>
      <View className="flex-1 border-y border-background bg-foreground" />
    </Animated.View>
  );
}
