import type { FarmingIndex } from '@/domain/farming/farmingIndex';
import { buildGroupedRows, type FarmingRow } from '@/domain/farming/farmingRows';
import { listNeededItems, type NeededItem } from '@/domain/farming/nextRaid';
import { useItemSearch } from '@/hooks/useItemSearch';
import { useKeepContext } from '@/hooks/useKeepDecisions';

import { useAreSourcesLoaded } from './useAreSourcesLoaded';
import { useFarmingIndex } from './useFarmingIndex';

/** The part of the farming list that does not depend on the search query. */
export type FarmingOverview = {
  index: FarmingIndex;
  areSourcesLoaded: boolean;
  neededItems: readonly NeededItem[];
  groupedRows: readonly FarmingRow[];
};

export function useFarmingOverview(): FarmingOverview {
  const index = useFarmingIndex();
  const areSourcesLoaded = useAreSourcesLoaded();
  const sortedItems = useItemSearch('');
  const neededItems = listNeededItems(useKeepContext());
  const groupedRows = buildGroupedRows(sortedItems, neededItems, index);
  return { index, areSourcesLoaded, neededItems, groupedRows };
}
