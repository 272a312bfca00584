import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { setTargetLevel } from '@/domain/goals/trackedGoals';
import { setBuiltLevel } from '@/domain/hideout/stationActions';
import type { StationPlan } from '@/domain/hideout/stationPlan';
import { useLocale } from '@/hooks/useLocale';
import { updateProgress } from '@/stores/progressStore';
import type { HideoutStation } from '@/types/hideout';

type LevelSteppersProps = { station: HideoutStation; plan: StationPlan };

export function LevelSteppers({ station, plan }: LevelSteppersProps): ReactNode {
  const { t, localizeText } = useLocale();
  const name = localizeText(station.name);

  return (
    // On a narrow phone each label wraps above its stepper.
    <View className="flex-row items-end gap-2 px-1.5 pb-2.5">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 px-2.5">
        <Text variant="secondary">{t('hideout.built')}</Text>
        <Stepper
          name={t('hideout.builtLevelOf', { name })}
          value={plan.builtLevel}
          max={plan.maxLevel}
          onChange={(level) =>
            updateProgress((progress) => setBuiltLevel(progress, station, level))
          }
        />
      </View>
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2 px-2.5">
        <Text variant="secondary">{t('hideout.target')}</Text>
        <Stepper
          name={t('hideout.targetLevelOf', { name })}
          value={plan.targetLevel}
          min={plan.builtLevel}
          max={plan.maxLevel}
          onChange={(level) =>
            updateProgress((progress) => setTargetLevel(progress, station.id, level))
          }
        />
      </View>
    </View>
  );
}
