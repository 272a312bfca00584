import { screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { HOUR_MS } from '@/constants/time';
import { getLocale } from '@/i18n/locale';
import { SourceError } from '@/services/gameData/sourceError';

import { fakeGameData } from '../../dev/fakeGameData';
import { createMemoryStorage, type MemoryStorage } from '../support/memoryStorage';
import { pressRole, renderApp, resumeAppAfter } from '../support/renderApp';
import { changeScenario, getSourceStatus, queryAdBanner } from '../support/settings';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.2.3' } },
}));

describe('language', () => {
  it('offers ten languages', async () => {
    await renderApp({ path: '/settings' });

    await pressRole('button', /^Language/);

    expect(screen.getAllByRole('radio')).toHaveLength(10);
  });

  it('keeps a choice made with no game data across a restart', async () => {
    const { restartApp } = await renderApp({ path: '/settings', scenario: { network: 'offline' } });
    await pressRole('button', /^Language/);
    await pressRole('radio', 'Deutsch');

    await restartApp({ path: '/settings' });

    expect(screen.getByRole('button', { name: /Deutsch/ })).toBeOnTheScreen();
  });
});

describe('game data', () => {
  it('updates the sync time on Sync now', async () => {
    await renderApp({ path: '/settings' });
    await resumeAppAfter(HOUR_MS);

    await pressRole('button', 'Sync now');

    const expectedText = `Synced today at ${getLocale('en').formatTime(Date.now())}`;
    expect(within(getSourceStatus('arctracker')).getByText(expectedText)).toBeOnTheScreen();
  });

  it('disables Sync now during a sync', async () => {
    await renderApp({ path: '/settings', scenario: { source: 'delay' } });

    expect(screen.getByRole('button', { name: 'Sync now' })).toBeDisabled();
  });

  it('shows the cause of a failure only on the source that failed', async () => {
    const fetchEnemies = () => Promise.reject(new SourceError('rateLimited', 'HTTP 429'));

    await renderApp({
      path: '/settings',
      services: { gameData: { ...fakeGameData, fetchEnemies } },
    });

    expect(getSourceStatus('metaforge')).toHaveTextContent(/Data missing.*too many requests/);
    expect(getSourceStatus('arctracker')).toHaveTextContent(/Up to date/);
  });

  it('shows no sync time on a first launch offline', async () => {
    await renderApp({
      path: '/settings',
      scenario: { network: 'offline', leaderboard: 'missing' },
    });

    expect(getSourceStatus('metaforge')).toHaveTextContent(/No complete sync yet/);
  });

  it('recovers from a failed first sync on Sync now', async () => {
    await renderApp({ path: '/settings', scenario: { source: 'http500' } });
    await changeScenario({ source: 'success' });

    await pressRole('button', 'Sync now');

    expect(getSourceStatus('arctracker')).toHaveTextContent(/Up to date/);
  });

  it('reports a failed cache write', async () => {
    const storage = createMemoryStorage();
    storage.capacityBytes = 1000;

    await renderApp({ path: '/settings', storage });

    expect(getSourceStatus('arctracker')).toHaveTextContent(/Not saved/);
  });
});

describe('Clear my data', () => {
  const progress = { inventory: { bench_vise: 2 } };

  function listPlayerKeys(storage: MemoryStorage) {
    return [...storage.values.keys()].filter((key) => key.startsWith('player'));
  }

  async function clearData() {
    await pressRole('button', 'Clear my data');
    await pressRole('button', 'Clear everything');
  }

  it('deletes nothing when the confirmation is cancelled', async () => {
    const { storage } = await renderApp({ path: '/settings', progress });

    await pressRole('button', 'Clear my data');
    await pressRole('button', 'Cancel');

    expect(listPlayerKeys(storage)).toContain('player/progress');
  });

  it('deletes every player record and backup', async () => {
    const storage = createMemoryStorage([['player-backup/progress/1', 'damaged']]);
    await renderApp({ path: '/settings', storage, progress });

    await clearData();

    expect(listPlayerKeys(storage)).toEqual([]);
  });

  it('keeps ad removal', async () => {
    const { restartApp } = await renderApp({ path: '/settings' });
    await pressRole('button', 'Buy for $2.99');

    await clearData();
    await restartApp({ scenario: { store: 'unreachable' } });

    expect(queryAdBanner()).toBeNull();
  });

  it('shows a storage failure', async () => {
    const { storage } = await renderApp({ path: '/settings', progress });
    storage.multiRemove = () => Promise.reject(new Error('I/O error'));

    await clearData();

    expect(screen.getByRole('alert')).toHaveTextContent(/some data may still be there/);
  });
});

describe('notices and credits', () => {
  it.each([/unofficial fan app/, /stay on this phone/, 'Version 1.2.3'])(
    'shows %s',
    async (text) => {
      await renderApp({ path: '/settings' });

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('names the owner of the game content', async () => {
    await renderApp({ path: '/settings' });

    await pressRole('button', 'Data sources');

    expect(screen.getByText(/belong to Embark Studios/)).toBeOnTheScreen();
  });

  it.each([
    ['arctracker.io', 'https://arctracker.io'],
    ['RaidTheory', 'https://github.com/RaidTheory/arcraiders-data'],
    ['MetaForge', 'https://metaforge.app/arc-raiders'],
  ])('links %s to %s', async (name, expectedUrl) => {
    jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
    await renderApp({ path: '/settings/sources' });

    await pressRole('link', name);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('shows an error when a link cannot be opened', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No browser'));
    await renderApp({ path: '/settings/sources' });

    await pressRole('link', 'MetaForge');

    expect(screen.getByText('Couldn’t open metaforge.app/arc-raiders')).toBeOnTheScreen();
  });
});
