import { Asset } from 'expo-asset';

import type { Bounds } from '@/types/geometry';
import type { GameMap, MapPoint } from '@/types/map';

import { MAP_LAYOUTS, SAMPLE_MAP_SIZE } from './mapLayouts';
import { generateMapPoints } from './mapPoints';

const PLAYABLE_BOUNDS: Bounds = [120, 220, 1480, 2360];

/** Each floor is a single tile. `npm run generate:tiles` renders them from `data/maps.json`. */
const TILE_MODULES: Record<string, number> = {
  'cinder_flats/surface': require('./tiles/cinder_flats-surface.webp'),
  'harrow_docks/surface': require('./tiles/harrow_docks-surface.webp'),
  'glasswood/surface': require('./tiles/glasswood-surface.webp'),
  'sunken_metro/top': require('./tiles/sunken_metro-top.webp'),
  'sunken_metro/bottom': require('./tiles/sunken_metro-bottom.webp'),
  'meridian_array/surface': require('./tiles/meridian_array-surface.webp'),
  'frostline_quarry/surface': require('./tiles/frostline_quarry-surface.webp'),
};

function getTileUrl(mapId: string, floorId: string): string {
  const tileModule = TILE_MODULES[`${mapId}/${floorId}`];
  if (!tileModule) throw new Error(`Floor "${floorId}" of map "${mapId}" has no tile`);
  return Asset.fromModule(tileModule).uri;
}

export function createSampleMaps(): GameMap[] {
  return MAP_LAYOUTS.map(({ id, name, areas, floorIds, conditions }) => ({
    id,
    name,
    bounds: PLAYABLE_BOUNDS,
    areas: areas.map(({ name, x, y, lootZones, floorId }) => ({ name, x, y, lootZones, floorId })),
    size: SAMPLE_MAP_SIZE,
    tileSizePx: SAMPLE_MAP_SIZE.height,
    floors: floorIds.map((floorId) => ({
      id: floorId,
      tileUrlTemplates: [getTileUrl(id, floorId)],
    })),
    conditions,
  }));
}

export function createSampleMapPoints(mapId: string): MapPoint[] {
  const layout = MAP_LAYOUTS.find(({ id }) => id === mapId);
  return layout ? generateMapPoints(layout) : [];
}
