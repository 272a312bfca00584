import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { CollapsibleSearchField } from '@/components/ui/CollapsibleSearchField';
import { SearchToggleButton } from '@/components/ui/SearchToggleButton';
import { useCollapsibleSearch } from '@/hooks/useCollapsibleSearch';
import { useLocale } from '@/hooks/useLocale';
import { useMapPointPrefetch } from '@/hooks/useMapPointPrefetch';
import { DATASETS, KEEP_RULE_DATASETS } from '@/services/sync/datasets';

import { FarmingList } from './FarmingList';
import { FARMING_DATASETS } from './useFarmingIndex';
import { type FarmingOverview, useFarmingOverview } from './useFarmingOverview';

type SearchableScreenProps = { overview: FarmingOverview };

/** Holds the query, so that a keystroke does not read the datasets of `overview` again. */
function SearchableScreen({ overview }: SearchableScreenProps): ReactNode {
  const { t } = useLocale();
  const search = useCollapsibleSearch();
  return (
    <Screen
      title={t('farming.title')}
      headerRight={<SearchToggleButton isOpen={search.isOpen} onPress={search.toggleSearch} />}
      requiredDatasets={[...KEEP_RULE_DATASETS, DATASETS.maps]}
      optionalDatasets={FARMING_DATASETS}
    >
      {search.isOpen && (
        <View className="px-4 pb-1 pt-3">
          <CollapsibleSearchField search={search} placeholder={t('farming.searchPlaceholder')} />
        </View>
      )}
      <FarmingList
        overview={overview}
        query={search.query.trim()}
        isSearching={search.isOpen}
        onClearQuery={() => search.setQuery('')}
      />
    </Screen>
  );
}

export function FarmingScreen(): ReactNode {
  useMapPointPrefetch();
  return <SearchableScreen overview={useFarmingOverview()} />;
}
