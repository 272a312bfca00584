import times from 'lodash/times';

import { cacheNoteBodies, searchNotes } from './noteSearch';
import { createNote } from '../../../tests/support/playerRecords';
import { buildSearchIndex } from '../search/searchIndex';

const NOTES = [
  createNote({ id: 'route', title: 'North route', body: 'Take the elevator behind the café.' }),
  createNote({ id: 'elevator', title: 'Elevator timing', body: 'Hide behind the crane.' }),
  createNote({ id: 'crate', title: 'Crate spots', body: '北のエレベーター' }),
];

it.each([
  ['ranks a title match before a body match', 'elevator', ['elevator', 'route']],
  ['matches words across the title and the body', 'behind north', ['route']],
  ['ignores case and accents in the body', 'CAFE', ['route']],
  ['matches inside text without spaces', 'えれべ', ['crate']],
  ['tolerates a typo in the title', 'elevtaor', ['elevator']],
  ['drops typo matches when an exact match exists', 'crane', ['elevator']],
  ['requires every word', 'north timing', []],
  ['keeps the order for a query of punctuation', '?!', ['route', 'elevator', 'crate']],
])('%s', (_, query, expectedIds) => {
  const titleIndex = buildSearchIndex(NOTES, ({ title }) => [title]);

  expect(searchNotes(titleIndex, query).map(({ id }) => id)).toEqual(expectedIds);
});

it('caches bodies in batches of the character budget', () => {
  const notes = times(5, () => createNote({ body: 'x'.repeat(10) }));

  expect(times(3, () => cacheNoteBodies(notes, 20))).toEqual([false, false, true]);
});
