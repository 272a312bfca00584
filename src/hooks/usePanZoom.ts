import { useState } from 'react';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { TIMING_CONFIG } from '@/constants/motion';
import type { Bounds, Point, Size } from '@/types/geometry';

type ScaleLimits = { minScale: number; maxScale: number };

type MoveOptions = {
  /** The viewport position that the target moves to. The default is the centre. */
  anchor?: Point;
  /** 0 moves without animation. */
  durationMs?: number;
};

/** The transform of a `PanZoomView`: viewport position = content position × `scale` + translation. */
export type PanZoom = ScaleLimits & {
  translateX: SharedValue<number>;
  translateY: SharedValue<number>;
  scale: SharedValue<number>;
  /** `undefined` until the view has been laid out; the move functions do nothing before that. */
  viewportSize: Size | undefined;
  setViewportSize(size: Size): void;
  moveToPoint(point: Point, scale: number, options?: MoveOptions): void;
  /** Centres `bounds` at the largest scale, up to `options.maxScale`, at which they are fully visible. */
  fitBounds(bounds: Bounds, options?: MoveOptions & { maxScale?: number }): void;
};

export function usePanZoom({ minScale, maxScale }: ScaleLimits): PanZoom {
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);
  const scale = useSharedValue(1);
  const [viewportSize, setViewportSize] = useState<Size>();

  const moveToPoint: PanZoom['moveToPoint'] = (point, requestedScale, options) => {
    if (!viewportSize) return;
    const anchor = options?.anchor ?? { x: viewportSize.width / 2, y: viewportSize.height / 2 };
    const duration = options?.durationMs ?? TIMING_CONFIG.duration;
    const animateValue = (value: number): number =>
      duration === 0 ? value : withTiming(value, { ...TIMING_CONFIG, duration });
    const targetScale = clamp(requestedScale, minScale, maxScale);
    scale.set(animateValue(targetScale));
    translateX.set(animateValue(anchor.x - point.x * targetScale));
    translateY.set(animateValue(anchor.y - point.y * targetScale));
  };

  const fitBounds: PanZoom['fitBounds'] = ([minX, minY, maxX, maxY], options) => {
    if (!viewportSize) return;
    const fittedScale = Math.min(
      viewportSize.width / (maxX - minX),
      viewportSize.height / (maxY - minY),
      options?.maxScale ?? maxScale,
    );
    moveToPoint({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 }, fittedScale, options);
  };

  return {
    minScale,
    maxScale,
    translateX,
    translateY,
    scale,
    viewportSize,
    setViewportSize,
    moveToPoint,
    fitBounds,
  };
}
