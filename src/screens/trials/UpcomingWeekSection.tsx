import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { TrialWeek } from '@/domain/trials/trialSchedule';
import { useLocale } from '@/hooks/useLocale';

import { UpcomingTrialRow } from './UpcomingTrialRow';

type UpcomingWeekSectionProps = { title: string; week: TrialWeek | undefined };

export function UpcomingWeekSection({ title, week }: UpcomingWeekSectionProps): ReactNode {
  const { t, formatDate } = useLocale();

  if (!week) {
    return (
      <Section title={title}>
        <Card className="flex-row items-center gap-3 p-3">
          <IconTile icon="calendar-question" color="muted" />
          <Text variant="secondary" className="flex-1">
            {t('trials.nextWeekUnknown')}
          </Text>
        </Card>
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
