import { useEffectEvent, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getBoundsCenter, getEnclosingBounds, getFittingScale } from '@/domain/maps/geometry';
import { quantizeScale } from '@/domain/maps/viewport';
import { type PanZoom, usePanZoom } from '@/hooks/usePanZoom';
import type { Bounds, Point } from '@/types/geometry';
import type { GameMap } from '@/types/map';

/** Scales are in screen points per map pixel. */
const SCALE_LIMIT = 2.5;
const DETAIL_SCALE = 0.75;
const ANIMATION_DURATION_MS = 400;

type Padding = { top: number; bottom: number; horizontal: number };

/** Clears the search bar with the layer chips, and the toolbar. */
const OVERVIEW_PADDING: Padding = { top: 104, bottom: 56, horizontal: 16 };
const MULTI_FLOOR_OVERVIEW_PADDING: Padding = { ...OVERVIEW_PADDING, top: 148 };
/** Clears the search bar with the floor switch, and the sheet. */
const GROUP_PADDING: Padding = { top: 124, bottom: 244, horizontal: 44 };

export type MapCamera = {
  panZoom: PanZoom;
  /** The scale of the first view. */
  overviewScale: number;
  /** Centres a single location on the screen, or fits several above the sheet. */
  showLocations(locations: readonly Point[]): void;
  /** Zooms in on the points of a cluster. Returns false when the scale is already the largest. */
  expandCluster(points: readonly Point[]): boolean;
  zoomByFactor(factor: number): void;
};

/** Controls the view of `map`, which starts on its playable area. */
export function useMapCamera(map: GameMap): MapCamera {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  function computeFit(bounds: Bounds, padding: Padding): { scale: number; anchor: Point } {
    const top = insets.top + padding.top;
    const freeHeight = Math.max(height - top - padding.bottom - insets.bottom, 1);
    return {
      scale: getFittingScale(bounds, { width: width - 2 * padding.horizontal, height: freeHeight }),
      anchor: { x: width / 2, y: top + freeHeight / 2 },
    };
  }

  const overviewPadding = map.floors.length > 1 ? MULTI_FLOOR_OVERVIEW_PADDING : OVERVIEW_PADDING;
  const overview = computeFit(map.bounds, overviewPadding);
  // A group can span the whole map, and must still fit above its sheet.
  const minScale = computeFit(map.bounds, GROUP_PADDING).scale;
  const maxScale = quantizeScale(SCALE_LIMIT, overview.scale);
  const panZoom = usePanZoom({ minScale, maxScale });
  const { scale, translateX, translateY, moveToPoint } = panZoom;
  const isLaidOut = panZoom.viewportSize !== undefined;

  const showOverview = useEffectEvent(() => {
    const center = getBoundsCenter(map.bounds);
    moveToPoint(center, overview.scale, { anchor: overview.anchor, durationMs: 0 });
  });
  useLayoutEffect(() => {
    if (isLaidOut) showOverview();
  }, [isLaidOut]);

  function showLocations(locations: readonly Point[]): void {
    if (locations.length === 0) return;
    const bounds = getEnclosingBounds(locations);
    const center = getBoundsCenter(bounds);
    const durationMs = ANIMATION_DURATION_MS;
    if (locations.length === 1) {
      moveToPoint(center, Math.max(scale.get(), DETAIL_SCALE), { durationMs });
    } else {
      const fit = computeFit(bounds, GROUP_PADDING);
      moveToPoint(center, Math.min(fit.scale, DETAIL_SCALE), { anchor: fit.anchor, durationMs });
    }
  }

  function expandCluster(points: readonly Point[]): boolean {
    if (scale.get() >= maxScale) return false;
    const bounds = getEnclosingBounds(points);
    const targetScale = Math.max(computeFit(bounds, overviewPadding).scale, scale.get() * 2);
    moveToPoint(getBoundsCenter(bounds), targetScale, { durationMs: ANIMATION_DURATION_MS });
    return true;
  }

  function zoomByFactor(factor: number): void {
    const center = {
      x: (width / 2 - translateX.get()) / scale.get(),
      y: (height / 2 - translateY.get()) / scale.get(),
    };
    moveToPoint(center, scale.get() * factor);
  }

  return { panZoom, overviewScale: overview.scale, showLocations, expandCluster, zoomByFactor };
}
