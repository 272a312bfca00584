import * as z from 'zod';
import { create } from 'zustand';

import { setTrialCount } from '@/domain/trials/trialProgress';
import type { TrialWeek } from '@/domain/trials/trialSchedule';
import type { Trial, TrialProgress } from '@/types/trial';

import { persistValue } from './persistence/persistence';

export const useTrialStore = create<TrialProgress>(() => ({ counts: {} }));

// Trial ids expire with their week, so they need no `mapReferences`.
export const trialPersistence = persistValue(useTrialStore, {
  name: 'trialProgress',
  schema: z.object({
    weekStart: z.string().optional(),
    counts: z.record(z.string(), z.int().nonnegative()),
  }),
});

export function saveTrialCount(week: TrialWeek, trial: Trial, count: number): void {
  useTrialStore.setState((progress) => setTrialCount(progress, week, trial, count), true);
}
