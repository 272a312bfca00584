import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import type { GraphNode } from '@/domain/graph/dependencyGraph';
import type { GraphLayout } from '@/domain/graph/graphLayout';

import { AnimatedNode } from './AnimatedNode';
import { CenterGlow } from './CenterGlow';
import { DotGrid } from './DotGrid';
import { GraphEdges } from './GraphEdges';
import { useExitingNodes } from './useExitingNodes';

export type GraphSceneProps = {
  layout: GraphLayout;
  neededItemIds: ReadonlySet<string>;
  onPressNode(node: GraphNode): void;
};

export function GraphScene({ layout, neededItemIds, onPressNode }: GraphSceneProps): ReactNode {
  const { size, origin, nodes, edges } = layout;
  const exiting = useExitingNodes(layout);
  return (
    <>
      <View aria-hidden className="pointer-events-none absolute inset-0">
        <DotGrid {...size} />
        <CenterGlow {...origin} />
      </View>
      <View aria-hidden className="pointer-events-none absolute inset-0">
        <Svg {...size}>
          {/* The key restarts the drawing animation when the set of nodes changes. */}
          <GraphEdges key={nodes.map(({ node }) => node.id).join()} edges={edges} />
        </Svg>
      </View>
      {[...exiting.nodes, ...nodes].map((positionedNode, index) => {
        const isExiting = index < exiting.nodes.length;
        return (
          <AnimatedNode
            key={positionedNode.node.id}
            positionedNode={positionedNode}
            origin={isExiting ? exiting.origin : origin}
            isExiting={isExiting}
            isNeeded={neededItemIds.has(positionedNode.node.id)}
            onPress={onPressNode}
          />
        );
      })}
    </>
  );
}
