import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { CollapsibleSearchField } from '@/components/ui/CollapsibleSearchField';
import { IconButton } from '@/components/ui/IconButton';
import { SearchToggleButton } from '@/components/ui/SearchToggleButton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCollapsibleSearch } from '@/hooks/useCollapsibleSearch';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { DATASETS, KEEP_RULE_DATASETS } from '@/services/sync/datasets';
import { updateProgress, useProgressStore } from '@/stores/progressStore';
import type { KeepLabel } from '@/types/progress';

import { KeepList } from './KeepList';
import { KeepTabs } from './KeepTabs';

function setTrackedScope(isTrackedScope: boolean): void {
  updateProgress((progress) => ({ ...progress, demandScope: isTrackedScope ? 'tracked' : 'all' }));
}

export function KeepScreen(): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const search = useCollapsibleSearch();
  const [label, setLabel] = useState<KeepLabel>('keep');
  const isTrackedScope = useProgressStore((progress) => progress.demandScope === 'tracked');
  const goalCount = useProgressStore((progress) => progress.goals.length);

  return (
    <Screen
      title={t('keep.title')}
      headerLeft={
        <IconButton
          icon="crosshairs-gps"
          accessibilityLabel={t('goals.title')}
          onPress={() => openScreen('Goals')}
        />
      }
      headerRight={<SearchToggleButton isOpen={search.isOpen} onPress={search.toggleSearch} />}
      requiredDatasets={[DATASETS.items]}
      optionalDatasets={KEEP_RULE_DATASETS}
    >
      <View className="gap-1.5 px-4 pb-1.5 pt-3">
        <CollapsibleSearchField search={search} placeholder={t('keep.searchPlaceholder')} />
        <KeepTabs label={label} onChange={setLabel} />
        <SwitchRow
          label={t('keep.onlyTracked')}
          detail={`(${goalCount})`}
          isOn={isTrackedScope}
          onChange={setTrackedScope}
        />
      </View>
      <KeepList
        label={label}
        query={search.query.trim()}
        isSearching={search.isOpen}
        onClearQuery={() => search.setQuery('')}
      />
    </Screen>
  );
}
