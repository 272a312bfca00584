import type { Trader } from '@/types/trader';

export const SAMPLE_TRADERS: Trader[] = [];

export function createSampleRotatingTraders(_nowMs: number): Trader[] {
  return [];
}
