import type { ReactNode } from 'react';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedProps,
  useDerivedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import type { PositionedEdge } from '@/domain/graph/graphLayout';

import { buildArrowPath, buildCurvePath } from './edgePaths';
import { EDGE_STYLES } from './edgeStyles';

/** The arrowheads fade in over this last share of the drawing. */
const ARROW_FADE_SHARE = 0.2;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type EdgeGroupProps = {
  /** Edges of one kind that start in one column. */
  edges: PositionedEdge[];
  /** The fractional column up to which edges are drawn. */
  drawnColumn: SharedValue<number>;
};

export function EdgeGroup({ edges, drawnColumn }: EdgeGroupProps): ReactNode {
  const { kind, fromColumn } = edges[0]!;
  const { color, dashArray } = EDGE_STYLES[kind];
  const isFirstHop = fromColumn === -1 || fromColumn === 0;
  const opacity = isFirstHop ? 1 : 0.7;

  const progress = useDerivedValue(() => clamp(drawnColumn.get() - fromColumn, 0, 1));
  const curveProps = useAnimatedProps(() => ({
    d: edges.map(({ curve }) => buildCurvePath(curve, progress.get())).join(''),
  }));
  const arrowProps = useAnimatedProps(() => ({
    fillOpacity: opacity * Math.max(0, 1 - (1 - progress.get()) / ARROW_FADE_SHARE),
  }));

  return (
    <>
      <AnimatedPath
        animatedProps={curveProps}
        fill="none"
        stroke={COLORS[color]}
        strokeOpacity={opacity}
        strokeWidth={isFirstHop ? 2 : 1.5}
        strokeDasharray={dashArray}
        strokeLinecap="round"
      />
      <AnimatedPath
        animatedProps={arrowProps}
        d={edges.map(({ to }) => buildArrowPath(to)).join('')}
        fill={COLORS[color]}
      />
    </>
  );
}
