import minBy from 'lodash/minBy';

import type { GameMap, MapArea, MapPoint } from '@/types/map';

import { isSameFloor } from './floors';
import { getDistance } from './geometry';

/** Areas have a centre but no outline, so a point belongs to the nearest one within this distance. */
const MAX_AREA_DISTANCE_PX = 700;

export function findArea(map: GameMap, point: MapPoint): MapArea | undefined {
  const areas = map.areas.filter(
    (area) => isSameFloor(area, point) && getDistance(area, point) <= MAX_AREA_DISTANCE_PX,
  );
  return minBy(areas, (area) => getDistance(area, point));
}
