import { memo, type ReactNode, useLayoutEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { TIMING_CONFIG } from '@/constants/motion';
import type { GraphNode } from '@/domain/graph/dependencyGraph';
import type { PositionedNode } from '@/domain/graph/graphLayout';
import { getTileCenterY, getTileSize } from '@/domain/graph/nodeMetrics';
import type { Point } from '@/types/geometry';

import { GraphNodeButton } from './GraphNodeButton';

const SPRING_CONFIG = { mass: 1, stiffness: 210, damping: 22 };
/** Added to a node's width, so that a line wider than its measurement does not wrap again. */
const WIDTH_TOLERANCE = 8;

/** The share of its move that a tapped node covers in the first frame. */
const FIRST_FRAME_PROGRESS = 0.15;

/** A cubic ease-out. A standard one starts at 0, so the frame after the tap would show no motion. */
function easeOutFromFirstFrame(time: number): number {
  'worklet';
  return 1 - (1 - FIRST_FRAME_PROGRESS) * (1 - Math.max(0, time)) ** 3;
}

const TAP_TIMING_CONFIG = { ...TIMING_CONFIG, easing: easeOutFromFirstFrame };

type AnimatedNodeProps = {
  positionedNode: PositionedNode;
  origin: Point;
  isExiting: boolean;
  isNeeded: boolean;
  onPress(node: GraphNode): void;
};

/** Animates from `origin` on mount, then to each new position, and to scale 0 when exiting. */
export const AnimatedNode = memo(function AnimatedNode({
  positionedNode: { node, label, center, box },
  origin,
  isExiting,
  isNeeded,
  onPress,
}: AnimatedNodeProps): ReactNode {
  const tileSize = getTileSize(node.column);
  const tileCenterY = getTileCenterY(node.column);
  const width = box[2] - box[0] + WIDTH_TOLERANCE;
  const isNeighbor = node.column !== 0 && !isExiting;
  const tile = useSharedValue({ x: origin.x, y: origin.y, size: 0 });

  useLayoutEffect(() => {
    const target = { x: center.x, y: center.y, size: isExiting ? 0 : tileSize };
    tile.set(isNeighbor ? withSpring(target, SPRING_CONFIG) : withTiming(target, TIMING_CONFIG));
  }, [tile, center, tileSize, isExiting, isNeighbor]);

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, size } = tile.get();
    const scale = Math.max(0, size / tileSize);
    return {
      opacity: Math.min(1, scale * 1.5),
      transform: [{ translateX: x }, { translateY: y }, { scale }],
    };
  });

  function handlePress(): void {
    // The move starts before the next layout exists, which then corrects its target.
    if (node.kind === 'item')
      tile.set(withTiming({ ...origin, size: getTileSize(0) }, TAP_TIMING_CONFIG));
    onPress(node);
  }

  return (
    <Animated.View
      aria-hidden={isExiting}
      style={[
        {
          position: 'absolute',
          left: -width / 2,
          top: -tileCenterY,
          width,
          transformOrigin: `50% ${tileCenterY}px`,
          pointerEvents: isExiting ? 'none' : 'auto',
        },
        animatedStyle,
      ]}
    >
      <GraphNodeButton node={node} label={label} isNeeded={isNeeded} onPress={handlePress} />
    </Animated.View>
  );
});
