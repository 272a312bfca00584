import differenceBy from 'lodash/differenceBy';
import { useEffect, useState } from 'react';

import { TIMING_CONFIG } from '@/constants/motion';
import type { GraphLayout } from '@/domain/graph/graphLayout';

/** The exit animation, plus a margin for its late start. */
const EXIT_DURATION_MS = TIMING_CONFIG.duration + 100;

/** `origin` is that of the previous layout, so that the content of the nodes does not render again. */
type ExitingNodes = Pick<GraphLayout, 'nodes' | 'origin'>;

/** Returns the nodes of the previous layout that are not in `layout`, while they animate out. */
export function useExitingNodes(layout: GraphLayout): ExitingNodes {
  const [previousLayout, setPreviousLayout] = useState(layout);
  const [exiting, setExiting] = useState<ExitingNodes>({ nodes: [], origin: layout.origin });

  if (layout !== previousLayout) {
    setPreviousLayout(layout);
    setExiting({
      nodes: differenceBy(previousLayout.nodes, layout.nodes, ({ node }) => node.id),
      origin: previousLayout.origin,
    });
  }

  useEffect(() => {
    if (exiting.nodes.length === 0) return;
    const timer = setTimeout(() => setExiting({ ...exiting, nodes: [] }), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [exiting]);

  return exiting;
}
