import type { ReactNode } from 'react';

import { MentionLinks } from '@/components/MentionLinks';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTrialCount } from '@/domain/trials/trialProgress';
import type { TrialWeek } from '@/domain/trials/trialSchedule';
import { useLocale } from '@/hooks/useLocale';
import { useMentions } from '@/hooks/useMentions';
import { saveTrialCount, useTrialStore } from '@/stores/trialStore';
import type { Trial } from '@/types/trial';
import { playSelectionHaptic, playSuccessHaptic } from '@/utils/haptics';

import { TrialCounter } from './TrialCounter';
import { TrialPicture } from './TrialPicture';

type TrialCardProps = { week: TrialWeek; trial: Trial };

export function TrialCard({ week, trial }: TrialCardProps): ReactNode {
  const { localizeText } = useLocale();
  const mentions = useMentions([trial.text.en, ...trial.mapNames]);
  const count = useTrialStore((progress) => getTrialCount(progress, week, trial));
  const isCompleted = count === trial.target;

  function toggleCompletion(): void {
    if (isCompleted) playSelectionHaptic();
    else playSuccessHaptic();
    saveTrialCount(week, trial, isCompleted ? 0 : trial.target);
  }

  return (
    <Card
      testID="trial-card"
      tint={isCompleted ? 'primary' : undefined}
      className="border border-surface"
    >
      <Touchable
        role="checkbox"
        aria-label={localizeText(trial.text)}
        aria-checked={isCompleted}
        onPress={toggleCompletion}
        className="flex-row items-center gap-3 p-2.5 pr-3.5"
      >
        <TrialPicture trial={trial} mentions={mentions} />
        <Text variant="row" className="flex-1">
          {localizeText(trial.text)}
        </Text>
        <Icon
          name={isCompleted ? 'check-circle' : 'circle-outline'}
          color={isCompleted ? 'primary' : 'muted'}
          size={28}
        />
      </Touchable>
      <MentionLinks className="-mt-2 ml-[74px] pb-1.5 pr-2.5" mentions={mentions} />
      {trial.target > 1 && (
        <TrialCounter
          trial={trial}
          count={count}
          onChange={(value) => saveTrialCount(week, trial, value)}
        />
      )}
    </Card>
  );
}
