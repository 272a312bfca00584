import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countRequiredObjectives } from '@/domain/quests/objectiveProgress';
import { getQuestStatus, listBlockingQuests } from '@/domain/quests/questStatus';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Quest } from '@/types/quest';

import { QuestStatusChip } from './QuestStatusChip';
import { useQuestContext } from './useQuestContext';
import { useQuestMapsLabel } from './useQuestMapsLabel';

type QuestRowProps = { quest: Quest };

export function QuestRow({ quest }: QuestRowProps): ReactNode {
  const { t, localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const context = useQuestContext();
  const mapsLabel = useQuestMapsLabel(quest);
  const status = getQuestStatus(quest.id, context);

  function formatSubtitle(): string {
    const [blocker, ...otherBlockers] = listBlockingQuests(quest.id, context);
    if (status === 'locked' && blocker) {
      const name = localizeText(blocker.name);
      return otherBlockers.length > 0
        ? t('quests.afterSeveral', { name, count: otherBlockers.length })
        : t('quests.after', { name });
    }
    const { current, total } = countRequiredObjectives(quest, context.progressById[quest.id]);
    return status === 'active' && total > 0
      ? t('goals.progress.objectives', { current, count: total })
      : mapsLabel;
  }

  return (
    <Touchable
      testID={`quest-row-${quest.id}`}
      onPress={() => openScreen('QuestDetail', { questId: quest.id })}
      className="min-h-[62px] flex-row items-center gap-3 px-4 py-3"
    >
      <View className="flex-1">
        <FittedText variant="row">{localizeText(quest.name)}</FittedText>
        <Text variant="secondary">{formatSubtitle()}</Text>
      </View>
      <QuestStatusChip status={status} />
    </Touchable>
  );
}
