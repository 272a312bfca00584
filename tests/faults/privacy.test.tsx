import type { InternalAxiosRequestConfig } from 'axios';

import { openLink } from '../support/openLink';
import { createReleasedStorage } from '../support/playerState';
import { pressRole, renderApp, typeText } from '../support/renderApp';
import { createStubbedGameData } from '../support/stubbedGameData';
import { ENDPOINTS, getWireResponse } from '../support/wire/endpoints';

it('sends only fixed, bodiless GETs in a run with a note, an override and a stash', async () => {
  const requests: InternalAxiosRequestConfig[] = [];
  const gameData = createStubbedGameData((url, request) => {
    requests.push(request);
    return getWireResponse(url);
  });
  await renderApp({
    path: '/items/twine',
    storage: createReleasedStorage(),
    services: { gameData },
  });

  await typeText('Twine in my stash', '4321');
  await pressRole('tab', 'Sell');
  await openLink('/notes/edit');
  await typeText('Title', 'Private route');
  await pressRole('button', 'Save');
  await openLink('/maps/dam_battlegrounds');
  await openLink('/settings');
  await pressRole('button', 'Sync now');

  expect(new Set(requests.map(({ url }) => url))).toEqual(new Set(ENDPOINTS.map(({ url }) => url)));
  for (const { method, data, params, auth, headers } of requests) {
    expect({ method, data, params, auth, headers: { ...headers } }).toEqual({
      method: 'get',
      headers: {
        Accept: 'application/json, text/plain, */*',
        'User-Agent': 'Keepsack/test (unofficial ARC Raiders companion)',
      },
    });
  }
});
