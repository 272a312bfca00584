import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

type SurfaceFadeProps = { height: number };

/** Blends the bottom `height` points of a picture into the card below it. */
export function SurfaceFade({ height }: SurfaceFadeProps): ReactNode {
  const gradientId = useId();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-x-0 -bottom-px"
      style={{ height }}
    >
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={COLORS.surface} stopOpacity={0} />
            <Stop offset={0.6} stopColor={COLORS.surface} stopOpacity={0.75} />
            <Stop offset={0.97} stopColor={COLORS.surface} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
