import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CoinAmount } from '@/components/CoinAmount';
import { GoalProgress } from '@/components/goals/GoalProgress';
import { StationPicture } from '@/components/goals/StationPicture';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { CornerGlow } from '@/components/ui/CornerGlow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { HideoutPlan } from '@/domain/hideout/hideoutPlan';
import { useLocale } from '@/hooks/useLocale';

import { formatLevelName } from './formatLevelName';

type TargetsCardProps = { plan: HideoutPlan; onSelectStation(stationId: string): void };

/** The tracked levels with their combined progress and coin cost. Its height does not depend on their number. */
export function TargetsCard({
  plan: { trackedStations, shortfalls, coinCost },
  onSelectStation,
}: TargetsCardProps): ReactNode {
  const locale = useLocale();
  const total = sumBy(shortfalls, 'requiredQuantity');
  const current = total - sumBy(shortfalls, 'missingQuantity');

  return (
    <Card className="gap-3 py-4">
      <CornerGlow />
      <View className="flex-row items-center gap-3 px-4">
        <Text variant="section" color="primary" role="heading" className="flex-1">
          {locale.t('hideout.shortfall.targets')}
        </Text>
        {coinCost > 0 && <CoinAmount amount={coinCost} />}
      </View>
      <View className="gap-3 px-4">
        <ChipRow>
          {trackedStations.map(({ station, plan }) => (
            <Touchable
              key={station.id}
              role="link"
              onPress={() => onSelectStation(station.id)}
              className="min-h-12 flex-row items-center gap-2 rounded-control bg-foreground/10 pl-2 pr-3"
            >
              <StationPicture station={station} size={34} />
              <Text variant="label">{formatLevelName(station, plan.targetLevel, locale)}</Text>
            </Touchable>
          ))}
        </ChipRow>
        <GoalProgress completion={{ unit: 'materials', current, total }} />
      </View>
    </Card>
  );
}
