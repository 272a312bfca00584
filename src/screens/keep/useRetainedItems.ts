import { useState } from 'react';

import type { Item } from '@/types/item';

/**
 * Returns every item that has been in `items` since `resetKey` last changed. A Keep row thus stays in
 * the list when its stepper covers the demand and its label changes.
 */
export function useRetainedItems(items: readonly Item[], resetKey: string): ReadonlySet<Item> {
  const [retained, setRetained] = useState(() => ({ resetKey, items: new Set(items) }));
  const isCurrent = retained.resetKey === resetKey;
  if (isCurrent && items.every((item) => retained.items.has(item))) return retained.items;

  const nextItems = new Set(isCurrent ? [...retained.items, ...items] : items);
  setRetained({ resetKey, items: nextItems });
  return nextItems;
}
