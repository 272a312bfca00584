import { memoizeOne } from 'memoize-one';

import {
  buildMentionIndex,
  listTrialMentions,
  type TrialMention,
} from '@/domain/trials/trialMentions';
import { useDataset } from '@/hooks/useDataset';
import { DATASETS } from '@/services/sync/datasets';
import type { Trial } from '@/types/trial';

// Every trial passes the same datasets, so the index is built once.
const getMentionIndex = memoizeOne(buildMentionIndex);

export function useTrialMentions(trial: Trial): TrialMention[] {
  const items = useDataset(DATASETS.items);
  const enemies = useDataset(DATASETS.enemies);
  const maps = useDataset(DATASETS.maps);
  return listTrialMentions(trial, getMentionIndex(items, enemies, maps));
}
