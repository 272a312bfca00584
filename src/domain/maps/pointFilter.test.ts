import type { MapFilter } from '@/types/map';

import { applyShownKinds, filterPoints } from './pointFilter';
import { createMapPoint } from '../../../tests/support/mapBuilders';

const NO_FILTER: MapFilter = { hiddenTypes: [], hiddenKinds: [] };

describe('filterPoints', () => {
  const points = [
    createMapPoint('locker', { kind: 'locker' }),
    createMapPoint('wasp', { type: 'enemy', kind: 'wasp', floorId: 'top' }),
    createMapPoint('snow', { conditions: ['Cold Snap'] }),
  ];

  it.each([
    ['an ordinary raid', {}, {}, ['locker', 'wasp']],
    ['a matching condition', {}, { condition: 'Cold Snap' }, ['locker', 'wasp', 'snow']],
    ['another condition', {}, { condition: 'Night Raid' }, ['locker', 'wasp']],
    ['another floor', {}, { floorId: 'bottom' }, ['locker']],
    ['a hidden layer', { hiddenTypes: ['enemy'] }, {}, ['locker']],
    ['a hidden kind', { hiddenKinds: ['locker'] }, {}, ['wasp']],
  ])('applies %s', (_, filter, setting, expectedIds) => {
    const result = filterPoints(
      points,
      { ...NO_FILTER, ...filter },
      { floorId: 'top', ...setting },
    );

    expect(result.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('applyShownKinds', () => {
  it('turns a hidden layer on with only the chosen kind', () => {
    const filter: MapFilter = { hiddenTypes: ['loot'], hiddenKinds: ['wasp'] };

    expect(applyShownKinds(filter, 'loot', ['bag', 'car'], ['car'])).toEqual({
      hiddenTypes: [],
      hiddenKinds: ['wasp', 'bag'],
    });
  });

  it('hides the layer instead of its last kind', () => {
    const filter: MapFilter = { hiddenTypes: [], hiddenKinds: ['bag'] };

    expect(applyShownKinds(filter, 'loot', ['bag', 'car'], [])).toEqual({
      hiddenTypes: ['loot'],
      hiddenKinds: [],
    });
  });
});
