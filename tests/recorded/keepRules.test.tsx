import { screen } from '@testing-library/react-native';

import { pressRole, renderApp, typeText } from '../support/renderApp';
import { createRecordedGameData } from '../support/stubbedGameData';

function renderRecordedApp(path: string, progress = {}) {
  return renderApp({ path, progress, services: { gameData: createRecordedGameData() } });
}

it('lists 992 items', async () => {
  await renderRecordedApp('/items');

  expect(screen.getByText('992 items')).toBeOnTheScreen();
});

it.each([
  ['all', ['Keep 128', 'Sell 764', 'Scrap 100']],
  ['tracked', ['Keep 0', 'Sell 892', 'Scrap 100']],
])('counts the labels of a fresh install in scope %s', async (demandScope, expected) => {
  await renderRecordedApp('/keep', { demandScope });

  expect(
    screen.getAllByRole('tab', { name: /\d/ }).map(({ props }) => props.accessibilityLabel),
  ).toEqual(expected);
});

it.each([
  ['rusted_gear', {}, /Keep.?Needed 3 for your goals/],
  [
    'rusted_gear',
    { rusted_gear: 3 },
    /Sell extras.?Hold 3 for your goals · Recycle 1,580 vs sell 2,000/,
  ],
  ['music_box', {}, /Sell.?Sells for 5,000/],
  ['queen_reactor', {}, /Keep.?Needed 4 for your goals/],
])('labels %s with inventory %j', async (itemId, inventory, expected) => {
  await renderRecordedApp(`/items/${itemId}`, { inventory });

  expect(screen.getByTestId('keep-decision')).toHaveTextContent(expected);
});

it('values the salvage of Rusted Gear at 900', async () => {
  await renderRecordedApp('/items/rusted_gear');

  expect(screen.getByText('Worth 900')).toBeOnTheScreen();
});

it.each([
  ['light_ammo', '60', { chemicals: 6, metal_parts: 9 }],
  ['anvil_iv', '1', { advanced_mechanical_components: 6, hand_drill: 3, heavy_gun_parts: 6 }],
])('demands the materials of crafting %s × %s', async (itemId, quantity, expected) => {
  await renderRecordedApp(`/items/${itemId}`, { demandScope: 'tracked' });
  await pressRole('button', 'Track craft');
  await typeText('How many', quantity);
  await pressRole('button', 'Track');
  await pressRole('button', 'Back');

  await pressRole('tab', 'Keep');

  expect(screen.getAllByTestId(/^keep-row-/)).toHaveLength(Object.keys(expected).length);
  for (const [materialId, demand] of Object.entries(expected)) {
    expect(screen.getByTestId(`keep-row-${materialId}`)).toHaveTextContent(`Needed ${demand} for`, {
      exact: false,
    });
  }
});
