import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { DATASETS, LAUNCH_DATASETS } from '@/services/sync/datasets';

import { AdSlot } from './AdSlot';
import { ClosestGoalCard } from './ClosestGoalCard';
import { HomeSkeleton } from './HomeSkeleton';
import { SectionGrid } from './SectionGrid';
import { SyncStatusLine } from './SyncStatusLine';

export function HomeScreen(): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  return (
    <Screen
      title={t('home.title')}
      headerRight={
        <IconButton
          icon="cog-outline"
          accessibilityLabel={t('home.tiles.settings')}
          onPress={() => openScreen('Settings')}
        />
      }
      requiredDatasets={[DATASETS.items]}
      optionalDatasets={LAUNCH_DATASETS}
      skeleton={<HomeSkeleton />}
    >
      <ScreenScrollView>
        <SyncStatusLine />
        <Touchable
          onPress={() =>
            openScreen('Tabs', { screen: 'Items', params: { shouldFocusSearch: true } })
          }
          className="min-h-[46px] flex-row items-center gap-2 rounded-control bg-raised px-3.5 py-1.5"
        >
          <Icon name="magnify" color="muted" />
          <Text color="muted" className="flex-1">
            {t('home.searchPlaceholder')}
          </Text>
        </Touchable>
        <ClosestGoalCard />
        <AdSlot />
        <SectionGrid />
      </ScreenScrollView>
    </Screen>
  );
}
