import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Stepper } from '@/components/ui/Stepper';
import { Text, TEXT_VARIANTS } from '@/components/ui/Text';
import { setTargetLevel } from '@/domain/goals/trackedGoals';
import { setBuiltLevel } from '@/domain/hideout/stationActions';
import type { StationPlan } from '@/domain/hideout/stationPlan';
import { useLocale } from '@/hooks/useLocale';
import { updateProgress } from '@/stores/progressStore';
import type { HideoutStation } from '@/types/hideout';
import { estimateTextWidth } from '@/utils/estimateTextWidth';

/** The two steppers, the gaps beside them, the card's padding and the screen margins. */
const RESERVED_WIDTH = 284;

type LevelSteppersProps = { station: HideoutStation; plan: StationPlan };

export function LevelSteppers({ station, plan }: LevelSteppersProps): ReactNode {
  const { t, localizeText } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const name = localizeText(station.name);
  const builtLabel = t('hideout.built');
  const targetLabel = t('hideout.target');
  const labelsWidth =
    estimateTextWidth(builtLabel + targetLabel) * TEXT_VARIANTS.secondary.fontSize * fontScale;
  // Both labels move above their steppers together, so that the row stays symmetric.
  const fieldClasses =
    labelsWidth > width - RESERVED_WIDTH ? 'items-center' : 'flex-row items-center gap-2';

  return (
    <View className="flex-row justify-between px-1.5 pb-2.5">
      <View className={`px-2.5 ${fieldClasses}`}>
        <Text variant="secondary">{builtLabel}</Text>
        <Stepper
          name={t('hideout.builtLevelOf', { name })}
          value={plan.builtLevel}
          max={plan.maxLevel}
          onChange={(level) =>
            updateProgress((progress) => setBuiltLevel(progress, station, level))
          }
        />
      </View>
      <View className={`px-2.5 ${fieldClasses}`}>
        <Text variant="secondary">{targetLabel}</Text>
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
