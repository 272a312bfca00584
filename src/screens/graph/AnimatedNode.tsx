import { type ReactNode, useLayoutEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { GraphNode } from '@/domain/graph/dependencyGraph';
import type { PositionedNode } from '@/domain/graph/graphLayout';
import { BADGE_OVERHANG, getNodeMetrics } from '@/domain/graph/nodeMetrics';
import type { Point } from '@/types/geometry';

import { GraphNodeButton } from './GraphNodeButton';

const SPRING_CONFIG = { mass: 1, stiffness: 210, damping: 22 };

type AnimatedNodeProps = {
  positionedNode: PositionedNode;
  origin: Point;
  isExiting: boolean;
  isNeeded: boolean;
  onPress(node: GraphNode): void;
};

/** Springs out from `origin` on mount, glides to each new position, and shrinks away when exiting. */
export function AnimatedNode({
  positionedNode: { node, center },
  origin,
  isExiting,
  isNeeded,
  onPress,
}: AnimatedNodeProps): ReactNode {
  const { tileSize, width } = getNodeMetrics(node.column);
  const tileCenterY = BADGE_OVERHANG + tileSize / 2;
  const tile = useSharedValue({ x: origin.x, y: origin.y, size: 0 });

  useLayoutEffect(() => {
    tile.set(
      withSpring({ x: center.x, y: center.y, size: isExiting ? 0 : tileSize }, SPRING_CONFIG),
    );
  }, [tile, center.x, center.y, tileSize, isExiting]);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, size } = tile.get();
    const scale = Math.max(0, size / tileSize);
    return {
      opacity: Math.min(1, scale * 1.5),
      transform: [{ translateX: x - width / 2 }, { translateY: y - tileCenterY }, { scale }],
    };
  });

  function handlePress(): void {
    // The glide starts on the UI thread at once, and the next layout then corrects its target.
    if (node.kind === 'item')
      tile.set(withSpring({ ...origin, size: getNodeMetrics(0).tileSize }, SPRING_CONFIG));
    onPress(node);
  }

  return (
    <Animated.View
      aria-hidden={isExiting}
      style={[
        {
          position: 'absolute',
          left: 0,
          top: 0,
          width,
          transformOrigin: `50% ${tileCenterY}px`,
          pointerEvents: isExiting ? 'none' : 'auto',
        },
        animatedStyle,
      ]}
    >
      <GraphNodeButton node={node} isNeeded={isNeeded} onPress={handlePress} />
    </Animated.View>
  );
}
