import * as fc from 'fast-check';

import { getViewportBounds, quantizeViewport } from './viewport';

const SIZE = { width: 390, height: 844 };

it('stays in one cell during a short pan', () => {
  expect(quantizeViewport({ x: 1290, y: 1300 }, 1)).toEqual(
    quantizeViewport({ x: 1250, y: 1260 }, 1),
  );
});

it('covers the screen for every transform', () => {
  const coordinate = fc.integer({ min: 0, max: 8000 });
  const scales = fc.double({ min: 0.04, max: 2.1, noNaN: true });
  fc.assert(
    fc.property(coordinate, coordinate, scales, (x, y, scale) => {
      const [minX, minY, maxX, maxY] = getViewportBounds(quantizeViewport({ x, y }, scale), SIZE);

      expect(Math.min(x - minX, maxX - x) * scale).toBeGreaterThan(SIZE.width / 2);
      expect(Math.min(y - minY, maxY - y) * scale).toBeGreaterThan(SIZE.height / 2);
    }),
  );
});
