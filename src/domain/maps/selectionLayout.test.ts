import type { MapPoint } from '@/types/map';

import { createLabel } from './areaLabels';
import type { MarkerLayout } from './markerLayout';
import { applySelection } from './selectionLayout';
import { createMapArea, createMapPoint } from '../../../tests/support/mapBuilders';

const DEPOT = createMapArea('Depot');
const POINT_SELECTION = { kind: 'point', point: createMapPoint('selected') } as const;
const AREA_SELECTION = { kind: 'area', area: DEPOT } as const;

function createCluster(seed: MapPoint) {
  return { x: seed.x, y: seed.y, seed, points: [seed], coveredPoints: [] };
}

function createLayout(fields: Partial<MarkerLayout> = {}): MarkerLayout {
  return { clusters: [], labels: [], stopBadges: [], ...fields };
}

it.each([POINT_SELECTION, AREA_SELECTION])(
  'omits a cluster under the selected $kind',
  (selection) => {
    const near = createCluster(createMapPoint('near', { x: 40 }));
    const far = createCluster(createMapPoint('far', { x: 80 }));

    expect(applySelection(createLayout({ clusters: [near, far] }), selection, 1).clusters).toEqual([
      far,
    ]);
  },
);

it('omits a label under the selected point', () => {
  const layout = createLayout({ labels: [createLabel(DEPOT, 1)] });

  expect(applySelection(layout, POINT_SELECTION, 1).labels).toEqual([]);
});

it('adds the label of a selected area that has none', () => {
  expect(applySelection(createLayout(), AREA_SELECTION, 1).labels).toMatchObject([{ area: DEPOT }]);
});
