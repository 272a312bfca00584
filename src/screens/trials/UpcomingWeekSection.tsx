import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Section } from '@/components/ui/Section';
import type { TrialWeek } from '@/domain/trials/trialSchedule';
import { useLocale } from '@/hooks/useLocale';

import { UpcomingTrialRow } from './UpcomingTrialRow';

type UpcomingWeekSectionProps = { title: string; week: TrialWeek | undefined };

export function UpcomingWeekSection({ title, week }: UpcomingWeekSectionProps): ReactNode {
  const { t, formatDate } = useLocale();

  if (!week) {
    return (
      <Section title={title}>
        <NoticeCard icon="calendar-question" message={t('trials.nextWeekUnknown')} />
      </Section>
    );
  }

  const dates = { start: formatDate(week.weekStart), end: formatDate(week.weekEnd) };
  return (
    <Section title={title} detail={t('trials.dateRange', dates)}>
      <ListGroup>
        {week.trials.map((trial) => (
          <UpcomingTrialRow key={trial.id} trial={trial} />
        ))}
      </ListGroup>
    </Section>
  );
}
