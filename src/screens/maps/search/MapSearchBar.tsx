import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/BackButton';
import { SearchField } from '@/components/ui/SearchField';
import { applyOpacity } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import type { GameMap } from '@/types/map';

/** Keeps the status bar legible, and dims the markers and labels that pass under the controls. */
const SCRIM_COLOR = applyOpacity('background', 0.75);
/** From the status bar to the middle of the layer chips. */
const SCRIM_HEIGHT = 84;
/** A longer prompt does not fit the field, which then shows only the name of the map. */
const MAX_PROMPT_LENGTH = 28;

type MapSearchBarProps = {
  map: GameMap;
  query: string;
  hasBackground: boolean;
  onChangeQuery(query: string): void;
  onSubmit(): void;
};

export function MapSearchBar({
  map,
  query,
  hasBackground,
  onChangeQuery,
  onSubmit,
}: MapSearchBarProps): ReactNode {
  const { t, localizeText } = useLocale();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const name = localizeText(map.name);
  const prompt = t('maps.searchPlaceholder', { name });
  return (
    <View className={hasBackground ? 'bg-background' : ''} style={{ paddingTop: insets.top }}>
      <View
        className="absolute inset-x-0 -top-px h-px"
        style={{ boxShadow: `0 0 48px ${insets.top + SCRIM_HEIGHT}px ${SCRIM_COLOR}` }}
      />
      <View className="flex-row items-center gap-2 px-4 pb-1 pt-2">
        <BackButton className="bg-raised" />
        <View className="flex-1">
          <SearchField
            value={query}
            placeholder={isNarrow || prompt.length > MAX_PROMPT_LENGTH ? name : prompt}
            onChangeText={onChangeQuery}
            onSubmitEditing={onSubmit}
          />
        </View>
      </View>
    </View>
  );
}
