import { memoizeOne } from 'memoize-one';

import { buildMentionIndex, listMentions, type Mention } from '@/domain/mentions';
import { useDataset } from '@/hooks/useDataset';
import { DATASETS } from '@/services/sync/datasets';

// Every caller passes the same datasets, so the index is built once.
const getMentionIndex = memoizeOne(buildMentionIndex);

export function useMentions(englishTexts: readonly string[]): Mention[] {
  const items = useDataset(DATASETS.items);
  const enemies = useDataset(DATASETS.enemies);
  const maps = useDataset(DATASETS.maps);
  return listMentions(englishTexts, getMentionIndex(items, enemies, maps));
}
