import intersectionBy from 'lodash/intersectionBy';
import { useDeferredValue, type ReactNode } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import type { GraphNode } from '@/domain/graph/dependencyGraph';
import type { GraphLayout } from '@/domain/graph/graphLayout';

import { AnimatedNode } from './AnimatedNode';
import { GraphBackdrop } from './GraphBackdrop';
import { GraphEdges } from './GraphEdges';
import { useExitingNodes } from './useExitingNodes';

export type GraphSceneProps = {
  layout: GraphLayout;
  neededItemIds: ReadonlySet<string>;
  onPressNode(node: GraphNode): void;
};

export function GraphScene({
  layout: { size, origin, nodes, edges },
  neededItemIds,
  onPressNode,
}: GraphSceneProps): ReactNode {
  const exitingNodes = useExitingNodes(nodes);
  // New nodes and edges mount in a deferred render, so that the others start moving first.
  const mountedNodes = intersectionBy(nodes, useDeferredValue(nodes), ({ node }) => node.id);
  return (
    <>
      <View aria-hidden className="pointer-events-none absolute inset-0">
        <GraphBackdrop size={size} origin={origin} />
      </View>
      <View aria-hidden testID="graph-edges" className="pointer-events-none absolute inset-0">
        <Svg {...size}>
          {/* The key restarts the drawing animation when the set of nodes changes. */}
          {mountedNodes.length === nodes.length && (
            <GraphEdges key={nodes.map(({ node }) => node.id).join()} edges={edges} />
          )}
        </Svg>
      </View>
      {[...exitingNodes, ...mountedNodes].map((positionedNode, index) => (
        <AnimatedNode
          key={positionedNode.node.id}
          positionedNode={positionedNode}
          origin={origin}
          isExiting={index < exitingNodes.length}
          isNeeded={neededItemIds.has(positionedNode.node.id)}
          onPress={onPressNode}
        />
      ))}
    </>
  );
}
