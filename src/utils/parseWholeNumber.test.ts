import { parseWholeNumber } from './parseWholeNumber';

const MAX_VALUE = 9_999_999;

it.each([
  ['0', 0],
  ['007', 7],
  ['12400', 12_400],
  ['  12400 ', 12_400],
  ['12,400', 12_400],
  ['12.400', 12_400],
  ['12 400', 12_400],
  ['12\u00A0400', 12_400],
  ['12\u202F400', 12_400],
  ['12’400', 12_400],
  ['１２４００', 12_400],
  ['１２，４００', 12_400],
  ['9,999,999', MAX_VALUE],
])('parses %j as %d', (text, value) => {
  expect(parseWholeNumber(text, MAX_VALUE)).toEqual({ value });
});

it.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['-5', 'negative'],
  ['−12,400', 'negative'],
  ['－５', 'negative'],
  ['12.5', 'fraction'],
  ['12,40', 'fraction'],
  ['.5', 'fraction'],
  ['0.400', 'fraction'],
  ['1,234.567', 'fraction'],
  ['many', 'notNumeric'],
  ['12k', 'notNumeric'],
  ['1e3', 'notNumeric'],
  ['0x10', 'notNumeric'],
  ['12 40', 'notNumeric'],
  ['10,000,000', 'tooLarge'],
  ['9'.repeat(30), 'tooLarge'],
])('rejects %j as %s', (text, error) => {
  expect(parseWholeNumber(text, MAX_VALUE)).toEqual({ error });
});
