import type { InternalAxiosRequestConfig } from 'axios';
import times from 'lodash/times';

import { getSourceFailure } from '@/services/gameData/sourceError';

import { createStubbedGameData } from '../support/stubbedGameData';
import {
  createSyncedStorage,
  getQueryState,
  loadCachedRecords,
  runSync,
} from '../support/syncState';
import {
  createWireGameData,
  ENDPOINTS,
  getWireResponse,
  WIRE_BODIES,
  WIRE_DATASETS,
} from '../support/wire/endpoints';
import { applyMutation } from '../support/wire/mutations';

describe.each(ENDPOINTS)('the $name endpoint', ({ url, body, emptyBody, datasets }) => {
  describe.each([
    ['a timeout', { errorCode: 'ETIMEDOUT' }, 'timeout'],
    ['a network error', { errorCode: 'ERR_NETWORK' }, 'unreachable'],
    ['a 403 HTML page', { status: 403, body: '<html>Blocked</html>' }, 'refused'],
    ['HTTP 429', { status: 429 }, 'rateLimited'],
    ['HTTP 500', { status: 500 }, 'serverError'],
    ['an empty list', { body: JSON.stringify(emptyBody) }, 'invalidResponse'],
    ['a truncated body', { body: JSON.stringify(body).slice(0, -20) }, 'invalidResponse'],
  ])('after %s', (_, response, expectedFailure) => {
    const gameData = createStubbedGameData((requestUrl) =>
      requestUrl === url ? response : getWireResponse(requestUrl),
    );

    it('keeps the cached records in memory and in storage', async () => {
      const storage = await createSyncedStorage();
      const expectedRecords = await loadCachedRecords(storage);

      const sync = await runSync(storage, gameData);

      expect(await loadCachedRecords(storage)).toEqual(expectedRecords);
      expect(datasets.map((dataset) => getQueryState(sync, dataset).data.records)).toEqual(
        datasets.map(({ name }) => expectedRecords[name]),
      );
    });

    it(`reports ${expectedFailure} for its datasets only`, async () => {
      const sync = await runSync(await createSyncedStorage(), gameData);

      const failures = WIRE_DATASETS.flatMap((dataset) => {
        const { error } = getQueryState(sync, dataset);
        return error ? [[dataset.name, getSourceFailure(error)]] : [];
      });
      expect(failures).toEqual(datasets.map(({ name }) => [name, expectedFailure]));
    });
  });
});

it('keeps the cached copy of a record that arrives invalid', async () => {
  const storage = await createSyncedStorage();
  const path = ['items', 'items', '0', 'value'];

  await runSync(storage, createWireGameData(applyMutation(WIRE_BODIES, { path, value: 'many' })));

  const { items } = await loadCachedRecords(storage);
  expect(items).toContainEqual(expect.objectContaining({ id: 'lantern', sellValue: 410 }));
});

describe('response limits', () => {
  function fetchEnemies(body: string) {
    return createStubbedGameData(() => ({ body })).fetchEnemies();
  }

  function createEnemiesBody(recordCount: number) {
    const data = times(recordCount, (index) => ({ id: `grub-${index}`, name: 'Grub', loot: [] }));
    return JSON.stringify({ data });
  }

  it('accepts a body of 50 MB', async () => {
    const { records } = await fetchEnemies(createEnemiesBody(1).padEnd(50_000_000));

    expect(records).toHaveLength(1);
  });

  it('refuses a body above 50 MB', async () => {
    await expect(fetchEnemies(createEnemiesBody(1).padEnd(50_000_001))).rejects.toMatchObject({
      failure: 'responseTooLarge',
    });
  });

  it('refuses 100,001 records', async () => {
    await expect(fetchEnemies(createEnemiesBody(100_001))).rejects.toMatchObject({
      failure: 'responseTooLarge',
    });
  });
});

describe('a request', () => {
  async function captureRequest(): Promise<InternalAxiosRequestConfig> {
    const respond = jest.fn((url: string, _request: InternalAxiosRequestConfig) =>
      getWireResponse(url),
    );
    await createStubbedGameData(respond).fetchQuests();
    return respond.mock.calls[0][1];
  }

  it('times out after 15 seconds with a distinct error code', async () => {
    expect(await captureRequest()).toMatchObject({
      timeout: 15_000,
      transitional: { clarifyTimeoutError: true },
    });
  });

  it('identifies the app in its User-Agent', async () => {
    const { headers } = await captureRequest();

    expect(headers['User-Agent']).toBe('Keepsack/test (unofficial ARC Raiders companion)');
  });
});
