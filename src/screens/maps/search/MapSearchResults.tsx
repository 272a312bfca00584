import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { SearchResultList } from '@/components/SearchResultList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useLocale } from '@/hooks/useLocale';
import type { GameMap } from '@/types/map';

import { SearchResultRow } from './SearchResultRow';
import type { SearchEntry } from './useMapSearch';

type MapSearchResultsProps = {
  map: GameMap;
  query: string;
  entries: readonly SearchEntry[];
  onSelect(entry: SearchEntry): void;
  onClose(): void;
};

export function MapSearchResults({
  map,
  query,
  entries,
  onSelect,
  onClose,
}: MapSearchResultsProps): ReactNode {
  const { t } = useLocale();
  useBackHandler(true, onClose);
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <SearchResultList
        data={entries}
        renderItem={({ item }) => <SearchResultRow map={map} entry={item} onPress={onSelect} />}
        scrollResetKey={query}
        paddingTop={SPACING.rowGap}
        ListEmptyComponent={
          <EmptyState
            icon="map-search-outline"
            title={t('common.noResults.title')}
            message={t('maps.noResults')}
            action={{ label: t('common.closeSearch'), variant: 'secondary', onPress: onClose }}
          />
        }
      />
    </KeyboardAvoidingView>
  );
}
