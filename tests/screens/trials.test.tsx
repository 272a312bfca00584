import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/constants/time';
import type { Trial } from '@/types/trial';

import { fakeGameData } from '../../dev/fakeGameData';
import { pressRole, renderApp, resumeAppAfter } from '../support/renderApp';
import { createTrial, SECOND_WEEK } from '../support/trialBuilders';

const TRIAL = createTrial('crates', { text: { en: 'Open crates' }, target: 2 });
const NEXT_TRIAL = createTrial('gold', { ...SECOND_WEEK, text: { en: 'Find Gold Bars' } });

async function renderTrials(records: Trial[]) {
  const fetchTrials = jest.fn().mockResolvedValue({ records });
  const app = await renderApp({
    path: '/trials',
    services: { gameData: { ...fakeGameData, fetchTrials } },
  });
  return { ...app, fetchTrials };
}

function getCheckbox() {
  return screen.getByRole('checkbox', { name: 'Open crates' });
}

it('counts a checked trial as done', async () => {
  await renderTrials([TRIAL, createTrial('other')]);

  await pressRole('checkbox', 'Open crates');

  expect(screen.getByText('1 of 2 done')).toBeOnTheScreen();
});

it('resets the count of an unchecked trial', async () => {
  await renderTrials([TRIAL]);
  await pressRole('checkbox', 'Open crates');

  await pressRole('checkbox', 'Open crates');

  expect(screen.getByText('0 of 2')).toBeOnTheScreen();
});

it('checks a trial when its count reaches the target', async () => {
  await renderTrials([TRIAL]);

  await pressRole('button', 'Increase Open crates');
  await pressRole('button', 'Increase Open crates');

  expect(getCheckbox()).toBeChecked();
});

it('keeps the progress across a restart', async () => {
  const { restartApp } = await renderTrials([TRIAL]);
  await pressRole('checkbox', 'Open crates');

  await restartApp({ path: '/trials' });

  expect(getCheckbox()).toBeChecked();
});

it('resets the progress when the same trial returns in a new week', async () => {
  const { fetchTrials } = await renderTrials([TRIAL]);
  await pressRole('checkbox', 'Open crates');
  fetchTrials.mockResolvedValue({ records: [{ ...TRIAL, ...SECOND_WEEK }] });

  await resumeAppAfter(7 * HOUR_MS);

  expect(getCheckbox()).not.toBeChecked();
});

it('previews next week', async () => {
  await renderTrials([TRIAL, NEXT_TRIAL]);

  expect(screen.getByTestId('upcoming-trial')).toHaveTextContent(/Find Gold Bars/);
});

it('shows a notice when next week is not announced', async () => {
  await renderTrials([TRIAL]);

  expect(screen.getByText('Next week’s trials haven’t been announced yet.')).toBeOnTheScreen();
});

it('opens an item that a trial names', async () => {
  await renderTrials([TRIAL, NEXT_TRIAL]);

  await pressRole('link', 'Gold Bar');

  expect(screen.getByRole('heading', { name: 'Gold Bar' })).toBeOnTheScreen();
});

it('counts down to the next week in the gap between weeks', async () => {
  await renderTrials([TRIAL, NEXT_TRIAL]);

  await resumeAppAfter(5 * HOUR_MS);

  expect(screen.getByText('New trials in')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('01:00:00');
});

it('reports that the trials have ended when the data has no later week', async () => {
  await renderTrials([TRIAL]);

  await resumeAppAfter(5 * HOUR_MS);

  expect(screen.getByRole('heading', { name: 'The last trials have ended' })).toBeOnTheScreen();
});

it('loads newly announced trials from the empty state', async () => {
  const { fetchTrials } = await renderTrials([]);
  fetchTrials.mockResolvedValue({ records: [TRIAL] });

  await pressRole('button', 'Check for new trials');

  expect(getCheckbox()).toBeOnTheScreen();
});
