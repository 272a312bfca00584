import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { countCompletedTrials } from '@/domain/trials/trialProgress';
import type { TrialWeek } from '@/domain/trials/trialSchedule';
import { useLocale } from '@/hooks/useLocale';
import { useTrialStore } from '@/stores/trialStore';

import { TrialCard } from './TrialCard';

type CurrentWeekSectionProps = { week: TrialWeek };

export function CurrentWeekSection({ week }: CurrentWeekSectionProps): ReactNode {
  const { t } = useLocale();
  const completedCount = useTrialStore((progress) => countCompletedTrials(progress, week));
  const total = week.trials.length;
  return (
    <Section
      title={t('trials.thisWeek')}
      detail={t('trials.progress', { current: completedCount, total })}
    >
      <ProgressBar value={completedCount} total={total} className="mx-1 -mt-1 mb-1" />
      {week.trials.map((trial) => (
        <TrialCard key={trial.id} week={week} trial={trial} />
      ))}
    </Section>
  );
}
