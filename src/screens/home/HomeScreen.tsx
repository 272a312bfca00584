import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { IconButton } from '@/components/ui/IconButton';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { DATASETS, LAUNCH_DATASETS } from '@/services/sync/datasets';

import { AdSlot } from './AdSlot';
import { ClosestGoalCard } from './ClosestGoalCard';
import { HomeSkeleton } from './HomeSkeleton';
import { ItemSearchButton } from './ItemSearchButton';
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
        <ItemSearchButton />
        <ClosestGoalCard />
        <AdSlot />
        <SectionGrid />
      </ScreenScrollView>
    </Screen>
  );
}
