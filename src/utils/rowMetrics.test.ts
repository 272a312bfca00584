import { createRowMetrics } from './rowMetrics';

it.each([
  ['the first row', 0, 0, 100],
  ['a measured row', 1, 100, 60],
  ['the row after a measured row', 2, 160, 100],
  ['a distant row', 50, 4960, 100],
])('positions %s', (_, index, offset, length) => {
  const metrics = createRowMetrics(100);

  metrics.setRowHeight(1, 60);

  expect(metrics.getRowLayout(index)).toEqual({ index, offset, length });
});

it('moves the later rows when a height changes', () => {
  const metrics = createRowMetrics(100);
  metrics.setRowHeight(0, 120);
  metrics.setRowHeight(1, 60);

  metrics.setRowHeight(0, 80);

  expect(metrics.getRowLayout(1).offset).toBe(80);
});
