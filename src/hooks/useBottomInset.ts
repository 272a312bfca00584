import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

/** Returns the bottom padding that clears the floating tab bar, or else the home indicator. */
export function useBottomInset(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  return Math.max((tabBarHeight ?? insets.bottom) + SPACING.rowGap, SPACING.screenMargin);
}
