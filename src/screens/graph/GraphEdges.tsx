import groupBy from 'lodash/groupBy';
import { type ReactNode, useEffect } from 'react';
import { Easing, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import type { PositionedEdge } from '@/domain/graph/graphLayout';

import { EdgeGroup } from './EdgeGroup';

/** Edges start when the nodes are close to their positions. */
const DRAW_DELAY_MS = 160;
const DRAW_DURATION_MS = 450;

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
