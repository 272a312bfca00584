import range from 'lodash/range';
import uniq from 'lodash/uniq';

import { getFittingScale } from '@/domain/maps/geometry';
import { createMarkerQuery } from '@/domain/maps/markerLayout';
import { filterPoints } from '@/domain/maps/pointFilter';
import { getViewportBounds, quantizeScale, quantizeViewport } from '@/domain/maps/viewport';
import { getBundledMaps } from '@/services/gameData/bundled/maps';
import type { GameMap, MapPoint, PointGroup } from '@/types/map';

import { listOverlaps } from '../support/markerOverlaps';
import { createRecordedGameData } from '../support/stubbedGameData';

/** What the first view of a map fills on the smallest phone. */
const OVERVIEW_SIZE = { width: 288, height: 388 };
const SCREEN_SIZE = { width: 430, height: 932 };
const MIN_SCALE = 0.025;
const MAX_SCALE = 2.5;
const SCALE_STEP = 0.01;
const NO_FILTER = { hiddenTypes: [], hiddenKinds: [] };

/** Returns the overlaps in the view of each area of `map`, on each floor and at each zoom level. */
function listMapOverlaps(map: GameMap, allPoints: MapPoint[], group?: PointGroup) {
  const overviewScale = getFittingScale(map.bounds, OVERVIEW_SIZE);
  const scales = range(MIN_SCALE, MAX_SCALE, SCALE_STEP).map((exactScale) =>
    quantizeScale(exactScale, overviewScale),
  );
  const cells = uniq(scales).flatMap((scale) =>
    map.areas.map((area) => quantizeViewport(area, scale, scale)),
  );
  return map.floors.flatMap(({ id: floorId }) => {
    const points = filterPoints(allPoints, NO_FILTER, { floorId });
    const queryMarkers = createMarkerQuery({ map, floorId, points, group, overviewScale });
    return cells.flatMap((cell) =>
      listOverlaps(queryMarkers(getViewportBounds(cell, SCREEN_SIZE), cell.scale), cell.scale),
    );
  });
}

describe.each(getBundledMaps())('the markers and labels of $id', (map) => {
  let points: MapPoint[];

  beforeAll(async () => {
    points = (await createRecordedGameData().fetchMapPoints(map.id)).records;
  });

  it('do not overlap with every layer shown', () => {
    expect(listMapOverlaps(map, points)).toEqual([]);
  });

  it('do not overlap with a group of enemy spawns shown', () => {
    const group = { title: 'Enemies', points: points.filter(({ type }) => type === 'enemy') };

    expect(listMapOverlaps(map, points, group)).toEqual([]);
  });
});
