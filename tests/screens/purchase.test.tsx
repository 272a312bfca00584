import { screen } from '@testing-library/react-native';

import { createStoreBilling } from '@/services/billing/storeBilling';

import { advanceTime, pressRole, renderApp } from '../support/renderApp';
import { changeScenario, queryAdBanner } from '../support/settings';

function getNotice() {
  return screen.getByTestId('purchase-notice');
}

describe.each([
  { purchase: 'pending', expectedNotice: /Your purchase is pending/ },
  { purchase: 'cancelled', expectedNotice: /Cancelled\. You weren’t charged/ },
  { purchase: 'failure', expectedNotice: /The store says: Your payment method was declined/ },
] as const)('a purchase with the outcome $purchase', ({ purchase, expectedNotice }) => {
  beforeEach(async () => {
    await renderApp({ path: '/settings', scenario: { purchase } });
    await pressRole('button', 'Buy for $2.99');
  });

  it('shows the reason', () => {
    expect(getNotice()).toHaveTextContent(expectedNotice);
  });

  it('leaves ads on', () => {
    expect(queryAdBanner()).toBeOnTheScreen();
  });
});

it('confirms a completed purchase', async () => {
  await renderApp({ path: '/settings' });

  await pressRole('button', 'Buy for $2.99');

  expect(screen.getByRole('heading', { name: 'Ads removed' })).toBeOnTheScreen();
});

it('disables both buttons during a purchase', async () => {
  await renderApp({ path: '/settings' });
  await changeScenario({ store: 'delay' });

  await pressRole('button', 'Buy for $2.99');

  expect(screen.getByRole('button', { name: 'Buy for $2.99' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

it('applies a purchase that completes after the player leaves Settings', async () => {
  await renderApp({ path: '/settings' });
  await changeScenario({ store: 'delay' });
  await pressRole('button', 'Buy for $2.99');
  await pressRole('button', 'Back');

  await advanceTime(5000);

  expect(queryAdBanner()).toBeNull();
});

it('shows a purchase that is still pending at launch', async () => {
  await renderApp({ path: '/settings', scenario: { ownership: 'pending' } });

  expect(getNotice()).toHaveTextContent(/Your purchase is pending/);
});

it('shows a notice when Restore finds no purchase', async () => {
  await renderApp({ path: '/settings' });

  await pressRole('button', 'Restore');

  expect(getNotice()).toHaveTextContent(/No purchase found/);
});

it('reports the store as unreachable while offline', async () => {
  await renderApp({ path: '/settings', scenario: { network: 'offline' } });

  expect(getNotice()).toHaveTextContent(/The store can’t be reached/);
});

it('loads the price on reconnect', async () => {
  await renderApp({ path: '/settings', scenario: { network: 'offline' } });

  await changeScenario({ network: 'cellular' });

  expect(screen.getByRole('button', { name: 'Buy for $2.99' })).toBeEnabled();
});

it('reports the store as unavailable without the native module', async () => {
  await renderApp({ path: '/settings', services: { billing: createStoreBilling(null) } });

  expect(getNotice()).toHaveTextContent(/The store is unavailable/);
});

it('disables Buy without the native module', async () => {
  await renderApp({ path: '/settings', services: { billing: createStoreBilling(null) } });

  expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
});
