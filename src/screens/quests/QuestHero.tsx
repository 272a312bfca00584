import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Headline } from '@/components/ui/Headline';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { QuestStatus } from '@/domain/quests/questStatus';
import { useLocale } from '@/hooks/useLocale';
import type { Quest } from '@/types/quest';

import { QuestStatusChip } from './QuestStatusChip';
import { QuestTraderPortrait } from './QuestTraderPortrait';
import { useQuestMapsLabel } from './useQuestMapsLabel';
import { useQuestTrader } from './useQuestTrader';

type QuestHeroProps = { quest: Quest; status: QuestStatus };

export function QuestHero({ quest, status }: QuestHeroProps): ReactNode {
  const { localizeText } = useLocale();
  const { name: traderName, openTrader } = useQuestTrader(quest.trader);
  const mapsLabel = useQuestMapsLabel(quest);

  return (
    <View testID="quest-hero" className="flex-row items-center gap-4">
      <QuestTraderPortrait trader={quest.trader} size={72} />
      <View className="flex-1">
        <Headline text={localizeText(quest.name)} />
        <View className="flex-row flex-wrap items-center gap-x-2 py-2">
          <QuestStatusChip status={status} />
          <Touchable
            role="link"
            aria-label={traderName}
            disabled={!openTrader}
            onPress={openTrader}
            className="-my-2 min-h-11 min-w-11 max-w-full flex-row items-center"
          >
            <Text variant="label" className="shrink">
              {traderName}
            </Text>
            {openTrader && <Icon name="chevron-right" color="muted" size={16} />}
          </Touchable>
          <Text variant="secondary" className="shrink">
            {mapsLabel}
          </Text>
        </View>
      </View>
    </View>
  );
}
