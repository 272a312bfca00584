import type { PropsWithChildren, ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { PanZoom } from '@/hooks/usePanZoom';
import { usePanZoomGesture } from '@/hooks/usePanZoomGesture';
import type { Bounds, Size } from '@/types/geometry';

type PanZoomViewProps = PropsWithChildren<{
  panZoom: PanZoom;
  /** Must contain every child, because Android delivers no touch outside a parent's bounds. */
  contentSize: Size;
  /** The content area that the viewport centre stays within. The default is all of the content. */
  panBounds?: Bounds;
  isDoubleTapEnabled?: boolean;
  /** Rendered above the content in viewport coordinates, inside the gesture area. */
  overlay?: ReactNode;
}>;

export function PanZoomView({
  panZoom,
  contentSize,
  panBounds,
  isDoubleTapEnabled = false,
  overlay,
  children,
}: PanZoomViewProps): ReactNode {
  const { translateX, translateY, scale, viewportSize, setViewportSize } = panZoom;
  const gesture = usePanZoomGesture(
    panZoom,
    panBounds ?? [0, 0, contentSize.width, contentSize.height],
    isDoubleTapEnabled,
  );
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: translateX.get() },
      { translateY: translateY.get() },
      { scale: scale.get() },
    ],
  }));

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const hasChanged = width !== viewportSize?.width || height !== viewportSize.height;
    // A screen that another one covers can report a zero size.
    if (hasChanged && width > 0 && height > 0) setViewportSize({ width, height });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="pan-zoom-viewport"
        collapsable={false}
        onLayout={handleLayout}
        className="flex-1 overflow-hidden"
      >
        <Animated.View
          testID="pan-zoom-content"
          style={[
            { position: 'absolute', transformOrigin: 'left top', opacity: viewportSize ? 1 : 0 },
            contentSize,
            transformStyle,
          ]}
        >
          {children}
        </Animated.View>
        {overlay}
      </View>
    </GestureDetector>
  );
}
