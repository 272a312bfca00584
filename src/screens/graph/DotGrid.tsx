import { type ReactNode, useId } from 'react';
import { Circle, Defs, Pattern, Rect, Svg } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import type { Size } from '@/types/geometry';

const GRID_PITCH = 22;

export function DotGrid({ width, height }: Size): ReactNode {
  const patternId = useId();
  return (
    <Svg width={width} height={height}>
      <Defs>
        <Pattern
          id={patternId}
          width={GRID_PITCH}
          height={GRID_PITCH}
          patternUnits="userSpaceOnUse"
        >
          <Circle cx={GRID_PITCH / 2} cy={GRID_PITCH / 2} r={0.8} fill={COLORS.control} />
        </Pattern>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${patternId})`} />
    </Svg>
  );
}
