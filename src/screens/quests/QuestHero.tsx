import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TraderPortrait } from '@/components/TraderPortrait';
import { Headline } from '@/components/ui/Headline';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { QuestStatus } from '@/domain/quests/questStatus';
import { useLocale } from '@/hooks/useLocale';
import type { Quest } from '@/types/quest';
import { joinDetails } from '@/utils/joinDetails';

import { QuestStatusChip } from './QuestStatusChip';
import { useQuestMapsLabel } from './useQuestMapsLabel';
import { useQuestTrader } from './useQuestTrader';

type QuestHeroProps = { quest: Quest; status: QuestStatus };

export function QuestHero({ quest, status }: QuestHeroProps): ReactNode {
  const { localizeText } = useLocale();
  const { name: traderName, openTrader } = useQuestTrader(quest.trader);
  const mapsLabel = useQuestMapsLabel(quest);

  return (
    <View testID="quest-hero" className="flex-row items-center gap-4">
      <Touchable role="link" aria-label={traderName} disabled={!openTrader} onPress={openTrader}>
        <TraderPortrait trader={quest.trader} size={72} />
      </Touchable>
      <View className="flex-1 gap-1.5">
        <Headline text={localizeText(quest.name)} />
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <QuestStatusChip status={status} />
          <Text variant="secondary" className="shrink">
            {joinDetails(traderName, mapsLabel)}
          </Text>
        </View>
      </View>
    </View>
  );
}
