import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCatalog } from '@/hooks/useCatalog';
import { useLabelCounts } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

import { SectionTile } from './SectionTile';

export function SectionGrid(): ReactNode {
  const { t, formatNumber } = useLocale();
  const openScreen = useOpenScreen();
  const itemCount = useCatalog().items.length;
  const keepCount = useLabelCounts().keep;
  return (
    <View className="flex-row flex-wrap gap-2">
      <SectionTile
        icon="cube-outline"
        color="primary"
        title={t('home.tiles.items')}
        summary={formatNumber(itemCount)}
        onPress={() => openScreen('Tabs', { screen: 'Items' })}
      />
      <SectionTile
        icon="archive-outline"
        color="primary"
        title={t('home.tiles.keep')}
        summary={t('home.keepSummary', { total: keepCount })}
        onPress={() => openScreen('Tabs', { screen: 'Keep' })}
      />
    </View>
  );
}
