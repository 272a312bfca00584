import differenceBy from 'lodash/differenceBy';
import { useEffect, useState } from 'react';

import type { PositionedNode } from '@/domain/graph/graphLayout';

const EXIT_DURATION_MS = 800;

/** Returns the nodes that were in the previous `nodes` and are not in these, while they animate out. */
export function useExitingNodes(nodes: PositionedNode[]): PositionedNode[] {
  const [previousNodes, setPreviousNodes] = useState(nodes);
  const [exitingNodes, setExitingNodes] = useState<PositionedNode[]>([]);

  if (nodes !== previousNodes) {
    setPreviousNodes(nodes);
    setExitingNodes(differenceBy(previousNodes, nodes, ({ node }) => node.id));
  }

  useEffect(() => {
    if (exitingNodes.length === 0) return;
    const timer = setTimeout(() => setExitingNodes([]), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [exitingNodes]);

  return exitingNodes;
}
