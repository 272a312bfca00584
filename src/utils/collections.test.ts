import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { bucketSortBy } from './collections';

it('sorts by buckets in the same order as a stable comparison sort', () => {
  const records = fc.record({ key: fc.integer({ min: -12, max: 12 }), id: fc.nat() });

  fc.assert(
    fc.property(fc.array(records), (values) => {
      expect(bucketSortBy(values, ({ key }) => key)).toEqual(sortBy(values, 'key'));
    }),
  );
});
