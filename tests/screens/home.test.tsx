import { screen } from '@testing-library/react-native';

import { pressRole, renderApp } from '../support/renderApp';

it.each([
  ['Items', 'Items'],
  ['Keep list', 'Keep list'],
  ['Quests', 'Quests'],
  ['Traders', 'Traders'],
  ['Maps', 'Maps'],
  ['Bestiary', 'Bestiary'],
  ['Skills', 'Skill planner'],
  ['Hideout', 'Hideout'],
  ['Gun builder', 'Gun builder'],
  ['Expeditions', 'Expeditions'],
  ['Trials', 'Weekly trials'],
  ['Leaderboard', 'Leaderboard'],
  ['Field notes', 'Field notes'],
  ['Farming', 'Farming'],
  ['Settings', 'Settings'],
])('opens the tile %s on the screen %s', async (tileTitle, screenTitle) => {
  await renderApp();

  await pressRole('button', new RegExp(`^${tileTitle}, .+`));

  expect(screen.getByRole('heading', { name: screenTitle })).toBeOnTheScreen();
});

it('updates the counts on the tiles when a quest starts', async () => {
  await renderApp({ path: '/quests/first_light', progress: { demandScope: 'tracked' } });

  await pressRole('button', 'Start');
  await pressRole('button', 'Back');

  expect(
    screen.getAllByRole('button', {
      name: /^(Keep list, 1 to keep|Quests, 1 active|Farming, 1 to find)$/,
    }),
  ).toHaveLength(3);
});
