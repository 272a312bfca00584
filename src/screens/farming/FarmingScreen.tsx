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

export function FarmingScreen(): ReactNode {
  const { t } = useLocale();
  const search = useCollapsibleSearch();
  useMapPointPrefetch();
  return (
    <Screen
      title={t('farming.title')}
      headerRight={<SearchToggleButton search={search} />}
      requiredDatasets={[...KEEP_RULE_DATASETS, DATASETS.maps]}
      optionalDatasets={FARMING_DATASETS}
    >
      {search.isOpen && (
        <View className="px-4 pb-1 pt-3">
          <CollapsibleSearchField search={search} placeholder={t('farming.searchPlaceholder')} />
        </View>
      )}
      <FarmingList query={search.query.trim()} onClearQuery={() => search.setQuery('')} />
    </Screen>
  );
}
