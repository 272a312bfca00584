import clamp from 'lodash/clamp';

import type { Bounds } from '@/types/geometry';
import type { GameMap, MapFloor } from '@/types/map';

/** Image pixels per screen point below which the next finer zoom level is used. */
const MIN_TILE_DENSITY = 1.5;

export type MapTile = { url: string; bounds: Bounds };

/** Returns the zoom level whose tiles are sharp at `scale`, in screen points per map pixel. */
export function selectTileZoom(floor: MapFloor, scale: number): number {
  const maxZoom = floor.tileUrlTemplates.length - 1;
  return clamp(maxZoom + Math.ceil(Math.log2(scale * MIN_TILE_DENSITY)), 0, maxZoom);
}

/** Returns the tiles of level `zoom` that intersect `bounds`. Edge tiles have their cropped size. */
function listTiles(map: GameMap, floor: MapFloor, zoom: number, bounds: Bounds): MapTile[] {
  const template = floor.tileUrlTemplates[zoom];
  if (template === undefined) return [];

  const { width, height } = map.size;
  const span = map.tileSizePx * 2 ** (floor.tileUrlTemplates.length - 1 - zoom);
  const firstColumn = Math.floor(Math.max(bounds[0], 0) / span);
  const firstRow = Math.floor(Math.max(bounds[1], 0) / span);
  const tiles: MapTile[] = [];
  for (let row = firstRow; row * span < Math.min(bounds[3], height); row++) {
    for (let column = firstColumn; column * span < Math.min(bounds[2], width); column++) {
      const [left, top] = [column * span, row * span];
      tiles.push({
        url: template.replace('{x}', String(column)).replace('{y}', String(row)),
        bounds: [left, top, Math.min(left + span, width), Math.min(top + span, height)],
      });
    }
  }
  return tiles;
}

/**
 * Returns the tiles that intersect `bounds` on every level up to `zoom`, coarsest first.
 * Drawn in this order, a tile that is pending or missing is covered by its ancestors.
 */
export function listTilePyramid(
  map: GameMap,
  floor: MapFloor,
  zoom: number,
  bounds: Bounds,
): MapTile[] {
  return floor.tileUrlTemplates
    .slice(0, zoom + 1)
    .flatMap((_, level) => listTiles(map, floor, level, bounds));
}

/** Returns the URLs that cover the playable area of every floor, without the finest levels. */
export function listPrefetchUrls(map: GameMap, omittedLevelCount: number): string[] {
  return map.floors.flatMap((floor) => {
    const zoom = Math.max(floor.tileUrlTemplates.length - 1 - omittedLevelCount, 0);
    return listTilePyramid(map, floor, zoom, map.bounds).map(({ url }) => url);
  });
}
