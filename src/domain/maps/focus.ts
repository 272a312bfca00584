import unionBy from 'lodash/unionBy';

import type { MapArea, MapFocus, MapPoint, PointGroup } from '@/types/map';

import { isOnFloor } from './floors';

/** Returns what the view must show for `focus`. */
export function listFocusLocations({
  selection,
  group,
}: MapFocus): readonly (MapPoint | MapArea)[] {
  if (selection?.kind === 'point') return [selection.point];
  if (selection?.kind === 'area') return [selection.area];
  if (selection?.kind === 'cluster') return selection.points.slice(0, 1);
  return group?.points ?? [];
}

/** Returns `currentFloorId`, unless every location of `focus` is on another floor. */
export function selectFocusFloorId(focus: MapFocus, currentFloorId: string): string {
  const locations = listFocusLocations(focus);
  if (locations.some((location) => isOnFloor(location, currentFloorId))) return currentFloorId;
  return locations[0]?.floorId ?? currentFloorId;
}

/**
 * Returns the points that get a marker on the floor `floorId`. A `group` replaces all of
 * `filteredPoints` but the extracts. A route has its own markers.
 */
export function listMarkedPoints(
  filteredPoints: readonly MapPoint[],
  group: PointGroup | undefined,
  floorId: string,
): readonly MapPoint[] {
  if (!group || group.points.length === 0) return filteredPoints;
  if (group.isRoute) return [];
  const groupPoints = group.points.filter((point) => isOnFloor(point, floorId));
  const extracts = filteredPoints.filter(({ type }) => type === 'extract');
  return unionBy(groupPoints, extracts, 'id');
}
