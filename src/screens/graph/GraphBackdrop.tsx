import { type ReactNode, useId } from 'react';
import { Circle, Defs, Pattern, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import type { GraphLayout } from '@/domain/graph/graphLayout';

const GRID_PITCH = 22;
const GLOW_RADIUS = 130;

type GraphBackdropProps = Pick<GraphLayout, 'size' | 'origin'>;

/** A dot grid, and a glow behind the centre item. */
export function GraphBackdrop({ size, origin }: GraphBackdropProps): ReactNode {
  const gridId = useId();
  const glowId = useId();
  return (
    <Svg {...size}>
      <Defs>
        <Pattern id={gridId} width={GRID_PITCH} height={GRID_PITCH} patternUnits="userSpaceOnUse">
          <Circle cx={GRID_PITCH / 2} cy={GRID_PITCH / 2} r={0.8} fill={COLORS.control} />
        </Pattern>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={COLORS.primary} stopOpacity={0.34} />
          <Stop offset={0.5} stopColor={COLORS.primary} stopOpacity={0.09} />
          <Stop offset={1} stopColor={COLORS.primary} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect {...size} fill={`url(#${gridId})`} />
      <Circle cx={origin.x} cy={origin.y} r={GLOW_RADIUS} fill={`url(#${glowId})`} />
    </Svg>
  );
}
