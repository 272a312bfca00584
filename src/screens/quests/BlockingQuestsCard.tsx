import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { listBlockingQuests } from '@/domain/quests/questStatus';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Quest } from '@/types/quest';

import { QuestTraderPortrait } from './QuestTraderPortrait';
import { useQuestContext } from './useQuestContext';

type BlockingQuestsCardProps = { quest: Quest };

export function BlockingQuestsCard({ quest }: BlockingQuestsCardProps): ReactNode {
  const { t, localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const blockingQuests = listBlockingQuests(quest.id, useQuestContext());

  return (
    <Card testID="blocking-quests" tint="warning" className="pb-1">
      <View className="flex-row items-center gap-1.5 px-4 pt-3.5">
        <Icon name="lock" color="warning" size={14} />
        <Text variant="section" color="warning" role="heading" className="flex-1">
          {t('quests.blockedBy')}
        </Text>
      </View>
      {blockingQuests.map(({ id, name, trader }) => (
        <ListRow
          key={id}
          title={localizeText(name)}
          leading={<QuestTraderPortrait trader={trader} size={32} />}
          onPress={() => openScreen('QuestDetail', { questId: id })}
        />
      ))}
    </Card>
  );
}
