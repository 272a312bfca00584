import type { Trial } from '@/types/trial';

export function createSampleTrials(_nowMs: number): Trial[] {
  return [];
}
