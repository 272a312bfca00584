import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_FAMILIES } from '@/constants/theme';
import type { PlayerData } from '@/stores/persistence/playerData';

const FONTS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.medium]: Inter_500Medium,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Loads the fonts and hydrates the player's stores. Returns true when both have finished. */
export function useAppStartup(playerData: PlayerData): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isHydrated, setIsHydrated] = useState(false);

  useEffect(() => {
    void playerData.hydrateStores().then(() => setIsHydrated(true));
    return playerData.disconnectStores;
  }, [playerData]);

  return isHydrated && (areFontsLoaded || fontError !== null);
}
