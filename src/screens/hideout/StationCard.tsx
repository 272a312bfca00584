import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StationPicture } from '@/components/goals/StationPicture';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { getStationPlan } from '@/domain/hideout/stationPlan';
import { useKeepSelector } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import type { HideoutStation } from '@/types/hideout';

import { BuildLevelBanner } from './BuildLevelBanner';
import { LevelSteppers } from './LevelSteppers';
import { SegmentedProgressBar } from './SegmentedProgressBar';
import { StationLevelList } from './StationLevelList';

const PICTURE_SIZE = 52;

type StationCardProps = { station: HideoutStation; isExpanded: boolean; onToggle(): void };

export function StationCard({ station, isExpanded, onToggle }: StationCardProps): ReactNode {
  const { t, localizeText } = useLocale();
  const plan = useKeepSelector(({ progress }) => getStationPlan(station, progress));
  const { builtLevel, targetLevel, maxLevel, buildableLevel } = plan;
  const name = localizeText(station.name);
  const picture = <StationPicture station={station} size={PICTURE_SIZE} />;

  if (maxLevel === 0) {
    return (
      <Card testID={`station-card-${station.id}`} className="py-1">
        <ListRow title={name} subtitle={t('hideout.noLevels')} leading={picture} />
        <StationLevelList station={station} plan={plan} />
      </Card>
    );
  }

  return (
    <Card testID={`station-card-${station.id}`}>
      <Touchable
        aria-label={name}
        aria-expanded={isExpanded}
        onPress={() => onToggle()}
        className="flex-row items-center gap-3 px-4 pb-2 pt-3"
      >
        {picture}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <FittedText variant="row" className="flex-1">
              {name}
            </FittedText>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" size={20} />
          </View>
          {/* Reserves the height of a chip, so that the steppers do not move when one appears. */}
          <View className="min-h-[30px] flex-row items-center gap-2.5">
            <View className="flex-1">
              <SegmentedProgressBar
                segments={station.levels.map(({ level }) => ({
                  isDone: level <= builtLevel,
                  isTracked: level <= targetLevel,
                }))}
              />
            </View>
            {targetLevel > builtLevel && (
              <Chip icon="crosshairs-gps" color="primary" label={t('goals.tracked')} />
            )}
            {builtLevel === maxLevel && (
              <Chip icon="check" color="foreground" label={t('hideout.maxLevel')} />
            )}
          </View>
        </View>
      </Touchable>
      <LevelSteppers station={station} plan={plan} />
      {!isExpanded && buildableLevel && (
        <BuildLevelBanner station={station} level={buildableLevel} />
      )}
      {isExpanded && <StationLevelList station={station} plan={plan} />}
    </Card>
  );
}
