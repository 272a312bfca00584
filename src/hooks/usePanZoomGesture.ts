import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';

import { TIMING_CONFIG } from '@/constants/motion';
import type { Bounds } from '@/types/geometry';

import type { PanZoom } from './usePanZoom';

/** Pans do not start this close to the left edge, where iOS starts its back swipe. */
const BACK_SWIPE_WIDTH = 20;
const DOUBLE_TAP_SCALE_FACTOR = 2;
const MAX_TAP_DISTANCE = 16;

/** Returns the translations along one axis that keep the viewport centre between `min` and `max`. */
function getTranslationRange(
  min: number,
  max: number,
  viewportLength: number,
  scale: number,
): [number, number] {
  'worklet';
  return [viewportLength / 2 - max * scale, viewportLength / 2 - min * scale];
}

/** Returns the translation that keeps the content under `focus` fixed when the scale changes by `factor`. */
function scaleAboutFocus(translation: number, focus: number, factor: number): number {
  'worklet';
  return focus - (focus - translation) * factor;
}

/** Returns the pan, pinch and double-tap gesture for `panZoom`. Every handler runs on the UI thread. */
export function usePanZoomGesture(
  panZoom: PanZoom,
  bounds: Bounds,
  isDoubleTapEnabled: boolean,
): ComposedGesture {
  const { translateX, translateY, scale, minScale, maxScale, viewportSize } = panZoom;
  const [minX, minY, maxX, maxY] = bounds;
  const width = viewportSize?.width ?? 0;
  const height = viewportSize?.height ?? 0;
  /** The number of axes that are still moving by inertia. */
  const decayCount = useSharedValue(0);
  /** The midpoint of the fingers. Unlike the pinch event's focal point, it is always view-relative. */
  const pinchFocus = useSharedValue({ x: 0, y: 0 });

  return useMemo(() => {
    const createDecay = (velocity: number, range: [number, number]): number => {
      'worklet';
      decayCount.set(decayCount.get() + 1);
      return withDecay({ velocity, clamp: range }, () => decayCount.set(decayCount.get() - 1));
    };

    const pan = Gesture.Pan()
      .averageTouches(true)
      .hitSlop({ left: -BACK_SWIPE_WIDTH })
      .onBegin(() => {
        // A touch stops inertia, but not an animated move.
        if (decayCount.get() === 0) return;
        cancelAnimation(translateX);
        cancelAnimation(translateY);
      })
      .onStart(() => cancelAnimation(scale))
      .onChange(({ changeX, changeY }) => {
        const rangeX = getTranslationRange(minX, maxX, width, scale.get());
        const rangeY = getTranslationRange(minY, maxY, height, scale.get());
        translateX.set(clamp(translateX.get() + changeX, rangeX[0], rangeX[1]));
        translateY.set(clamp(translateY.get() + changeY, rangeY[0], rangeY[1]));
      })
      .onEnd(({ velocityX, velocityY }) => {
        translateX.set(createDecay(velocityX, getTranslationRange(minX, maxX, width, scale.get())));
        translateY.set(
          createDecay(velocityY, getTranslationRange(minY, maxY, height, scale.get())),
        );
      });

    const pinch = Gesture.Pinch()
      .onTouchesMove(({ allTouches: [first, second] }) => {
        if (first && second)
          pinchFocus.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
      })
      .onChange(({ scaleChange }) => {
        const factor = clamp(scale.get() * scaleChange, minScale, maxScale) / scale.get();
        translateX.set(scaleAboutFocus(translateX.get(), pinchFocus.get().x, factor));
        translateY.set(scaleAboutFocus(translateY.get(), pinchFocus.get().y, factor));
        scale.set(scale.get() * factor);
      });

    const doubleTap = Gesture.Tap()
      .enabled(isDoubleTapEnabled)
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE)
      .onEnd(({ x, y }) => {
        const factor = Math.min(DOUBLE_TAP_SCALE_FACTOR, maxScale / scale.get());
        translateX.set(withTiming(scaleAboutFocus(translateX.get(), x, factor), TIMING_CONFIG));
        translateY.set(withTiming(scaleAboutFocus(translateY.get(), y, factor), TIMING_CONFIG));
        scale.set(withTiming(scale.get() * factor, TIMING_CONFIG));
      });

    return Gesture.Simultaneous(pan, pinch, doubleTap);
  }, [
    translateX,
    translateY,
    scale,
    minScale,
    maxScale,
    width,
    height,
    minX,
    minY,
    maxX,
    maxY,
    isDoubleTapEnabled,
    decayCount,
    pinchFocus,
  ]);
}
