import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TraderProgress } from '@/domain/quests/questListRows';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';

import { QuestTraderPortrait } from './QuestTraderPortrait';
import { useQuestTrader } from './useQuestTrader';

type TraderHeaderProps = { progress: TraderProgress; isExpanded: boolean; onToggle(): void };

export function TraderHeader({
  progress: { trader, doneCount, questCount },
  isExpanded,
  onToggle,
}: TraderHeaderProps): ReactNode {
  const { t, formatNumber } = useLocale();
  const isNarrow = useIsNarrow();
  const { name, openTrader } = useQuestTrader(trader);

  return (
    <View className="flex-row items-center gap-2 px-1 pb-2.5 pt-3.5">
      <Touchable
        role="link"
        aria-label={name}
        disabled={!openTrader}
        onPress={openTrader}
        className="min-h-11 shrink flex-row items-center gap-3"
      >
        <QuestTraderPortrait trader={trader} size={42} />
        <Text variant={isNarrow ? 'row' : 'heading'} className="shrink">
          {name}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('quests.traderProgress', {
          trader: name,
          current: doneCount,
          total: questCount,
        })}
        aria-expanded={isExpanded}
        onPress={() => onToggle()}
        className={`min-h-11 flex-1 flex-row items-center justify-end gap-2 ${isNarrow ? 'min-w-[72px]' : 'min-w-[100px]'}`}
      >
        <View
          className={
            isNarrow
              ? 'flex-col-reverse items-center gap-1'
              : 'flex-1 flex-row items-center justify-end gap-2'
          }
        >
          <ProgressBar
            key={trader.id}
            value={doneCount}
            total={questCount}
            className={isNarrow ? 'w-10' : 'max-w-[72px] flex-1'}
          />
          <Text variant="secondary" isNumeric>
            {formatNumber(doneCount)}/{formatNumber(questCount)}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" size={20} />
      </Touchable>
    </View>
  );
}
