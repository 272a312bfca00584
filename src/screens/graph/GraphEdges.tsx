import groupBy from 'lodash/groupBy';
import { type ReactNode, useEffect } from 'react';
import Animated, {
  clamp,
  Easing,
  type SharedValue,
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import type { PositionedEdge } from '@/domain/graph/graphLayout';

import { buildArrowPath, buildCurvePath } from './edgeGeometry';
import { EDGE_STYLES } from './edgeStyles';

/** Edges start when the nodes are close to their positions. */
const DRAW_DELAY_MS = 200;
const DRAW_DURATION_MS = 550;

const AnimatedPath = Animated.createAnimatedComponent(Path);

type EdgeGroupProps = {
  /** Edges of one kind that start in one column. */
  edges: PositionedEdge[];
  /** The fractional column up to which edges are drawn. */
  drawnColumn: SharedValue<number>;
};

function EdgeGroup({ edges, drawnColumn }: EdgeGroupProps): ReactNode {
  const { kind, fromColumn } = edges[0]!;
  const { color, dashArray } = EDGE_STYLES[kind];
  const isFirstHop = fromColumn === -1 || fromColumn === 0;
  const opacity = isFirstHop ? 1 : 0.65;

  const curveProps = useAnimatedProps(() => {
    const progress = clamp(drawnColumn.get() - fromColumn, 0, 1);
    return {
      d: edges.map(({ from, to }) => buildCurvePath(from, to, progress)).join(''),
      strokeOpacity: progress > 0 ? opacity : 0,
    };
  });
  const arrowProps = useAnimatedProps(() => {
    const progress = clamp(drawnColumn.get() - fromColumn, 0, 1);
    return { d: edges.map(({ from, to }) => buildArrowPath(from, to, progress)).join('') };
  });

  return (
    <>
      <AnimatedPath
        animatedProps={curveProps}
        fill="none"
        stroke={COLORS[color]}
        strokeWidth={isFirstHop ? 2 : 1.5}
        strokeDasharray={dashArray}
        strokeLinecap="round"
      />
      <AnimatedPath animatedProps={arrowProps} fill={COLORS[color]} fillOpacity={opacity} />
    </>
  );
}

type GraphEdgesProps = { edges: PositionedEdge[] };

/** On mount, draws `edges` in one sweep from the inputs to the outputs. */
export function GraphEdges({ edges }: GraphEdgesProps): ReactNode {
  const columns = edges.map(({ fromColumn }) => fromColumn);
  const lastColumn = Math.max(-1, ...columns) + 1;
  const drawnColumn = useSharedValue(Math.min(0, ...columns));

  useEffect(() => {
    drawnColumn.set(
      withDelay(
        DRAW_DELAY_MS,
        withTiming(lastColumn, { duration: DRAW_DURATION_MS, easing: Easing.linear }),
      ),
    );
  }, [drawnColumn, lastColumn]);

  const edgeGroups = groupBy(edges, ({ kind, fromColumn }) => `${kind}:${fromColumn}`);
  return Object.entries(edgeGroups).map(([key, groupEdges]) => (
    <EdgeGroup key={key} edges={groupEdges} drawnColumn={drawnColumn} />
  ));
}
