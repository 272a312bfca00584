import * as z from 'zod';

import { decodeValue, encodeValue } from './valueFormat';

const FORMAT = {
  name: 'example',
  schema: z.string(),
  migrations: [
    (value: unknown) => `${z.string().parse(value)}>2`,
    (value: unknown) => `${value}>3`,
  ],
};

it.each([
  [1, 'a>2>3'],
  [2, 'a>3'],
  [3, 'a'],
])('migrates a value of version %i to %j', (version, expectedValue) => {
  expect(decodeValue(JSON.stringify({ version, value: 'a' }), FORMAT)).toEqual({
    value: expectedValue,
  });
});

it('reports a version above the current one as newer', () => {
  expect(decodeValue('{"version":4,"value":"a"}', FORMAT)).toEqual({ fault: 'newerVersion' });
});

it('reports a value as invalid when its migration throws', () => {
  expect(decodeValue('{"version":1,"value":7}', FORMAT)).toEqual({ fault: 'invalidValue' });
});

it('writes the version that follows the last migration', () => {
  expect(encodeValue('a', FORMAT)).toBe('{"version":3,"value":"a"}');
});
