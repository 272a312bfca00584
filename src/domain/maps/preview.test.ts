import { getPreviewBounds, getRouteAspectRatio } from './preview';

const IMAGE_SIZE = { width: 1000, height: 2000 };

describe('getPreviewBounds', () => {
  it.each([
    ['centres a view that is within the image', { x: 500, y: 500 }, 400, [300, 300, 700, 700]],
    ['shifts a view that crosses an edge', { x: 50, y: 1950 }, 400, [0, 1600, 400, 2000]],
    ['centres an oversized view on the image', { x: 50, y: 600 }, 1200, [-100, 0, 1100, 1200]],
  ])('%s', (_, center, side, expectedBounds) => {
    expect(getPreviewBounds(center, { width: side, height: side }, IMAGE_SIZE)).toEqual(
      expectedBounds,
    );
  });
});

describe('getRouteAspectRatio', () => {
  it.each([
    [0, 1],
    [800, 1],
    [1000, 0.8],
  ])('gives a route of height %d the ratio %d', (routeHeight, expectedRatio) => {
    const stops = [
      { x: 0, y: 0 },
      { x: 0, y: routeHeight },
    ];

    expect(getRouteAspectRatio(stops, IMAGE_SIZE)).toBe(expectedRatio);
  });
});
