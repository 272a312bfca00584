import type { MapPoint } from '@/types/map';
import { appendToList } from '@/utils/collections';

/** The points of one map, grouped by what they offer. */
export type SourcePoints = {
  pointsByItemId: Map<string, MapPoint[]>;
  pointsByEnemyId: Map<string, MapPoint[]>;
  pointsByQuestSlug: Map<string, MapPoint[]>;
  /** Loot containers that need neither a key nor a map condition. */
  containers: MapPoint[];
  extracts: MapPoint[];
};

export function indexSourcePoints(points: readonly MapPoint[]): SourcePoints {
  const sourcePoints: SourcePoints = {
    pointsByItemId: new Map(),
    pointsByEnemyId: new Map(),
    pointsByQuestSlug: new Map(),
    containers: [],
    extracts: [],
  };
  for (const point of points) {
    const isAccessible = !point.conditions && !point.isBehindLockedDoor;
    if (point.itemId) appendToList(sourcePoints.pointsByItemId, point.itemId, point);
    else if (point.enemyId) appendToList(sourcePoints.pointsByEnemyId, point.enemyId, point);
    else if (point.questSlug) appendToList(sourcePoints.pointsByQuestSlug, point.questSlug, point);
    else if (point.type === 'extract') sourcePoints.extracts.push(point);
    else if (point.type === 'loot' && isAccessible) sourcePoints.containers.push(point);
  }
  return sourcePoints;
}
