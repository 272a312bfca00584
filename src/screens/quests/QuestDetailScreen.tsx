import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TrackGoalButton } from '@/components/goals/TrackGoalButton';
import { MapLinks } from '@/components/MapLinks';
import { NotFoundState } from '@/components/NotFoundState';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { ExpandableText } from '@/components/ui/ExpandableText';
import { findGoal } from '@/domain/goals/trackedGoals';
import { getQuestStatus } from '@/domain/quests/questStatus';
import { useCatalog } from '@/hooks/useCatalog';
import { useLastKnownName } from '@/hooks/useLastKnownName';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';
import { useProgressStore } from '@/stores/progressStore';
import type { StackScreenProps } from '@/types/navigation';

import { BlockingQuestsCard } from './BlockingQuestsCard';
import { MentionsSection } from './MentionsSection';
import { ObjectivesSection } from './ObjectivesSection';
import { QuestActions } from './QuestActions';
import { QuestChainSection } from './QuestChainSection';
import { QuestHero } from './QuestHero';
import { RequiredItemsSection } from './RequiredItemsSection';
import { ResetQuestButton } from './ResetQuestButton';
import { RewardsSection } from './RewardsSection';
import { useQuestContext } from './useQuestContext';

export function QuestDetailScreen({ route }: StackScreenProps<'QuestDetail'>): ReactNode {
  const { questId } = route.params;
  const { t, localizeText } = useLocale();
  const quest = useCatalog().questsById.get(questId);
  const context = useQuestContext();
  const lastKnownName = useLastKnownName('quest', questId);
  const isTracked = useProgressStore(
    (progress) => findGoal(progress, 'quest', questId) !== undefined,
  );
  const [isHeroVisible, setIsHeroVisible] = useState(true);
  const screenProps = {
    title: t('quests.detailTitle'),
    requiredDatasets: [DATASETS.quests, DATASETS.items],
    skeleton: <DetailSkeleton />,
  };

  if (!quest) {
    return (
      <Screen {...screenProps}>
        <NotFoundState lastKnownName={lastKnownName} />
      </Screen>
    );
  }

  const status = getQuestStatus(questId, context);
  return (
    <Screen
      {...screenProps}
      title={isHeroVisible ? screenProps.title : localizeText(quest.name)}
      headerRight={
        status !== 'done' && (
          <TrackGoalButton
            goal={{ kind: 'quest', refId: questId }}
            goalName={localizeText(quest.name)}
            isTracked={isTracked}
          />
        )
      }
      footer={<QuestActions quest={quest} status={status} />}
    >
      <ScreenScrollView
        hero={<QuestHero quest={quest} status={status} />}
        onHeroVisibilityChange={setIsHeroVisible}
      >
        {quest.description && (
          <View className="px-1">
            <ExpandableText text={localizeText(quest.description)} />
          </View>
        )}
        {status === 'locked' && <BlockingQuestsCard quest={quest} />}
        <ObjectivesSection quest={quest} status={status} />
        <RequiredItemsSection quest={quest} status={status} />
        <RewardsSection quest={quest} />
        <MentionsSection quest={quest} />
        <MapLinks mapIds={quest.mapIds} focus={{ questId }} />
        <QuestChainSection quest={quest} />
        {status === 'active' && <ResetQuestButton quest={quest} />}
      </ScreenScrollView>
    </Screen>
  );
}
