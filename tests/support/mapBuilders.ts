import type { GameMap, MapArea, MapPoint } from '@/types/map';

export function createMapPoint(id: string, fields: Partial<MapPoint> = {}): MapPoint {
  return { id, type: 'loot', kind: 'container', x: 0, y: 0, ...fields };
}

export function createMapArea(name: string, fields: Partial<MapArea> = {}): MapArea {
  return { name, x: 0, y: 0, lootZones: [], ...fields };
}

export function createGameMap(fields: Partial<GameMap> = {}): GameMap {
  return {
    id: 'test_map',
    name: { en: 'Test Map' },
    bounds: [2000, 2000, 6000, 6000],
    areas: [],
    size: { width: 8000, height: 8000 },
    tileSizePx: 512,
    floors: [{ id: 'surface', tileUrlTemplates: [0, 1, 2, 3].map((zoom) => `${zoom}/{x}/{y}`) }],
    conditions: [],
    ...fields,
  };
}
