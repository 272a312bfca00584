export const leaderboard = {
  title: 'Leaderboard',
  entry_one: 'Rank {{rank, number}}, {{player}}, {{count, number}} point',
  entry_other: 'Rank {{rank, number}}, {{player}}, {{count, number}} points',
  columns: { player: 'Raider', score: 'Points' },
  missing: {
    title: 'No ranking to show',
    message:
      'The community data sources don’t publish a leaderboard, and Keepsack never connects to the game.',
    action: 'See this week’s trials',
  },
  summary: { top: 'Top {{total, number}}', missing: 'Not available', fallback: 'Rankings' },
} as const;
