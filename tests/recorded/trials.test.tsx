import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { createRecordedGameData } from '../support/stubbedGameData';

function renderRecordedApp(path: string) {
  return renderApp({ path, services: { gameData: createRecordedGameData() } });
}

it('lists 5 trials at 06:00Z', async () => {
  await renderRecordedApp('/trials');

  expect(screen.getAllByRole('checkbox')).toHaveLength(5);
});

it('shows 4 hours until the reset at 06:00Z', async () => {
  await renderRecordedApp('/trials');

  expect(screen.getByRole('timer')).toHaveTextContent('04:00:00');
});

it('previews 5 trials of next week', async () => {
  await renderRecordedApp('/trials');

  expect(screen.getAllByTestId('upcoming-trial')).toHaveLength(5);
});

it('links the items, enemies and maps that the trials name', async () => {
  await renderRecordedApp('/trials');

  expect(screen.getAllByRole('link').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Deadline',
    'Blaze Grenade',
    'Medium Ammo',
    'Pendola Pass',
    'ARC Turbine',
    'Comet',
    'Queen',
    'Matriarch',
    'Pendola Pass',
  ]);
});

it('shows the message for a missing leaderboard', async () => {
  await renderRecordedApp('/leaderboard');

  expect(screen.getByRole('heading', { name: 'No ranking to show' })).toBeOnTheScreen();
});
