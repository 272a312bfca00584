import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
} from 'react';

import { PanZoomView } from '@/components/PanZoomView';
import type { DependencyGraph } from '@/domain/graph/dependencyGraph';
import { computeGraphLayout } from '@/domain/graph/graphLayout';
import { useLocale } from '@/hooks/useLocale';
import { usePanZoom } from '@/hooks/usePanZoom';

import { GraphScene, type GraphSceneProps } from './GraphScene';
import { formatNodeLabel } from './nodeText';

const SCALE_LIMITS = { minScale: 0.4, maxScale: 2.5 };
const EMPTY_SIZE = { width: 0, height: 0 };

export type GraphCanvasHandle = { fitToScreen(): void };

type GraphCanvasProps = Omit<GraphSceneProps, 'layout'> & {
  graph: DependencyGraph;
  ref: Ref<GraphCanvasHandle>;
};

export function GraphCanvas({ graph, ref, ...sceneProps }: GraphCanvasProps): ReactNode {
  const locale = useLocale();
  const panZoom = usePanZoom(SCALE_LIMITS);
  const { viewportSize } = panZoom;
  const layout = useMemo(
    () =>
      viewportSize &&
      computeGraphLayout(graph, viewportSize, (node) => formatNodeLabel(node, locale)),
    [graph, viewportSize, locale],
  );

  function fitToScreen(): void {
    if (layout) panZoom.fitBounds([0, 0, layout.size.width, layout.size.height]);
  }

  useImperativeHandle(ref, () => ({ fitToScreen }));
  const handleLayoutChange = useEffectEvent(fitToScreen);
  useEffect(() => handleLayoutChange(), [layout]);

  return (
    <PanZoomView panZoom={panZoom} contentSize={layout?.size ?? EMPTY_SIZE}>
      {layout && <GraphScene layout={layout} {...sceneProps} />}
    </PanZoomView>
  );
}
