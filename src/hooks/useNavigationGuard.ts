import {
  CommonActions,
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export type NavigationGuard = {
  /** True while an attempt to leave the screen waits for the player's decision. */
  isBlocking: boolean;
  cancelNavigation(): void;
  /** Bypasses the guard: resumes the blocked navigation, or else goes back. */
  leaveScreen(): void;
};

/** While `isEnabled`, blocks every way of leaving the screen, Android Back and the iOS swipe included. */
export function useNavigationGuard(isEnabled: boolean): NavigationGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [allowedAction, setAllowedAction] = useState<NavigationAction>();

  usePreventRemove(isEnabled && !allowedAction, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // Dispatched from an effect, because the guard is disabled only after the next render.
  useEffect(() => {
    if (allowedAction) navigation.dispatch(allowedAction);
  }, [allowedAction, navigation]);

  return {
    isBlocking: blockedAction !== undefined && !allowedAction,
    cancelNavigation: () => setBlockedAction(undefined),
    leaveScreen: () =>
      setAllowedAction((action) => action ?? blockedAction ?? CommonActions.goBack()),
  };
}
