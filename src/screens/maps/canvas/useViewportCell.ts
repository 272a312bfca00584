import { useDeferredValue, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { quantizeViewport, type ViewportCell } from '@/domain/maps/viewport';
import type { PanZoom } from '@/hooks/usePanZoom';

/** Follows the transform on the UI thread, and renders only when it enters another cell. */
export function useViewportCell(panZoom: PanZoom): ViewportCell | undefined {
  const { translateX, translateY, scale, viewportSize } = panZoom;
  const [cell, setCell] = useState<ViewportCell>();

  useAnimatedReaction(
    () => {
      if (!viewportSize) return undefined;
      const center = {
        x: (viewportSize.width / 2 - translateX.get()) / scale.get(),
        y: (viewportSize.height / 2 - translateY.get()) / scale.get(),
      };
      return quantizeViewport(center, scale.get());
    },
    (current, previous) => {
      const hasChanged =
        current?.scale !== previous?.scale ||
        current?.column !== previous?.column ||
        current?.row !== previous?.row;
      if (hasChanged) scheduleOnRN(setCell, current);
    },
  );

  // A camera animation crosses many cells; deferring lets React skip the intermediate ones.
  const deferredCell = useDeferredValue(cell);
  // The first cell is not deferred, or an opening animation would leave the canvas blank.
  return deferredCell ?? cell;
}
