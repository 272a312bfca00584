import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import type { HideoutPlan } from '@/domain/hideout/hideoutPlan';
import { useLocale } from '@/hooks/useLocale';

import { BuildLevelButton } from './BuildLevelButton';
import { formatLevelName } from './formatLevelName';
import { StationPicture } from './StationPicture';

type BuildableLevelsSectionProps = Pick<HideoutPlan, 'trackedStations'>;

export function BuildableLevelsSection({
  trackedStations,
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
              <StationPicture station={station} size={40} />
              <FittedText variant="row" className="min-w-[110px] flex-1">
                {formatLevelName(station, level.level, locale)}
              </FittedText>
              <BuildLevelButton station={station} level={level} />
            </View>
          ))}
        </ListGroup>
      </Section>
    </View>
  );
}
