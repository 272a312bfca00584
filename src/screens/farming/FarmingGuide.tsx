import type { ReactNode } from 'react';

import { MissingMapsNotice } from '@/components/MissingMapsNotice';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { EmptyState } from '@/components/ui/EmptyState';
import { ExpandableListSection } from '@/components/ui/ExpandableListSection';
import { NoticeCard } from '@/components/ui/NoticeCard';
import {
  canHaveMapPoints,
  findPrimarySource,
  listAreaLootZones,
} from '@/domain/farming/farmingIndex';
import { rankMapsForItem } from '@/domain/farming/mapRanking';
import { useLocale } from '@/hooks/useLocale';
import { useMapPointPrefetch } from '@/hooks/useMapPointPrefetch';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Item } from '@/types/item';

import { GuideItemCard } from './GuideItemCard';
import { MapSourcesRow } from './MapSourcesRow';
import { OtherSourcesSection } from './OtherSourcesSection';
import { QuestLinkRow } from './QuestLinkRow';
import { RouteSection } from './RouteSection';
import { useAreSourcesLoaded } from './useAreSourcesLoaded';
import { useFarmingIndex } from './useFarmingIndex';
import { DroppedBySection } from '../itemDetail/DroppedBySection';
import { SoldBySection } from '../itemDetail/SoldBySection';

type FarmingGuideProps = { item: Item; onHeroVisibilityChange(isVisible: boolean): void };

export function FarmingGuide({ item, onHeroVisibilityChange }: FarmingGuideProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const index = useFarmingIndex();
  const areSourcesLoaded = useAreSourcesLoaded();
  useMapPointPrefetch();
  const lootZones = listAreaLootZones(item, index);
  const ranking = rankMapsForItem(item, index);
  const [bestSources] = ranking;
  const hasSource = bestSources !== undefined || findPrimarySource(item, index) !== undefined;

  return (
    <ScreenScrollView
      hero={<GuideItemCard item={item} lootZones={lootZones} />}
      onHeroVisibilityChange={onHeroVisibilityChange}
    >
      <ExpandableListSection
        title={t('farming.quests')}
        rows={index.questsByItemId.get(item.id) ?? []}
        previewRowCount={3}
        renderRow={(quest) => <QuestLinkRow key={quest.id} quest={quest} />}
      />
      {bestSources && <RouteSection ranking={ranking} defaultSources={bestSources} />}
      <ExpandableListSection
        title={t('farming.bestMaps')}
        rows={ranking}
        previewRowCount={3}
        renderRow={(sources, rankIndex) => (
          <MapSourcesRow key={sources.map.id} sources={sources} rank={rankIndex + 1} />
        )}
      />
      {!bestSources && lootZones.length > 0 && (
        <NoticeCard icon="map-marker-off-outline" message={t('farming.noMatchingArea')} />
      )}
      {canHaveMapPoints(item, index) && <MissingMapsNotice />}
      <DroppedBySection item={item} />
      <OtherSourcesSection item={item} />
      <SoldBySection item={item} />
      {!hasSource && areSourcesLoaded && (
        <EmptyState
          icon="map-marker-question-outline"
          color="warning"
          title={t('farming.sources.unknown')}
          message={t('farming.noSource.message')}
          action={{
            label: t('farming.noSource.action'),
            variant: 'secondary',
            onPress: () => openScreen('NoteEditor', { linkType: 'item', linkId: item.id }),
          }}
        />
      )}
    </ScreenScrollView>
  );
}
