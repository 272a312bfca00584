import type { DataSource } from '../support/fixtures';
import type { ListScenes, Scene } from '../support/scene';

const SHARED_SCENES: Scene[] = [
  { name: 'trials', path: '/trials', prepare: (page) => page.getByRole('checkbox').first().tap() },
  {
    name: 'trials-next-week',
    path: '/trials',
    prepare: (page) => page.getByTestId('upcoming-trial').last().scrollIntoViewIfNeeded(),
  },
];

const SOURCE_SCENES: Record<DataSource, Scene[]> = {
  sample: [
    { name: 'leaderboard', path: '/leaderboard' },
    { name: 'leaderboard-missing', path: '/leaderboard?leaderboard=missing' },
    { name: 'leaderboard-loading', path: '/leaderboard?source=delay', isLoading: true },
  ],
  recorded: [
    {
      name: 'trials-between-weeks',
      path: '/trials',
      async prepare(page, t) {
        await page.clock.setFixedTime('2026-11-03T10:47:15Z');
        await page.getByText(t('trials.betweenWeeks.message')).waitFor();
      },
    },
    {
      name: 'trials-stale',
      path: '/trials',
      async prepare(page, t) {
        await page.clock.setFixedTime('2026-11-12T06:00:00Z');
        await page.getByText(t('trials.stale.title')).waitFor();
      },
    },
  ],
};

export const listTrialScenes: ListScenes = (dataSource) => [
  ...SHARED_SCENES,
  ...SOURCE_SCENES[dataSource],
];
