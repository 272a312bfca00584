import difference from 'lodash/difference';
import union from 'lodash/union';
import without from 'lodash/without';

import type { MapFilter, MapPoint, MapPointType } from '@/types/map';

import { isOnFloor } from './floors';

/** `condition` is absent for an ordinary raid. */
type RaidSetting = { floorId: string; condition?: string };

export function filterPoints(
  points: readonly MapPoint[],
  filter: MapFilter,
  { floorId, condition }: RaidSetting,
): MapPoint[] {
  const hiddenTypes = new Set(filter.hiddenTypes);
  const hiddenKinds = new Set(filter.hiddenKinds);
  return points.filter(
    (point) =>
      !hiddenTypes.has(point.type) &&
      !hiddenKinds.has(point.kind) &&
      isOnFloor(point, floorId) &&
      (point.conditions?.some((name) => name === condition) ?? true),
  );
}

/** Returns those of the `kinds` of layer `type` that `filter` shows. */
export function listShownKinds(filter: MapFilter, type: MapPointType, kinds: string[]): string[] {
  return filter.hiddenTypes.includes(type) ? [] : difference(kinds, filter.hiddenKinds);
}

/**
 * Returns `filter` with only `shownKinds` of the `kinds` of layer `type` shown. With none shown it
 * hides the layer instead of each kind, so that the layer's toggle restores them all.
 */
export function applyShownKinds(
  filter: MapFilter,
  type: MapPointType,
  kinds: string[],
  shownKinds: string[],
): MapFilter {
  const otherHiddenKinds = difference(filter.hiddenKinds, kinds);
  if (shownKinds.length === 0) {
    return { hiddenTypes: union(filter.hiddenTypes, [type]), hiddenKinds: otherHiddenKinds };
  }
  return {
    hiddenTypes: without(filter.hiddenTypes, type),
    hiddenKinds: [...otherHiddenKinds, ...difference(kinds, shownKinds)],
  };
}
