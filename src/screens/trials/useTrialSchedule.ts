import { useMemo } from 'react';

import {
  findLastScheduleChangeMs,
  getTrialSchedule,
  type TrialSchedule,
} from '@/domain/trials/trialSchedule';
import { useDataset } from '@/hooks/useDataset';
import { useNow } from '@/hooks/useNow';
import { DATASETS } from '@/services/sync/datasets';

/** Checks the clock every `intervalMs`. The result keeps its identity until a week starts or ends. */
export function useTrialSchedule(intervalMs: number): TrialSchedule {
  const trials = useDataset(DATASETS.trials);
  const changeTimeMs = findLastScheduleChangeMs(trials, useNow(intervalMs));
  return useMemo(() => getTrialSchedule(trials, changeTimeMs), [trials, changeTimeMs]);
}
