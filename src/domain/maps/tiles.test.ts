import { listPrefetchUrls, listTilePyramid, selectTileZoom } from './tiles';
import { createGameMap } from '../../../tests/support/mapBuilders';

const map = createGameMap();
const floor = map.floors[0]!;

it.each([
  [0.01, 0],
  [0.08, 0],
  [0.125, 1],
  [0.25, 2],
  [0.5, 3],
  [2, 3],
])('selects the zoom level for scale %s', (scale, expectedZoom) => {
  expect(selectTileZoom(floor, scale)).toBe(expectedZoom);
});

it('lists only the visible tiles, above their ancestors', () => {
  const tiles = listTilePyramid(map, floor, 3, [4200, 100, 4700, 400]);

  expect(tiles.map(({ url }) => url)).toEqual(['0/1/0', '1/2/0', '2/4/0', '3/8/0', '3/9/0']);
});

it('crops an edge tile to the image', () => {
  expect(listTilePyramid(map, floor, 0, [7000, 7000, 9000, 9000])).toEqual([
    { url: '0/1/1', bounds: [4096, 4096, 8000, 8000] },
  ]);
});

it('lists no tile outside the image', () => {
  expect(listTilePyramid(map, floor, 0, [-9000, -9000, 20_000, 20_000])).toHaveLength(4);
});

it('prefetches the playable area without the finest levels', () => {
  expect(listPrefetchUrls(map, 2)).toHaveLength(2 * 2 + 3 * 3);
});
