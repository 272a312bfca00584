import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/theme';
import { getQuestStatus, type QuestStatus } from '@/domain/quests/questStatus';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Quest } from '@/types/quest';

import { useQuestContext } from './useQuestContext';

const NODE_STYLES: Record<QuestStatus, { name: IconName; color: ColorName }> = {
  active: { name: 'record-circle', color: 'primary' },
  available: { name: 'circle-outline', color: 'info' },
  locked: { name: 'lock', color: 'muted' },
  done: { name: 'check-circle', color: 'muted' },
};

type QuestChainRowProps = { quest: Quest; isCurrent: boolean; isFirst: boolean; isLast: boolean };

export function QuestChainRow({
  quest,
  isCurrent,
  isFirst,
  isLast,
}: QuestChainRowProps): ReactNode {
  const { t, localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const status = getQuestStatus(quest.id, useQuestContext());
  const name = localizeText(quest.name);

  return (
    <Touchable
      role="link"
      aria-label={t('quests.chain.link', { name, status: t(`quests.statuses.${status}`) })}
      disabled={isCurrent}
      onPress={() => openScreen('QuestDetail', { questId: quest.id })}
      className="min-h-11 flex-row items-center gap-3 px-4"
    >
      <View className="items-center self-stretch">
        <View className={`w-0.5 flex-1 ${isFirst ? '' : 'bg-selected'}`} />
        <Icon {...NODE_STYLES[status]} size={24} />
        <View className={`w-0.5 flex-1 ${isLast ? '' : 'bg-selected'}`} />
      </View>
      <Text variant="row" color={isCurrent ? 'foreground' : 'muted'} className="flex-1 py-2">
        {name}
      </Text>
      {!isCurrent && <Icon name="chevron-right" color="muted" size={20} />}
    </Touchable>
  );
}
