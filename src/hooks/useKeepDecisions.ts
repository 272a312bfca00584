import mapValues from 'lodash/mapValues';
import { memoizeOne } from 'memoize-one';
import { useDeferredValue } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { buildKeepContext, type KeepContext } from '@/domain/keep/keepContext';
import { decideKeepLabel, groupItemsByLabel, type KeepDecision } from '@/domain/keep/keepRule';
import type { Item } from '@/types/item';
import type { KeepLabel } from '@/types/progress';

import { useCatalog } from './useCatalog';
import { useFocusedProgress } from './useFocusedProgress';

// Every subscriber passes the same catalog and progress, so each result is computed once per change.
const getKeepContext = memoizeOne(buildKeepContext);
const getItemsByLabel = memoizeOne(groupItemsByLabel);

/** Returns `selector` applied to the keep context, and re-renders only on a shallow change of it. */
export function useKeepSelector<T>(selector: (context: KeepContext) => T): T {
  const catalog = useCatalog();
  return useFocusedProgress(useShallow((progress) => selector(getKeepContext(catalog, progress))));
}

export function useKeepContext(): KeepContext {
  return useKeepSelector((context) => context);
}

export function useKeepDecision(item: Item): KeepDecision {
  return useKeepSelector((context) => decideKeepLabel(item, context));
}

/** Follows a change in a deferred render, so that a stash tap paints its own label first. */
export function useDeferredKeepContext(): KeepContext {
  return useDeferredValue(useKeepContext());
}

export function useItemsByLabel(): Record<KeepLabel, Item[]> {
  return getItemsByLabel(useDeferredKeepContext());
}

export function useLabelCounts(): Record<KeepLabel, number> {
  return mapValues(useItemsByLabel(), (items) => items.length);
}

/** Returns the ids of the items labelled Keep. */
export function useNeededItemIds(): ReadonlySet<string> {
  return useKeepSelector((context) => new Set(getItemsByLabel(context).keep.map(({ id }) => id)));
}
