import { useDeferredValue, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isSameCell, quantizeViewport, type ViewportCell } from '@/domain/maps/viewport';

import type { MapCamera } from '../useMapCamera';

/** Follows the transform on the UI thread, and renders only when it enters another cell. */
export function useViewportCell({ panZoom, overviewScale }: MapCamera): ViewportCell | undefined {
  const { translateX, translateY, scale, viewportSize } = panZoom;
  const [cell, setCell] = useState<ViewportCell>();

  useAnimatedReaction(
    () => {
      if (!viewportSize) return undefined;
      const center = {
        x: (viewportSize.width / 2 - translateX.get()) / scale.get(),
        y: (viewportSize.height / 2 - translateY.get()) / scale.get(),
      };
      return quantizeViewport(center, scale.get(), overviewScale);
    },
    (current, previous) => {
      if (current && previous && isSameCell(current, previous)) return;
      scheduleOnRN(setCell, current);
    },
  );

  // A camera animation crosses many cells; deferring lets React skip the intermediate ones.
  const deferredCell = useDeferredValue(cell);
  // The first cell is not deferred, or an opening animation would leave the canvas blank.
  return deferredCell ?? cell;
}
