import { screen } from '@testing-library/react-native';

import { layOutCanvas, pressElement, pressRole, renderApp } from '../support/renderApp';

async function openGraph(itemId: string) {
  await renderApp({ path: `/items/${itemId}/graph` });
  await layOutCanvas();
}

it('recentres on a tapped node', async () => {
  await openGraph('gear_assembly');

  await pressRole('button', /^Scrap Metal: Gear Assembly uses \d+ Scrap Metal/);

  expect(screen.getByTestId('graph-center-card')).toHaveTextContent(/^Scrap Metal/);
});

it('returns to the previous centre with Back', async () => {
  await openGraph('gear_assembly');
  await pressRole('button', /^Scrap Metal: Gear Assembly uses/);

  await pressRole('button', 'Back');

  expect(screen.getByTestId('graph-center-card')).toHaveTextContent(/^Gear Assembly/);
});

it('recentres on an item chosen from an overflow list', async () => {
  await openGraph('scrap_metal');
  await pressRole('button', /^Scrap Metal: Comes from, \d+ more/);

  await pressElement(screen.getAllByText(/^×\d/)[0]);

  expect(
    screen.getByRole('button', { name: /^Scrap Metal: .+ recycles into \d+ Scrap Metal/ }),
  ).toBeOnTheScreen();
});

it('offers to show the links that the toggles hide', async () => {
  await openGraph('broken_radio');

  await pressRole('checkbox', 'Recycling');

  expect(screen.getByRole('button', { name: 'Show all links' })).toBeOnTheScreen();
});

it('shows an empty state for an item with no links', async () => {
  await renderApp({ path: '/items/engraved_pocket_watch/graph' });

  expect(screen.getByRole('heading', { name: 'This item stands alone' })).toBeOnTheScreen();
});

it('hides Fit to screen for an item with no links', async () => {
  await renderApp({ path: '/items/engraved_pocket_watch/graph' });

  expect(screen.queryByRole('button', { name: 'Fit to screen' })).not.toBeOnTheScreen();
});

it('shows only the direct neighbours at one hop', async () => {
  await openGraph('gear_assembly');
  const queryIndirectNodes = () =>
    screen.queryAllByRole('button', { name: /recycles into \d+ Scrap Metal/ });
  expect(queryIndirectNodes()).not.toHaveLength(0);

  await pressRole('radio', '1 hop');

  expect(queryIndirectNodes()).toHaveLength(0);
});
