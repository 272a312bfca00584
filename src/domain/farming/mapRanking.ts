import orderBy from 'lodash/orderBy';

import type { Item } from '@/types/item';
import type { GameMap, MapArea, MapPoint } from '@/types/map';
import { findMostFrequent } from '@/utils/findMostFrequent';

import { type FarmingIndex, listAreaLootZones } from './farmingIndex';

/** Where one item is found on one map. The point lists are empty until its points are loaded. */
export type MapSources = {
  map: GameMap;
  areas: MapArea[];
  /** The quest on this map during which the item is found. */
  questId?: string;
  questPoints: MapPoint[];
  itemPoints: MapPoint[];
  enemyPoints: MapPoint[];
  /** The map condition with the most points; set only when an ordinary raid has no source. */
  condition?: string;
};

function findMapSources(item: Item, map: GameMap, index: FarmingIndex): MapSources {
  const sourcePoints = index.sourcePointsByMapId.get(map.id);
  const lootZones = listAreaLootZones(item, index);
  const quests = index.questsByItemId.get(item.id) ?? [];
  const drops = index.dropsByItemId.get(item.id) ?? [];

  const areas = map.areas.filter((area) => area.lootZones.some((zone) => lootZones.includes(zone)));
  const quest = quests.find(
    ({ mapIds, slug = '' }) => mapIds.includes(map.id) || sourcePoints?.pointsByQuestSlug.has(slug),
  );
  const questPoints = sourcePoints?.pointsByQuestSlug.get(quest?.slug ?? '') ?? [];
  const itemPoints = sourcePoints?.pointsByItemId.get(item.id) ?? [];
  const enemyPoints = drops.flatMap(
    ({ enemy }) => sourcePoints?.pointsByEnemyId.get(enemy.id) ?? [],
  );

  const points = [...itemPoints, ...enemyPoints];
  const isInOrdinaryRaid =
    areas.length > 0 || quest !== undefined || points.some(({ conditions }) => !conditions);
  const condition = isInOrdinaryRaid
    ? undefined
    : findMostFrequent(points.flatMap(({ conditions = [] }) => conditions));
  const isPresent = ({ conditions }: MapPoint): boolean =>
    !conditions || conditions.some((name) => name === condition);

  return {
    map,
    areas,
    questId: quest?.id,
    questPoints,
    itemPoints: itemPoints.filter(isPresent),
    enemyPoints: enemyPoints.filter(isPresent),
    condition,
  };
}

/**
 * Returns the maps that have a source of `item`. Those that need no map condition come first, then:
 * the maps of its quest, the most gathering spots, the most matching areas, the most enemy spawns.
 */
export function rankMapsForItem(item: Item, index: FarmingIndex): MapSources[] {
  const sourcesByMap = index.maps
    .map((map) => findMapSources(item, map, index))
    .filter(
      ({ questId, areas, itemPoints, enemyPoints }) =>
        questId !== undefined || areas.length + itemPoints.length + enemyPoints.length > 0,
    );
  return orderBy(sourcesByMap, [
    ({ condition }) => condition !== undefined,
    ({ questId }) => questId === undefined,
    ({ itemPoints }) => -itemPoints.length,
    ({ areas }) => -areas.length,
    ({ enemyPoints }) => -enemyPoints.length,
  ]);
}
