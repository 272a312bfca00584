import type { MapArea, MapFocus, MapPoint } from '@/types/map';

import { isOnFloor } from './floors';

/** Returns what the view must show for `focus`. */
export function listFocusLocations({
  selection,
  group,
}: MapFocus): readonly (MapPoint | MapArea)[] {
  if (selection?.kind === 'point') return [selection.point];
  if (selection?.kind === 'area') return [selection.area];
  return (selection ?? group)?.points ?? [];
}

/** Returns `currentFloorId`, unless every location of `focus` is on another floor. */
export function selectFocusFloorId(focus: MapFocus, currentFloorId: string): string {
  const locations = listFocusLocations(focus);
  if (locations.some((location) => isOnFloor(location, currentFloorId))) return currentFloorId;
  return locations[0]?.floorId ?? currentFloorId;
}
