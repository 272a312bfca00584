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

it.each(['depot', 'DÉPÔT'])('moves to an accented word for the query %j', (query) => {
  const body = 'Suivre le mur extérieur puis traverser la cour vers le dépôt.';

  expect(getNoteExcerpt(body, query)).toBe('…la cour vers le dépôt.');
});

it('ends a truncated excerpt with an ellipsis', () => {
  expect(getNoteExcerpt('x'.repeat(10_000), '')).toBe(`${'x'.repeat(140)}…`);
});
