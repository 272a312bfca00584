import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { startTransition, useState } from 'react';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

type CenterHistory = { centerId: string; pushCenter(itemId: string): void };

/** Tracks the centre item. Back returns to the previous centre before it leaves the screen. */
export function useCenterHistory(initialItemId: string): CenterHistory {
  const navigation = useNavigation();
  const [visitedIds, setVisitedIds] = useState<string[]>([]);

  usePreventRemove(visitedIds.length > 0, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setVisitedIds((ids) => ids.slice(0, -1));
    else navigation.dispatch(action);
  });

  function pushCenter(itemId: string): void {
    const appendCenter = (ids: string[]): string[] =>
      ids.at(-1) === itemId ? ids : [...ids, itemId];
    // The tapped node draws the first two frames of its move before the next graph renders.
    requestAnimationFrame(() =>
      requestAnimationFrame(() => startTransition(() => setVisitedIds(appendCenter))),
    );
  }

  return { centerId: visitedIds.at(-1) ?? initialItemId, pushCenter };
}
