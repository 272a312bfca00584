import type { ReactNode } from 'react';

import { CountdownCard } from '@/components/CountdownCard';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import type { ButtonProps } from '@/components/ui/Button';
import { FullScreenState } from '@/components/ui/FullScreenState';
import { Text } from '@/components/ui/Text';
import { SECOND_MS } from '@/constants/time';
import { findLastWeekEnd } from '@/domain/trials/trialSchedule';
import { useDataset } from '@/hooks/useDataset';
import { useExpirySync } from '@/hooks/useExpirySync';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';

import { CurrentWeekSection } from './CurrentWeekSection';
import { UpcomingWeekSection } from './UpcomingWeekSection';
import { useTrialSchedule } from './useTrialSchedule';

export function TrialsContent(): ReactNode {
  const { t, formatDate } = useLocale();
  const schedule = useTrialSchedule(SECOND_MS);
  const lastWeekEnd = findLastWeekEnd(useDataset(DATASETS.trials));
  const { isSyncing, syncDataset } = useExpirySync(DATASETS.trials, lastWeekEnd);
  const syncAction: ButtonProps = {
    label: t('trials.check'),
    icon: 'refresh',
    isLoading: isSyncing,
    onPress: syncDataset,
  };

  switch (schedule.status) {
    case 'active':
      return (
        <ScreenScrollView>
          <CountdownCard
            title={t('trials.resetCountdown')}
            icon="timer-sand"
            color="warning"
            endsAt={schedule.currentWeek.weekEnd}
          />
          <CurrentWeekSection week={schedule.currentWeek} />
          <UpcomingWeekSection title={t('trials.nextWeek')} week={schedule.nextWeek} />
        </ScreenScrollView>
      );
    case 'betweenWeeks':
      return (
        <ScreenScrollView>
          <CountdownCard
            title={t('trials.betweenWeeks.countdown')}
            icon="calendar-clock"
            color="info"
            endsAt={schedule.nextWeek.weekStart}
          />
          <Text color="muted" className="px-1">
            {t('trials.betweenWeeks.message')}
          </Text>
          <UpcomingWeekSection title={t('trials.betweenWeeks.upcoming')} week={schedule.nextWeek} />
        </ScreenScrollView>
      );
    case 'stale':
      return (
        <FullScreenState
          icon="calendar-alert"
          color="warning"
          title={t('trials.stale.title')}
          message={t('trials.stale.message', { date: formatDate(schedule.lastWeekEnd) })}
          action={syncAction}
        />
      );
    case 'empty':
      return (
        <FullScreenState
          icon="calendar-blank-outline"
          title={t('trials.empty.title')}
          message={t('trials.empty.message')}
          action={syncAction}
        />
      );
  }
}
