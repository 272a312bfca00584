import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useProgressStore } from '@/stores/progressStore';
import type { PlayerProgress } from '@/types/progress';

const { getState: getProgress, subscribe: subscribeProgress } = useProgressStore;

/**
 * Returns `selector` applied to the player's progress. A covered screen skips the changes, and
 * catches up when it regains the focus.
 */
export function useFocusedProgress<T>(selector: (progress: PlayerProgress) => T): T {
  const navigation = useNavigation();
  const subscribeListener = useCallback(
    (listener: () => void) => {
      const unsubscribeFocus = navigation.addListener('focus', listener);
      const unsubscribeStore = subscribeProgress(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        unsubscribeFocus();
        unsubscribeStore();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeListener, () => selector(getProgress()));
}
