import { screen } from '@testing-library/react-native';

import { fakeGameData } from '../../dev/fakeGameData';
import { pressRole, renderApp } from '../support/renderApp';

async function renderRanks(ranks: number[]) {
  const records = ranks.map((rank) => ({
    id: `${rank}`,
    rank,
    player: `P${rank}`,
    score: 6000 / rank,
  }));
  const gameData = { ...fakeGameData, fetchLeaderboard: async () => ({ records }) };
  await renderApp({ path: '/leaderboard', services: { gameData } });
}

function listEntryLabels() {
  return screen.getAllByLabelText(/^Rank \d/).map(({ props }) => props['aria-label']);
}

it('lists the entries below the podium in rank order', async () => {
  await renderRanks([5, 3, 1, 4, 2]);

  expect(listEntryLabels().slice(3)).toEqual([
    'Rank 4, P4, 1,500 points',
    'Rank 5, P5, 1,200 points',
  ]);
});

it('shows a ranking that is shorter than the podium', async () => {
  await renderRanks([1]);

  expect(listEntryLabels()).toEqual(['Rank 1, P1, 6,000 points']);
});

it('shows a message when the source has no leaderboard', async () => {
  await renderApp({ path: '/leaderboard', scenario: { leaderboard: 'missing' } });

  expect(screen.getByRole('heading', { name: 'No ranking to show' })).toBeOnTheScreen();
});

it('leads from a missing leaderboard to the trials', async () => {
  await renderApp({ path: '/leaderboard', scenario: { leaderboard: 'missing' } });

  await pressRole('button', 'See this week’s trials');

  expect(screen.getByRole('heading', { name: 'Weekly trials' })).toBeOnTheScreen();
});
