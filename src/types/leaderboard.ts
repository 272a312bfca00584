export type LeaderEntry = { id: string; rank: number; player: string; score: number };
