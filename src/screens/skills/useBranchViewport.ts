import { useEffectEvent, useLayoutEffect, useState } from 'react';

import { type PanZoom, usePanZoom } from '@/hooks/usePanZoom';
import type { Bounds, Size } from '@/types/geometry';

const SCALE_LIMITS = { minScale: 0.35, maxScale: 1.6 };
/** Below this scale the labels are not legible. */
const MIN_INITIAL_SCALE = 0.8;
const MAX_INITIAL_SCALE = 1.15;
/** In a narrower branch, the longest skill names are truncated. */
const MIN_BRANCH_WIDTH = 375;

type BranchViewport = {
  panZoom: PanZoom;
  contentSize: Size;
  panBounds: Bounds;
  /** True when the branch is taller than the viewport at its initial scale. */
  isOverflowing: boolean;
  isOverview: boolean;
  toggleOverview(): void;
};

/** Fits a branch to the viewport, or shows its lowest rows when that would be illegible. */
export function useBranchViewport(branchId: string, branchHeight: number): BranchViewport {
  const panZoom = usePanZoom(SCALE_LIMITS);
  const [isOverview, setIsOverview] = useState(false);
  const { width, height } = panZoom.viewportSize ?? {
    width: MIN_BRANCH_WIDTH,
    height: branchHeight,
  };
  const fittedScale = Math.min(height / branchHeight, width / MIN_BRANCH_WIDTH, MAX_INITIAL_SCALE);
  const isOverflowing = fittedScale < MIN_INITIAL_SCALE;
  const initialScale = Math.max(fittedScale, MIN_INITIAL_SCALE);
  const branchWidth = width / initialScale;

  function moveToRoot(isFitted: boolean, durationMs?: number): void {
    panZoom.moveToPoint(
      { x: branchWidth / 2, y: branchHeight },
      isFitted ? fittedScale : initialScale,
      { anchor: { x: width / 2, y: height }, durationMs },
    );
  }

  const resetTransform = useEffectEvent(() => moveToRoot(isOverview, 0));
  useLayoutEffect(() => resetTransform(), [branchId, width, height]);

  // The smallest bounds within which the edges of the branch are reachable at `maxScale`.
  const insetX = width / 2 / SCALE_LIMITS.maxScale;
  const insetY = Math.min(height / 2 / SCALE_LIMITS.maxScale, branchHeight / 2);

  return {
    panZoom,
    contentSize: { width: branchWidth, height: branchHeight },
    panBounds: [insetX, insetY, branchWidth - insetX, branchHeight - insetY],
    isOverflowing,
    isOverview,
    toggleOverview() {
      setIsOverview(!isOverview);
      moveToRoot(!isOverview);
    },
  };
}
