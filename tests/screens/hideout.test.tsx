import { screen, within } from '@testing-library/react-native';

import { useProgressStore } from '@/stores/progressStore';

import { fakeGameData } from '../../dev/fakeGameData';
import { createItem, createProgress, createRecipe } from '../support/builders';
import { queryKeepRow, searchKeepTab } from '../support/keepList';
import { pressElement, pressRole, renderApp } from '../support/renderApp';

const ARMORY_MATERIALS = { bench_vise: 5, scrap_metal: 24, lumber: 10 };

describe('stations', () => {
  it('lists a linked station first', async () => {
    await renderApp({ path: '/hideout?stationId=archive' });

    expect(screen.getAllByTestId(/^station-card-/)[0]).toHaveTextContent(/Archive.*Lumber/);
  });

  it('shows the coins and the stash slots of a level', async () => {
    await renderApp({ path: '/hideout' });

    await pressRole('button', 'Storeroom');

    expect(screen.getByTestId('station-level-storeroom-2')).toHaveTextContent(/6,500.*90 slots/);
  });

  it('lists the items that a level unlocks', async () => {
    const recipe = { ...createRecipe({}), stationIds: ['armory'], stationLevel: 2 };
    const records = [createItem('Long Rifle', { recipe })];
    const gameData = { ...fakeGameData, fetchItems: async () => ({ records }) };
    await renderApp({ path: '/hideout?stationId=armory', services: { gameData } });

    await pressRole('button', 'Armory 2 · Unlocks 1 item');

    expect(screen.getByText('Long Rifle')).toBeOnTheScreen();
  });

  it('does not offer to build a level while a material is missing', async () => {
    await renderApp({
      path: '/hideout',
      progress: { inventory: { ...ARMORY_MATERIALS, lumber: 9 } },
    });

    expect(screen.queryByText('Mark as built')).toBeNull();
  });

  it('takes the materials of a built level out of the inventory', async () => {
    await renderApp({ path: '/hideout', progress: { inventory: ARMORY_MATERIALS } });

    await pressRole('button', 'Mark as built: Armory 1');

    expect(useProgressStore.getState()).toEqual(
      createProgress({ inventory: { bench_vise: 1 }, builtLevels: { armory: 1 } }),
    );
  });

  it('restores the level and the inventory when building is undone', async () => {
    await renderApp({ path: '/hideout', progress: { inventory: ARMORY_MATERIALS } });
    await pressRole('button', 'Mark as built: Armory 1');

    await pressElement(screen.getByText('Undo'));

    expect(useProgressStore.getState()).toEqual(createProgress({ inventory: ARMORY_MATERIALS }));
  });

  it('opens the station of a buildable level from the Missing tab', async () => {
    const goals = [{ kind: 'hideout', refId: 'armory', targetLevel: 2 }];
    await renderApp({ path: '/hideout', progress: { inventory: ARMORY_MATERIALS, goals } });
    await pressRole('tab', /^Missing/);

    await pressRole('link', 'Armory 1');

    expect(screen.getByTestId('station-level-armory-1')).toBeOnTheScreen();
  });

  it('marks a built station that left the game as removed', async () => {
    await renderApp({ path: '/hideout', progress: { builtLevels: { greenhouse: 2 } } });

    expect(screen.getByTestId('removed-station-greenhouse')).toHaveTextContent(/Removed from game/);
  });

  it.each(['stationId=constructor', 'projectId=__proto__'])(
    'shows "Not found" for %s',
    async (query) => {
      await renderApp({ path: `/hideout?${query}` });

      expect(screen.getByText('Not found')).toBeOnTheScreen();
    },
  );
});

describe('projects', () => {
  const path = '/hideout?projectId=the_night_ferry';

  async function findPropellerInKeepList() {
    await pressRole('button', 'Back');
    await pressRole('tab', 'Keep');
    await searchKeepTab('Keep', 'Bronze Propeller');
    return queryKeepRow('bronze_propeller');
  }

  it.each([
    ['lantern_festival', /Ends Nov \d+ · 9 days left/],
    ['the_deep_well', /No end date/],
  ])('shows the end date of %s', async (projectId, expected) => {
    await renderApp({ path });

    expect(screen.getByTestId(`project-card-${projectId}`)).toHaveTextContent(expected);
  });

  it('shows the cost of the next phase of a linked project', async () => {
    await renderApp({ path });

    expect(screen.getAllByTestId(/^project-phase-/)[0]).toHaveTextContent(/Scrap Metal60 short/);
  });

  it('expands a phase when it is pressed', async () => {
    await renderApp({ path });

    await pressRole('button', /^Turn the Screw/);

    expect(screen.getByText('Bronze Propeller')).toBeOnTheScreen();
  });

  it('adds a tracked phase to the tracked demand', async () => {
    await renderApp({ path, progress: { demandScope: 'tracked' } });

    await pressRole('switch', 'Track The Night Ferry, phase 2');

    expect(await findPropellerInKeepList()).toHaveTextContent(/Needed 2 for tracked goals/);
  });

  it('takes a done phase out of the demand', async () => {
    await renderApp({ path });

    await pressRole('checkbox', 'Done: The Night Ferry, phase 2');

    expect(await findPropellerInKeepList()).toBeNull();
  });

  it('takes a skipped project out of the demand', async () => {
    await renderApp({ path });

    await pressElement(
      within(screen.getByTestId('project-card-the_night_ferry')).getByLabelText(
        'Skip this project',
      ),
    );

    expect(await findPropellerInKeepList()).toBeNull();
  });

  it('hands in a covered phase from the inventory', async () => {
    await renderApp({
      path,
      progress: { inventory: { scrap_metal: 61, steel_ingot: 8, hex_nuts: 12 } },
    });

    await pressRole('button', 'Hand in from my stash');

    expect(useProgressStore.getState().inventory).toEqual({ scrap_metal: 1 });
  });

  it('marks a project that left the game as removed', async () => {
    await renderApp({
      path,
      progress: { projects: { old_dam: { donePhases: [1], isSkipped: false } } },
    });

    expect(screen.getByTestId('removed-project-old_dam')).toHaveTextContent(/Removed from game/);
  });
});
