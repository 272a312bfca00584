import { useMemo } from 'react';

import { type ItemSortOrder, sortItems } from '@/domain/items/itemSorting';
import { decideKeepLabel } from '@/domain/keep/keepRule';
import { useItemSearch } from '@/hooks/useItemSearch';
import { useKeepSelector } from '@/hooks/useKeepDecisions';
import type { Item, Rarity } from '@/types/item';
import type { KeepLabel } from '@/types/progress';

export type ItemFilters = { category?: string; rarity?: Rarity; label?: KeepLabel };

export function useFilteredItems(
  query: string,
  { category, rarity, label }: ItemFilters,
  sortOrder: ItemSortOrder,
): readonly Item[] {
  const matches = useItemSearch(query);
  // Without a label filter the list does not depend on player progress, so it does not subscribe to it.
  const context = useKeepSelector((keepContext) => (label ? keepContext : undefined));
  return useMemo(() => {
    const filteredItems = matches.filter(
      (item) =>
        (!category || item.category === category) &&
        (!rarity || item.rarity === rarity) &&
        (!context || decideKeepLabel(item, context).label === label),
    );
    return sortItems(filteredItems, sortOrder);
  }, [matches, category, rarity, context, label, sortOrder]);
}
