import { sortItems } from './itemSorting';
import { createItem } from '../../../tests/support/builders';

const items = [
  createItem('unlisted'),
  createItem('weightless', { sellValue: 500, weightKg: 0, rarity: 'common' }),
  createItem('light', { sellValue: 100, weightKg: 0.1, rarity: 'epic' }),
  createItem('heavy', { sellValue: 900, weightKg: 9, rarity: 'rare' }),
];

it.each([
  ['value', ['heavy', 'weightless', 'light', 'unlisted']],
  ['valuePerKg', ['light', 'heavy', 'unlisted', 'weightless']],
  ['rarity', ['light', 'heavy', 'weightless', 'unlisted']],
])('sorts by %s with missing values last', (sortOrder, expectedIds) => {
  expect(sortItems(items, sortOrder).map(({ id }) => id)).toEqual(expectedIds);
});
