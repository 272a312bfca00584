import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { COLORS } from '@/constants/theme';

import { LINKING } from './linking';
import { RootNavigator } from './RootNavigator';

const THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background, primary: COLORS.primary },
};

export function AppNavigation(): ReactNode {
  return (
    <NavigationContainer theme={THEME} linking={LINKING}>
      {/* Inside the container, so that the content of a sheet can navigate. */}
      <BottomSheetModalProvider>
        <RootNavigator />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
