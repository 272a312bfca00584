import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/constants/time';
import { getLocale } from '@/i18n/locale';

import { RECORDING_TIME } from '../support/recordings';
import { pressRole, renderApp, resumeAppAfter } from '../support/renderApp';
import { changeScenario, getSourceStatus, queryAdBanner } from '../support/settings';

it('check 11: removes the ad when the purchase completes', async () => {
  await renderApp();
  expect(queryAdBanner()).toBeVisible();

  await pressRole('button', /^Settings,/);
  await pressRole('button', 'Buy for $2.99');
  await pressRole('button', 'Back');

  expect(queryAdBanner()).toBeNull();
});

it('check 11: removes the ad again on Restore after a reinstall', async () => {
  await renderApp({ scenario: { ownership: 'restorable' } });
  expect(queryAdBanner()).toBeVisible();

  await pressRole('button', /^Settings,/);
  await pressRole('button', 'Restore');
  await pressRole('button', 'Back');

  expect(queryAdBanner()).toBeNull();
});

async function failSyncAfterOneHour() {
  await renderApp({ path: '/settings' });
  await resumeAppAfter(HOUR_MS);
  await changeScenario({ source: 'http500' });
  await pressRole('button', 'Sync now');
}

it('check 12: keeps the old data after a failed sync', async () => {
  await failSyncAfterOneHour();

  await pressRole('button', 'Back');

  expect(screen.getByRole('button', { name: 'Items, 597' })).toBeOnTheScreen();
});

it('check 12: marks the data stale after a failed sync', async () => {
  await failSyncAfterOneHour();

  expect(getSourceStatus('arctracker')).toHaveTextContent(/May be outdated/);
});

it('check 12: shows the last sync time in the banner after a failed sync', async () => {
  await failSyncAfterOneHour();

  const syncTime = getLocale('en').formatPastTime(RECORDING_TIME, Date.now());
  expect(screen.getByText(`Couldn’t update. Last sync ${syncTime}.`)).toBeOnTheScreen();
});
