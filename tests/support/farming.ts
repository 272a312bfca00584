import { buildItemSourceIndex, type FarmingIndex } from '@/domain/farming/farmingIndex';
import { indexSourcePoints } from '@/domain/farming/sourcePoints';
import type { Enemy } from '@/types/enemy';
import type { GameMap, MapArea, MapPoint } from '@/types/map';

import { createCatalog } from './builders';
import { createGameMap, createMapArea } from './mapBuilders';

export function createEnemy(
  id: string,
  lootItemIds: string[] = [],
  fields: Partial<Enemy> = {},
): Enemy {
  const loot = lootItemIds.map((itemId) => ({ itemId, englishName: itemId }));
  return { id, name: { en: id }, weakPoints: [], modifiers: {}, loot, ...fields };
}

export function createArea(name: string, lootZone: string, x = 0): MapArea {
  return createMapArea(name, { lootZones: [lootZone], x });
}

export function createMap(id: string, areas: MapArea[] = []): GameMap {
  return createGameMap({ id, areas });
}

type FarmingData = Parameters<typeof createCatalog>[0] & {
  enemies?: Enemy[];
  maps?: GameMap[];
  pointsByMapId?: Record<string, MapPoint[]>;
};

export function createFarmingIndex({
  enemies = [],
  maps = [],
  pointsByMapId = {},
  ...datasets
}: FarmingData): FarmingIndex {
  return {
    ...buildItemSourceIndex(createCatalog(datasets), enemies),
    maps,
    sourcePointsByMapId: new Map(
      Object.entries(pointsByMapId).map(([mapId, points]) => [mapId, indexSourcePoints(points)]),
    ),
  };
}
