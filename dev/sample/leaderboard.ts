import type { LeaderEntry } from '@/types/leaderboard';

export const SAMPLE_LEADERBOARD: LeaderEntry[] = [];
