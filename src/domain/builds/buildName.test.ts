import { parseBuildName } from './buildName';

it.each([
  ['  Solo   looter ', { name: 'Solo looter' }],
  ['x'.repeat(40), { name: 'x'.repeat(40) }],
  ['x'.repeat(41), { error: 'tooLong' }],
  ['   ', { error: 'empty' }],
  ['TANK', { error: 'duplicate' }],
])('parses %j as %j', (text, expectedResult) => {
  expect(parseBuildName(text, ['Tank'])).toEqual(expectedResult);
});

it('counts a surrogate pair as one character', () => {
  const name = '🔥'.repeat(40);

  expect(parseBuildName(name, [])).toEqual({ name });
});
