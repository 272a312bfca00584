import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

it('check 1: shows an empty state with Retry on a first launch offline', async () => {
  await renderApp({ scenario: { network: 'offline' } });

  expect(screen.getByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('check 2: shows the item count of the source and the sync time after the first sync', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Items, 597' })).toBeOnTheScreen();
  expect(screen.getByText(/^Synced today at \d/)).toBeOnTheScreen();
});
