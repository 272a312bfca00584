import { getNoteExcerpt } from './noteExcerpt';

const BODY = 'Follow the outer wall,\n\nthen cross the yard to the Elevator (north).';
const SINGLE_LINE_BODY = 'Follow the outer wall, then cross the yard to the Elevator (north).';

it.each([
  ['', SINGLE_LINE_BODY],
  ['outer', SINGLE_LINE_BODY],
  ['absent', SINGLE_LINE_BODY],
  ['elevator wall', '…cross the yard to the Elevator (north).'],
  ['(north', '…yard to the Elevator (north).'],
])('returns the excerpt for the query %j', (query, expected) => {
  expect(getNoteExcerpt(BODY, query)).toBe(expected);
});

it('bounds the length of the excerpt', () => {
  expect(getNoteExcerpt('x'.repeat(10_000), '')).toHaveLength(240);
});
