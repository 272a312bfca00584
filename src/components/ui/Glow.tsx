import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { type ColorName, COLORS } from '@/constants/theme';

/** `centerX`, `centerY` and `radius` are percentages of the parent's size. */
type GlowProps = {
  color: ColorName;
  opacity?: number;
  centerX?: number;
  centerY?: number;
  radius?: number;
};

/** A radial gradient that fills its parent, behind the siblings that follow it. */
export function Glow({
  color,
  opacity = 0.25,
  centerX = 50,
  centerY = 50,
  radius = 50,
}: GlowProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={`${centerX}%`}
            cy={`${centerY}%`}
            fx={`${centerX}%`}
            fy={`${centerY}%`}
            r={`${radius}%`}
          >
            <Stop offset={0} stopColor={COLORS[color]} stopOpacity={opacity} />
            <Stop offset={0.5} stopColor={COLORS[color]} stopOpacity={opacity * 0.35} />
            <Stop offset={1} stopColor={COLORS[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
