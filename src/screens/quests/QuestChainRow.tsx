import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/theme';
import type { QuestChainEntry } from '@/domain/quests/questChain';
import { getQuestStatus, type QuestStatus } from '@/domain/quests/questStatus';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Quest } from '@/types/quest';
import { joinDetails } from '@/utils/joinDetails';

import { useQuestContext } from './useQuestContext';

const NODE_STYLES: Record<QuestStatus, { name: IconName; color: ColorName }> = {
  active: { name: 'record-circle', color: 'primary' },
  available: { name: 'circle-outline', color: 'info' },
  locked: { name: 'lock', color: 'muted' },
  done: { name: 'check-circle', color: 'muted' },
};

type QuestChainRowProps = Partial<QuestChainEntry> & { quest: Quest; isCurrent?: boolean };

export function QuestChainRow({
  quest,
  isCurrent = false,
  isConnectedAbove = false,
  isConnectedBelow = false,
  listedPrerequisites = [],
}: QuestChainRowProps): ReactNode {
  const { t, localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const status = getQuestStatus(quest.id, useQuestContext());
  const name = localizeText(quest.name);
  const prerequisiteLines = listedPrerequisites.map((prerequisite) =>
    t('quests.after', { name: localizeText(prerequisite.name) }),
  );

  return (
    <Touchable
      role="link"
      aria-label={joinDetails(
        t('quests.chain.link', { name, status: t(`quests.statuses.${status}`) }),
        ...prerequisiteLines,
      )}
      disabled={isCurrent}
      onPress={() => openScreen('QuestDetail', { questId: quest.id })}
      className="min-h-11 flex-row items-center gap-3 px-4"
    >
      <View className="items-center self-stretch">
        <View className={`w-0.5 flex-1 ${isConnectedAbove ? 'bg-selected' : ''}`} />
        <Icon {...NODE_STYLES[status]} size={24} />
        <View className={`w-0.5 flex-1 ${isConnectedBelow ? 'bg-selected' : ''}`} />
      </View>
      <View className="flex-1 py-2">
        <FittedText variant="row" color={isCurrent ? 'foreground' : 'muted'}>
          {name}
        </FittedText>
        {prerequisiteLines.length > 0 && (
          <Text variant="secondary">{prerequisiteLines.join('\n')}</Text>
        )}
      </View>
      {!isCurrent && <Icon name="chevron-right" color="muted" size={20} />}
    </Touchable>
  );
}
