import { screen } from '@testing-library/react-native';
import maxBy from 'lodash/maxBy';

import { SAMPLE_ITEMS } from '../../dev/sample/items';
import { pressRole, renderApp, typeText } from '../support/renderApp';

it('shows the reason line of each row while searching', async () => {
  await renderApp({ path: '/items' });

  await typeText('Search 597 items', 'brokn radio');

  expect(screen.getByTestId('item-row')).toHaveTextContent(
    /Broken Radio.*Scrap.*Recycle 150 vs sell 100/,
  );
});

it.each([
  ['Category', 'Key', SAMPLE_ITEMS.filter(({ category }) => category === 'Key').length],
  ['Rarity', 'Epic', SAMPLE_ITEMS.filter(({ rarity }) => rarity === 'epic').length],
  ['Keep label', 'Scrap', 139],
])('filters by %s', async (filterName, optionName, expectedCount) => {
  await renderApp({ path: '/items' });

  await pressRole('button', filterName);
  await pressRole('radio', optionName);

  expect(screen.getByText(`${expectedCount} items`)).toBeOnTheScreen();
});

it('sorts by value', async () => {
  await renderApp({ path: '/items' });

  await pressRole('button', 'Sort by');
  await pressRole('radio', 'Value');

  expect(screen.getAllByTestId('item-row')[0]).toHaveTextContent(
    maxBy(SAMPLE_ITEMS, 'sellValue').sellValue.toLocaleString('en'),
    { exact: false },
  );
});

it('clears the query from the no-results state', async () => {
  await renderApp({ path: '/items' });
  await typeText('Search 597 items', 'zzzz');

  await pressRole('button', 'Clear filters');

  expect(screen.getByText('597 items')).toBeOnTheScreen();
});
