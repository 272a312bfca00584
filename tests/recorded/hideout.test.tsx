import { screen } from '@testing-library/react-native';

import type { Catalog } from '@/domain/catalog';
import { listRequirements } from '@/domain/goals/requirements';
import { setTargetLevel } from '@/domain/goals/trackedGoals';
import { setBuiltLevel } from '@/domain/hideout/stationActions';
import { getMaxLevel } from '@/domain/hideout/stationPlan';
import type { PlayerProgress } from '@/types/progress';

import { createProgress, loadCatalog } from '../support/builders';
import { queryKeepRow, searchKeepTab } from '../support/keepList';
import { pressRole, renderApp, typeText } from '../support/renderApp';
import { createRecordedGameData } from '../support/stubbedGameData';

function renderHideout(progress?: Partial<PlayerProgress>) {
  return renderApp({
    path: '/hideout',
    progress,
    services: { gameData: createRecordedGameData() },
  });
}

async function findRustedGearInKeepList() {
  await pressRole('button', 'Back');
  await pressRole('tab', 'Keep');
  await searchKeepTab('Keep', 'Rusted Gear');
  return queryKeepRow('rusted_gear');
}

it('needs 20 Metal Parts and 30 Rubber Parts for Gunsmith 1', async () => {
  await renderHideout();

  await pressRole('button', 'Increase Gunsmith target level');
  await pressRole('tab', 'Missing 2');

  expect(screen.getByTestId('hideout-shortfall-metal_parts')).toHaveTextContent(/20 short of 20/);
  expect(screen.getByTestId('hideout-shortfall-rubber_parts')).toHaveTextContent(/30 short of 30/);
});

describe('Gunsmith built 2, target 3, with 2 Rusted Gear', () => {
  beforeEach(async () => {
    await renderHideout();
    await typeText('Gunsmith built level', '2');
    await pressRole('button', 'Increase Gunsmith target level');
    await pressRole('tab', /^Missing/);
    await typeText('Rusted Gear in my stash', '2');
  });

  it('is 1 short in the hideout', () => {
    expect(screen.getByTestId('hideout-shortfall-rusted_gear')).toHaveTextContent(/1 short of 3/);
  });

  it('needs 1 in the keep list', async () => {
    expect(await findRustedGearInKeepList()).toHaveTextContent(/Needed 1 /);
  });
});

it('no longer keeps Rusted Gear once Gunsmith 3 is built', async () => {
  await renderHideout();

  await typeText('Gunsmith built level', '3');

  expect(await findRustedGearInKeepList()).toBeNull();
});

describe('every station at its maximum', () => {
  let catalog: Catalog;
  let progress: PlayerProgress;

  beforeAll(async () => {
    catalog = await loadCatalog(createRecordedGameData());
    progress = catalog.stations.reduce(
      (current, station) => setBuiltLevel(current, station, getMaxLevel(station)),
      setTargetLevel(createProgress(), 'weapon_bench', 3),
    );
  });

  it('leaves no hideout requirement, from which the demand on every screen derives', () => {
    expect(
      listRequirements(catalog, progress).filter(({ goal }) => goal.kind === 'hideout'),
    ).toEqual([]);
  });

  it.each(['Stations', 'Missing'])('shows "All built" on the %s tab', async (tabName) => {
    await renderHideout(progress);

    await pressRole('tab', tabName);

    expect(screen.getByText('All built')).toBeOnTheScreen();
  });
});

describe('Phantom Targets, which has ended without being disabled', () => {
  it('is not listed', async () => {
    await renderHideout();

    await pressRole('tab', 'Projects');

    expect(screen.getAllByTestId(/^project-card-/).map((card) => card.props.testID)).toEqual([
      'project-card-souls_offering_project',
      'project-card-trophy_display_project',
      'project-card-sheltered_retreat_project',
    ]);
  });

  it('has no demand', async () => {
    const requirements = listRequirements(
      await loadCatalog(createRecordedGameData()),
      createProgress(),
    );

    expect(requirements.filter(({ name }) => name.en.startsWith('Phantom Targets'))).toEqual([]);
  });
});
