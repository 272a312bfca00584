import { type ReactNode, useState } from 'react';

import { LinkedNotes } from '@/components/notes/LinkedNotes';
import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { useDataset } from '@/hooks/useDataset';
import { useLastKnownName } from '@/hooks/useLastKnownName';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { DATASETS, KEEP_RULE_DATASETS } from '@/services/sync/datasets';
import type { StackScreenProps } from '@/types/navigation';

import { ArmorRankingSection } from './ArmorRankingSection';
import { EnemyDetailSkeleton } from './EnemyDetailSkeleton';
import { EnemyMapsSection } from './EnemyMapsSection';
import { EnemyOverviewCard } from './EnemyOverviewCard';
import { LootSection } from './LootSection';
import { ModifiersSection } from './ModifiersSection';
import { StrategySteps } from './StrategySteps';
import { WeakPointsSection } from './WeakPointsSection';

export function EnemyDetailScreen({ route }: StackScreenProps<'EnemyDetail'>): ReactNode {
  const { enemyId } = route.params;
  const { t, localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const enemy = useDataset(DATASETS.enemies).find(({ id }) => id === enemyId);
  const lastKnownName = useLastKnownName('enemy', enemyId);
  const [isHeroVisible, setIsHeroVisible] = useState(true);

  if (!enemy) {
    return (
      <Screen requiredDatasets={[DATASETS.enemies]} skeleton={<EnemyDetailSkeleton />}>
        <NotFoundState lastKnownName={lastKnownName} />
      </Screen>
    );
  }

  const kindTitle = enemy.strategy ? t('bestiary.bossTitle') : t('bestiary.enemyTitle');
  return (
    <Screen
      title={isHeroVisible ? kindTitle : localizeText(enemy.name)}
      optionalDatasets={[DATASETS.enemies, DATASETS.weapons, ...KEEP_RULE_DATASETS]}
      headerRight={
        <IconButton
          icon="notebook-plus-outline"
          accessibilityLabel={t('common.addNote')}
          onPress={() => openScreen('NoteEditor', { linkType: 'enemy', linkId: enemyId })}
        />
      }
    >
      <ScreenScrollView
        hero={<EnemyOverviewCard enemy={enemy} />}
        onHeroVisibilityChange={setIsHeroVisible}
      >
        <WeakPointsSection weakPoints={enemy.weakPoints} />
        <ModifiersSection modifiers={enemy.modifiers} />
        {enemy.strategy && (
          <Section title={t('bestiary.strategy.title')}>
            <Card>
              <StrategySteps strategy={enemy.strategy} />
            </Card>
          </Section>
        )}
        {enemy.armor && <ArmorRankingSection />}
        <LootSection enemy={enemy} />
        <EnemyMapsSection enemyId={enemyId} />
        <LinkedNotes linkType="enemy" linkId={enemyId} />
      </ScreenScrollView>
    </Screen>
  );
}
