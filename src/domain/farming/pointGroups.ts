import type { MapPoint } from '@/types/map';
import { appendToList } from '@/utils/collections';

/** The points of one map, grouped by what they offer. */
export type PointGroups = {
  pointsByItemId: Map<string, MapPoint[]>;
  pointsByEnemyId: Map<string, MapPoint[]>;
  pointsByQuestSlug: Map<string, MapPoint[]>;
  /** Loot containers that need neither a key nor a map condition. */
  containers: MapPoint[];
  extracts: MapPoint[];
};

export function groupPoints(points: readonly MapPoint[]): PointGroups {
  const groups: PointGroups = {
    pointsByItemId: new Map(),
    pointsByEnemyId: new Map(),
    pointsByQuestSlug: new Map(),
    containers: [],
    extracts: [],
  };
  for (const point of points) {
    const isAccessible = !point.conditions && !point.isBehindLockedDoor;
    if (point.itemId) appendToList(groups.pointsByItemId, point.itemId, point);
    else if (point.enemyId) appendToList(groups.pointsByEnemyId, point.enemyId, point);
    else if (point.questSlug) appendToList(groups.pointsByQuestSlug, point.questSlug, point);
    else if (point.type === 'extract') groups.extracts.push(point);
    else if (point.type === 'loot' && isAccessible) groups.containers.push(point);
  }
  return groups;
}
