import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { MINUTE_MS } from '@/constants/time';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import type { Project } from '@/types/hideout';
import { joinDetails } from '@/utils/joinDetails';

const WARNING_DAY_COUNT = 14;

type ProjectEndDateProps = Pick<Project, 'endsAt'>;

export function ProjectEndDate({ endsAt }: ProjectEndDateProps): ReactNode {
  const { t, formatDate, formatTime } = useLocale();
  const isNarrow = useIsNarrow();
  const nowMs = useNow(MINUTE_MS);
  if (!endsAt) return <Text variant="secondary">{t('hideout.projects.noEndDate')}</Text>;

  const dayCount = differenceInCalendarDays(endsAt, nowMs);
  const parts =
    dayCount > 0
      ? [
          t('hideout.projects.endsOn', { date: formatDate(endsAt) }),
          t('hideout.projects.daysLeft', { count: dayCount }),
        ]
      : [t('hideout.projects.endsToday', { time: formatTime(endsAt) })];
  return (
    <Text variant="secondary" color={dayCount <= WARNING_DAY_COUNT ? 'warning' : 'muted'}>
      {isNarrow ? parts.join('\n') : joinDetails(...parts)}
    </Text>
  );
}
