import { SAMPLE_ITEMS } from './items';
import { createSampleMapPoints, createSampleMaps } from './maps';
import { SAMPLE_QUESTS } from './quests';

const maps = createSampleMaps();

describe.each(maps)('sample map $id', (map) => {
  const points = createSampleMapPoints(map.id);

  it('has a tile URL for every floor', () => {
    for (const floor of map.floors) expect(floor.tileUrlTemplates).toEqual([expect.any(String)]);
  });

  it('has every point within its playable area', () => {
    const [minX, minY, maxX, maxY] = map.bounds;
    expect(points.filter(({ x, y }) => x < minX || x > maxX || y < minY || y > maxY)).toEqual([]);
  });

  it('has spots for exactly the quests that name it', () => {
    const quests = SAMPLE_QUESTS.filter(({ mapIds }) => mapIds.includes(map.id));
    expect(new Set(points.flatMap(({ questSlug }) => questSlug ?? []))).toEqual(
      new Set(quests.map(({ slug }) => slug)),
    );
  });

  it('refers only to sample items', () => {
    const itemIds = new Set(SAMPLE_ITEMS.map(({ id }) => id));
    expect(points.filter(({ itemId }) => itemId && !itemIds.has(itemId))).toEqual([]);
  });
});
