import type { LeaderEntry } from '@/types/leaderboard';

import leaderboard from './data/leaderboard.json';

export const SAMPLE_LEADERBOARD: LeaderEntry[] = leaderboard.map((row, index) => ({
  ...row,
  id: row.player,
  rank: index + 1,
}));
