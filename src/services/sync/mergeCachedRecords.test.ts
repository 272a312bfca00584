import { mergeCachedRecords } from './mergeCachedRecords';

const cachedRecords = ['a', 'b', 'c'].map((id) => ({ id, version: 'cached' }));
const records = [{ id: 'a', version: 'fetched' }];

it.each([
  ['drops a cached record that the response omits', [], ['a fetched']],
  ['keeps the cached copy of a malformed record', ['b'], ['a fetched', 'b cached']],
  [
    'keeps every cached record when a malformed one has no id',
    [null],
    ['a fetched', 'b cached', 'c cached'],
  ],
])('%s', (_, invalidRecordIds, expected) => {
  expect(
    mergeCachedRecords({ records, invalidRecordIds }, cachedRecords).map(
      ({ id, version }) => `${id} ${version}`,
    ),
  ).toEqual(expected);
});
