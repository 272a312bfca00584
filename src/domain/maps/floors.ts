import type { GameMap, MapFloor } from '@/types/map';

/** A location without a `floorId` is on every floor. */
type FloorLocation = { floorId?: string };

/** Returns the floor `floorId` of `map`, or its first floor when there is no such floor. */
export function getFloor(map: GameMap, floorId: string | undefined): MapFloor {
  const floor = map.floors.find(({ id }) => id === floorId) ?? map.floors[0];
  if (!floor) throw new Error(`Map "${map.id}" has no floors`);
  return floor;
}

export function isOnFloor(location: FloorLocation, floorId: string): boolean {
  return location.floorId === undefined || location.floorId === floorId;
}

export function isSameFloor(left: FloorLocation, right: FloorLocation): boolean {
  return right.floorId === undefined || isOnFloor(left, right.floorId);
}
