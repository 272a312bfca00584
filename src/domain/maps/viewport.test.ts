import * as fc from 'fast-check';

import { getViewportBounds, quantizeViewport } from './viewport';

const SIZE = { width: 390, height: 844 };
const OVERVIEW_SCALE = 0.1;

it('stays in one cell during a short pan', () => {
  expect(quantizeViewport({ x: 1290, y: 1300 }, 1, OVERVIEW_SCALE)).toEqual(
    quantizeViewport({ x: 1250, y: 1260 }, 1, OVERVIEW_SCALE),
  );
});

it.each([
  [0.06, 0.05],
  [0.1, 0.1],
  [0.28, 0.2],
])('rounds the scale %d down to %d', (exactScale, expectedScale) => {
  expect(quantizeViewport({ x: 0, y: 0 }, exactScale, OVERVIEW_SCALE).scale).toBe(expectedScale);
});

it('covers the screen for every transform', () => {
  const coordinate = fc.integer({ min: 0, max: 8000 });
  const scales = fc.double({ min: 0.04, max: 2.1, noNaN: true });
  fc.assert(
    fc.property(coordinate, coordinate, scales, (x, y, scale) => {
      const [minX, minY, maxX, maxY] = getViewportBounds(
        quantizeViewport({ x, y }, scale, OVERVIEW_SCALE),
        SIZE,
      );

      expect(Math.min(x - minX, maxX - x) * scale).toBeGreaterThan(SIZE.width / 2);
      expect(Math.min(y - minY, maxY - y) * scale).toBeGreaterThan(SIZE.height / 2);
    }),
  );
});
