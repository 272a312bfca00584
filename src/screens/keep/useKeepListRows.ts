import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

import {
  buildKeepRows,
  buildRemovedRows,
  buildScrapRows,
  buildValueRows,
  type KeepListRow,
} from '@/domain/keep/keepListRows';
import { rankScrapCandidates } from '@/domain/keep/scrapAdvice';
import { useItemSearch } from '@/hooks/useItemSearch';
import { useDeferredKeepContext, useItemsByLabel } from '@/hooks/useKeepDecisions';
import type { Item } from '@/types/item';
import type { KeepLabel } from '@/types/progress';

import { useRetainedItems } from './useRetainedItems';

/** Returns the rows of the tab `label` that match `query`. */
export function useKeepListRows(
  label: KeepLabel,
  query: string,
  isAdviceExpanded: boolean,
): KeepListRow[] {
  const context = useDeferredKeepContext();
  const itemsByLabel = useItemsByLabel();
  // Deferred with `itemsByLabel`, so that the retained items are reset to the current ones.
  const isFocused = useDeferredValue(useIsFocused());
  const matches = useItemSearch(query);
  const keepItems = useRetainedItems(
    itemsByLabel.keep,
    [label, query, context.progress.demandScope, isFocused].join(),
  );

  const filterMatches = (items: ReadonlySet<Item>): Item[] =>
    matches.filter((item) => items.has(item));

  if (label === 'keep') {
    return [
      ...buildKeepRows(filterMatches(keepItems), context),
      ...(query === '' ? buildRemovedRows(context) : []),
    ];
  }
  if (label === 'sell') return buildValueRows(filterMatches(new Set(itemsByLabel.sell)));
  const matchSet = new Set(matches);
  return buildScrapRows(
    filterMatches(new Set(itemsByLabel.scrap)),
    rankScrapCandidates(context).filter((item) => matchSet.has(item)),
    isAdviceExpanded,
    context,
  );
}
