import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { SourceError } from '@/services/gameData/sourceError';

import { fakeGameData } from '../../dev/fakeGameData';
import { advanceTime, pressRole, renderApp, resumeAppAfter } from '../support/renderApp';
import { createOffer, createTrader } from '../support/traderBuilders';

describe('rotation', () => {
  const ROTATION = {
    records: [
      createTrader([createOffer('gold_bar', { price: 1 })], {
        isRotating: true,
        rotationEndsAt: '2026-11-03T06:00:05Z',
      }),
    ],
  };

  /** Opens the rotating trader from an item, five seconds before the end of the rotation. */
  async function openRotatingTrader() {
    const fetchRotatingTraders = jest.fn().mockResolvedValue(ROTATION);
    const app = await renderApp({
      path: '/items/gold_bar',
      services: { gameData: { ...fakeGameData, fetchRotatingTraders } },
    });
    await pressRole('button', /Trader/);
    fetchRotatingTraders.mockClear();
    return { ...app, fetchRotatingTraders };
  }

  it('counts down each second', async () => {
    await openRotatingTrader();

    await advanceTime(2 * SECOND_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('00:00:03');
  });

  it('counts down to the end of the rotation that the source serves at zero', async () => {
    const { fetchRotatingTraders } = await openRotatingTrader();
    fetchRotatingTraders.mockResolvedValue({
      records: [{ ...ROTATION.records[0], rotationEndsAt: '2026-11-10T06:30:00Z' }],
    });

    await resumeAppAfter(MINUTE_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('7d 0h');
  });

  it('does not repeat the request when the screen is reopened', async () => {
    const { fetchRotatingTraders } = await openRotatingTrader();
    await advanceTime(10 * SECOND_MS);

    await pressRole('button', 'Back');
    await pressRole('button', /Trader/);

    expect(fetchRotatingTraders).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a failed request when the screen is reopened', async () => {
    const { fetchRotatingTraders } = await openRotatingTrader();
    fetchRotatingTraders.mockRejectedValue(new SourceError('serverError', 'HTTP 500'));
    await advanceTime(10 * SECOND_MS);

    await pressRole('button', 'Back');
    await pressRole('button', /Trader/);

    expect(fetchRotatingTraders).toHaveBeenCalledTimes(1);
  });

  it('does not repeat the request after a restart', async () => {
    const { fetchRotatingTraders, restartApp } = await openRotatingTrader();
    await resumeAppAfter(HOUR_MS);

    await restartApp({ path: '/traders' });

    expect(fetchRotatingTraders).toHaveBeenCalledTimes(1);
  });

  it('lets the player check again', async () => {
    const { fetchRotatingTraders } = await openRotatingTrader();
    await resumeAppAfter(HOUR_MS);

    await pressRole('button', 'Check for new offers');

    expect(fetchRotatingTraders).toHaveBeenCalledTimes(2);
  });

  it('marks a stale offer in "Sold by"', async () => {
    await openRotatingTrader();
    await pressRole('button', 'Back');

    await resumeAppAfter(HOUR_MS);

    expect(screen.getByRole('button', { name: /Trader/ })).toHaveTextContent(/May be outdated/);
  });
});
