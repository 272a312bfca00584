import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/constants/time';

import { fakeAds } from '../../dev/fakeAds';
import { fakeBilling } from '../../dev/fakeBilling';
import { advanceTime, pressRole, renderApp, resumeAppAfter } from '../support/renderApp';
import { changeScenario, queryAdBanner } from '../support/settings';

function createAdsSpy() {
  return { showBanner: jest.fn(fakeAds.showBanner) };
}

async function renderAppAfterPurchase() {
  const app = await renderApp({ path: '/settings' });
  await pressRole('button', 'Buy for $2.99');
  return app;
}

describe('the banner', () => {
  it('is labelled as an ad', async () => {
    await renderApp();

    expect(queryAdBanner()).toHaveTextContent(/^Advertisement/);
  });

  it('opens the purchase', async () => {
    await renderApp();

    await pressRole('button', /Keepsack without ads/);

    expect(screen.getByRole('button', { name: 'Buy for $2.99' })).toBeOnTheScreen();
  });

  it('collapses when the ad fails to load', async () => {
    await renderApp({ scenario: { ad: 'failure' } });

    expect(queryAdBanner()).toBeNull();
  });

  it('takes no space when the service has no ad', async () => {
    await renderApp({ services: { ads: { showBanner: () => null } } });

    expect(queryAdBanner()).toBeNull();
  });

  it('is never requested at launch for an owner', async () => {
    const { restartApp } = await renderAppAfterPurchase();
    const ads = createAdsSpy();

    await restartApp({ services: { ads } });

    expect(ads.showBanner).not.toHaveBeenCalled();
  });

  it('is never requested after a reinstall while a slow store confirms ownership', async () => {
    const ads = createAdsSpy();
    await renderApp({ services: { ads }, scenario: { store: 'delay', ownership: 'owned' } });

    await advanceTime(5000);
    await advanceTime(MINUTE_MS);

    expect(ads.showBanner).not.toHaveBeenCalled();
  });

  it('appears when the first ownership check fails', async () => {
    await renderApp({ scenario: { store: 'unreachable' } });

    expect(queryAdBanner()).toBeVisible();
  });

  it('appears when the first ownership check times out', async () => {
    const billing = { ...fakeBilling, getOwned: () => new Promise<never>(() => {}) };
    await renderApp({ services: { billing } });
    expect(queryAdBanner()).toBeNull();

    await advanceTime(10_000);

    expect(queryAdBanner()).toBeVisible();
  });
});

describe('the ownership check', () => {
  it('removes ads at launch when a pending purchase has completed', async () => {
    const { restartApp } = await renderApp({ scenario: { ownership: 'pending' } });

    await restartApp({ scenario: { ownership: 'owned' } });

    expect(queryAdBanner()).toBeNull();
  });

  it('removes ads when a pending purchase completes while the app is open', async () => {
    await renderApp({ scenario: { ownership: 'pending' } });

    await changeScenario({ ownership: 'owned' });

    expect(queryAdBanner()).toBeNull();
  });

  it('runs on return to the foreground', async () => {
    await renderApp();
    await changeScenario({ ownership: 'owned' });
    expect(queryAdBanner()).toBeVisible();

    await resumeAppAfter(MINUTE_MS);

    expect(queryAdBanner()).toBeNull();
  });

  it('keeps ad removal when the store is unreachable', async () => {
    const { restartApp } = await renderAppAfterPurchase();

    await restartApp({ scenario: { store: 'unreachable' } });

    expect(queryAdBanner()).toBeNull();
  });

  it('revokes ad removal after a refund', async () => {
    const { restartApp } = await renderAppAfterPurchase();

    await restartApp({ scenario: { ownership: 'refunded' } });

    expect(queryAdBanner()).toBeVisible();
  });
});
