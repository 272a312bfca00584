import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StationPicture } from '@/components/goals/StationPicture';
import { FittedText } from '@/components/ui/FittedText';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import type { HideoutPlan } from '@/domain/hideout/hideoutPlan';
import { useLocale } from '@/hooks/useLocale';

import { BuildLevelButton } from './BuildLevelButton';
import { formatLevelName } from './formatLevelName';

type BuildableLevelsSectionProps = Pick<HideoutPlan, 'trackedStations'> & {
  onSelectStation(stationId: string): void;
};

export function BuildableLevelsSection({
  trackedStations,
  onSelectStation,
}: BuildableLevelsSectionProps): ReactNode {
  const locale = useLocale();
  const buildableLevels = trackedStations.flatMap(({ station, plan }) =>
    plan.buildableLevel ? [{ station, level: plan.buildableLevel }] : [],
  );
  if (buildableLevels.length === 0) return null;

  return (
    <View className="pt-3">
      <Section title={locale.t('hideout.build.readyTitle')}>
        <ListGroup>
          {buildableLevels.map(({ station, level }) => (
            <View
              key={station.id}
              className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 px-4 py-2.5"
            >
              <Touchable
                role="link"
                onPress={() => onSelectStation(station.id)}
                className="min-h-11 min-w-[162px] flex-1 flex-row items-center gap-3"
              >
                <StationPicture station={station} size={40} />
                <FittedText variant="row" className="flex-1">
                  {formatLevelName(station, level.level, locale)}
                </FittedText>
              </Touchable>
              <BuildLevelButton station={station} level={level} />
            </View>
          ))}
        </ListGroup>
      </Section>
    </View>
  );
}
