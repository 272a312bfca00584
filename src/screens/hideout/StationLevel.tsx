import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CoinAmount } from '@/components/CoinAmount';
import { TrackGoalButton } from '@/components/goals/TrackGoalButton';
import { Chip } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/theme';
import type { LevelUnlock } from '@/domain/hideout/levelUnlocks';
import type { StationPlan } from '@/domain/hideout/stationPlan';
import { useLocale } from '@/hooks/useLocale';
import type { HideoutLevel, HideoutStation } from '@/types/hideout';

import { BuildLevelButton } from './BuildLevelButton';
import { CostList } from './CostList';
import { formatLevelName } from './formatLevelName';
import { UnlocksRow } from './UnlocksRow';

type LevelFactProps = { icon: IconName; color: ColorName; text: string };

function LevelFact({ icon, color, text }: LevelFactProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 px-4 py-1.5">
      <Icon name={icon} color={color} size={18} />
      <Text variant="secondary" color="foreground" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

type StationLevelProps = {
  station: HideoutStation;
  level: HideoutLevel;
  plan: StationPlan;
  unlocks: readonly LevelUnlock[] | undefined;
};

/** The cost of one level and what it unlocks. */
export function StationLevel({
  station,
  level: { level, cost, coinCost, stashSlotCount, requiredOutpostRoomCount },
  plan,
  unlocks,
}: StationLevelProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const levelName = formatLevelName(station, level, locale);

  return (
    <View
      testID={`station-level-${station.id}-${level}`}
      className="border-t border-foreground/5 pb-2"
    >
      <View className="min-h-12 flex-row items-center gap-3 pl-4 pr-3 pt-1">
        <Text variant="section" role="heading" className="flex-1">
          {t('hideout.level', { level })}
        </Text>
        {coinCost !== undefined && <CoinAmount amount={coinCost} />}
        {level <= plan.builtLevel ? (
          <Chip icon="check" color="foreground" label={t('hideout.built')} className="mr-1" />
        ) : (
          <TrackGoalButton
            goal={{ kind: 'hideout', refId: station.id, targetLevel: level }}
            goalName={levelName}
            isTracked={level <= plan.targetLevel}
          />
        )}
      </View>
      <CostList cost={cost} isEditable={level === plan.nextLevel?.level} />
      {cost.length === 0 && coinCost === undefined && (
        <LevelFact icon="tag-off-outline" color="muted" text={t('hideout.noCost')} />
      )}
      {requiredOutpostRoomCount !== undefined && (
        <LevelFact
          icon="home-variant-outline"
          color="warning"
          text={t('hideout.outpostRooms', { count: requiredOutpostRoomCount })}
        />
      )}
      {stashSlotCount !== undefined && (
        <LevelFact
          icon="archive-outline"
          color="planner"
          text={t('hideout.stashSlots', { count: stashSlotCount })}
        />
      )}
      {plan.buildableLevel?.level === level && (
        <View className="mx-4 my-2">
          <BuildLevelButton station={station} level={plan.buildableLevel} />
        </View>
      )}
      <UnlocksRow title={levelName} unlocks={unlocks} />
    </View>
  );
}
