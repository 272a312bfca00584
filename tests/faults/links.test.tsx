import { screen } from '@testing-library/react-native';

import { listDefectiveTexts } from '../support/defectiveTexts';
import { listKeys } from '../support/memoryStorage';
import { openLink } from '../support/openLink';
import { layOutCanvas, renderApp } from '../support/renderApp';
import { createWireGameData } from '../support/wire/endpoints';

const MAP_PATH = '/maps/dam_battlegrounds';

async function launchWithLink(path: string) {
  const app = await renderApp({ path, services: { gameData: createWireGameData() } });
  if (screen.queryByTestId('pan-zoom-viewport')) await layOutCanvas();
  return app;
}

describe.each(['unknown_id', 'constructor', '__proto__'])('with the id %s', (id) => {
  it.each([
    '/items/:id',
    '/items/:id/graph',
    '/quests/:id',
    '/hideout?stationId=:id',
    '/hideout?projectId=:id',
    '/traders?traderId=:id',
    '/maps/:id',
    `${MAP_PATH}?pointId=:id`,
    `${MAP_PATH}?areaName=:id`,
    `${MAP_PATH}?questId=:id`,
    `${MAP_PATH}?itemId=:id`,
    `${MAP_PATH}?enemyId=:id`,
    `${MAP_PATH}?routePointIds=:id`,
    '/bestiary/:id',
    '/farming/:id',
    '/guns?weaponId=:id',
    '/expeditions/edit?expeditionId=:id',
    '/notes/edit?noteId=:id',
  ])('%s shows "Not found"', async (pattern) => {
    await launchWithLink(pattern.replace(':id', id));

    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });

  it.each([
    ['/traders?traderId=wren&offerId=:id', 'Traders'],
    ['/notes/edit?linkType=item&linkId=:id', 'New note'],
    ['/notes/edit?linkType=:id&linkId=lantern', 'New note'],
    ['/items?shouldFocusSearch=:id', 'Items'],
  ])('%s opens %s and stores nothing', async (pattern, heading) => {
    const { storage } = await launchWithLink(pattern.replace(':id', id));

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
    expect(listKeys(storage, 'player')).toEqual([]);
  });
});

describe.each([
  '/items/%E0%A4%A',
  '/hideout?stationId=%',
  '/no/such/screen',
  '/constructor',
  '/items?__proto__=1',
  '/?screen=constructor',
  '/hideout?stationId',
  '/notes/edit?noteId',
  `${MAP_PATH}?routePointIds`,
  `${MAP_PATH}?routePointIds=nest&routePointIds=exit`,
])('the malformed link %s', (path) => {
  it('does not crash a launch', async () => {
    await launchWithLink(path);

    expect(listDefectiveTexts()).toEqual([]);
    expect(screen.queryAllByRole('button')).not.toEqual([]);
  });

  it('does not crash the running app', async () => {
    await launchWithLink('/');

    await openLink(path);

    expect(listDefectiveTexts()).toEqual([]);
  });
});
