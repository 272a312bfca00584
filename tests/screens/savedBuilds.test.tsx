import { screen } from '@testing-library/react-native';

import type { SkillRanks } from '@/types/skill';

import { pressElement, pressRole, renderApp, typeText } from '../support/renderApp';
import { createSkillStorage, getPointsCounter, tapSkill } from '../support/skillPlanner';

const TANK_BUILD = { ranks: { thick_skin: 1, porter: 4 }, bonusPoints: 0 };

function renderPlanner(draftRanks: SkillRanks = {}) {
  const storage = createSkillStorage({ ranks: draftRanks, bonusPoints: 0 }, { Tank: TANK_BUILD });
  return renderApp({ path: '/skills', storage });
}

async function submitName(name: string) {
  await typeText('Build name', name);
  await pressElement(screen.getByLabelText('Save'));
}

async function loadTankBuild() {
  await pressRole('button', 'Saved builds');
  await pressElement(screen.getByText('Tank'));
}

it('shows an empty state without saved builds', async () => {
  await renderApp({ path: '/skills' });

  await pressRole('button', 'Saved builds');

  expect(screen.getByRole('heading', { name: 'No saved builds yet' })).toBeOnTheScreen();
});

it('lists a saved build after a restart', async () => {
  const { restartApp } = await renderPlanner({ keen_eye: 1 });

  await pressRole('button', 'Save build');
  await submitName('  Solo looter ');
  await restartApp({ path: '/skills' });
  await pressRole('button', 'Saved builds');

  expect(screen.getAllByTestId('saved-build')[0]).toHaveTextContent(/Solo looter1 point/);
});

it.each([
  ['', 'Give the build a name.'],
  ['tank', 'Another build already has that name.'],
  ['x'.repeat(41), 'That name is too long. The limit is 40.'],
])('rejects the name %j', async (name, expectedError) => {
  await renderPlanner({ keen_eye: 1 });

  await pressRole('button', 'Save build');
  await submitName(name);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it('loads a build', async () => {
  await renderPlanner();

  await loadTankBuild();

  expect(getPointsCounter()).toHaveTextContent('5 / 70 points');
});

it.each([
  ['Cancel', '1 / 70 points'],
  ['Discard changes', '5 / 70 points'],
])('asks before loading over unsaved changes, and %s leaves %s', async (label, expectedText) => {
  await renderPlanner({ keen_eye: 1 });

  await loadTankBuild();
  await pressRole('button', label);

  expect(getPointsCounter()).toHaveTextContent(expectedText);
});

it('saves changes over the loaded build', async () => {
  await renderPlanner();
  await loadTankBuild();

  await tapSkill('Porter');
  await pressRole('button', 'Save build');
  await pressRole('button', 'Saved builds');

  expect(screen.getByTestId('saved-build')).toHaveTextContent(/6 points/);
});

it('leaves the loaded build unchanged on Save as new', async () => {
  await renderPlanner();
  await loadTankBuild();

  await tapSkill('Porter');
  await pressRole('button', 'Saved builds');
  await pressRole('button', 'Save as new');
  await submitName('Copy');

  expect(screen.getAllByTestId('saved-build')[1]).toHaveTextContent(/Tank5 points/);
});

it('starts a new build', async () => {
  await renderPlanner();
  await loadTankBuild();

  await pressRole('button', 'Saved builds');
  await pressRole('button', 'New build');

  expect(getPointsCounter()).toHaveTextContent('0 / 70 points');
});

it('renames a build', async () => {
  await renderPlanner();

  await pressRole('button', 'Saved builds');
  await pressRole('button', 'Rename Tank');
  await submitName('Bruiser');

  expect(screen.getByTestId('saved-build')).toHaveTextContent(/^Bruiser/);
});

it('deletes a build', async () => {
  await renderPlanner();

  await pressRole('button', 'Saved builds');
  await pressRole('button', 'Delete Tank');

  expect(screen.queryByTestId('saved-build')).toBeNull();
});

it('restores a deleted build on Undo', async () => {
  await renderPlanner();

  await pressRole('button', 'Saved builds');
  await pressRole('button', 'Delete Tank');
  await pressElement(screen.getByText('Undo'));

  expect(screen.getByTestId('saved-build')).toHaveTextContent(/^Tank/);
});
