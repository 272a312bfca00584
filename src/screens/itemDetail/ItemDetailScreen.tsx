import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { LinkedNotes } from '@/components/notes/LinkedNotes';
import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Button } from '@/components/ui/Button';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { Glow } from '@/components/ui/Glow';
import { IconButton } from '@/components/ui/IconButton';
import { useCatalog } from '@/hooks/useCatalog';
import { useLastKnownName } from '@/hooks/useLastKnownName';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { DATASETS, KEEP_RULE_DATASETS } from '@/services/sync/datasets';
import type { StackScreenProps } from '@/types/navigation';

import { DroppedBySection } from './DroppedBySection';
import { IngredientSection } from './IngredientSection';
import { ItemFacts } from './ItemFacts';
import { ItemHero } from './ItemHero';
import { KeepDecisionCard } from './KeepDecisionCard';
import { RecipeSection } from './RecipeSection';
import { ResearchSection } from './ResearchSection';
import { SoldBySection } from './SoldBySection';
import { SourcesSection } from './SourcesSection';
import { StatsSection } from './StatsSection';
import { UpgradePathSection } from './UpgradePathSection';
import { UsesSection } from './UsesSection';

export function ItemDetailScreen({ route }: StackScreenProps<'ItemDetail'>): ReactNode {
  const { itemId } = route.params;
  const { t, localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const item = useCatalog().itemsById.get(itemId);
  const lastKnownName = useLastKnownName('item', itemId);
  const [isHeroVisible, setIsHeroVisible] = useState(true);

  if (!item) {
    return (
      <Screen requiredDatasets={[DATASETS.items]} skeleton={<DetailSkeleton />}>
        <NotFoundState lastKnownName={lastKnownName} />
      </Screen>
    );
  }

  return (
    <Screen
      title={isHeroVisible ? undefined : localizeText(item.name)}
      optionalDatasets={KEEP_RULE_DATASETS}
      background={
        <View className="absolute inset-x-0 top-0 h-[390px]">
          <Glow color={item.rarity ?? 'common'} centerX={18} centerY={32} radius={62} />
        </View>
      }
      headerRight={
        <IconButton
          icon="notebook-plus-outline"
          accessibilityLabel={t('common.addNote')}
          onPress={() => openScreen('NoteEditor', { linkType: 'item', linkId: itemId })}
        />
      }
      footer={
        <Button
          label={t('itemDetail.openGraph')}
          icon="graph-outline"
          onPress={() => openScreen('DependencyGraph', { itemId })}
          className="flex-1"
        />
      }
    >
      <ScreenScrollView hero={<ItemHero item={item} />} onHeroVisibilityChange={setIsHeroVisible}>
        <KeepDecisionCard item={item} />
        <ItemFacts item={item} />
        <StatsSection item={item} />
        <RecipeSection item={item} />
        <ResearchSection item={item} />
        <UpgradePathSection item={item} />
        <UsesSection item={item} />
        <IngredientSection title={t('itemDetail.recycle')} ingredients={item.recycle} />
        <IngredientSection title={t('itemDetail.salvage')} ingredients={item.salvage} />
        <IngredientSection title={t('itemDetail.repair')} ingredients={item.repair} />
        <SourcesSection item={item} />
        <DroppedBySection item={item} />
        <SoldBySection item={item} />
        <LinkedNotes linkType="item" linkId={itemId} />
      </ScreenScrollView>
    </Screen>
  );
}
