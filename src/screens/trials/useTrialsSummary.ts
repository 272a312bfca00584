import { MINUTE_MS } from '@/constants/time';
import { countCompletedTrials } from '@/domain/trials/trialProgress';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { formatShortDuration } from '@/i18n/durationText';
import { useTrialStore } from '@/stores/trialStore';

import { useTrialSchedule } from './useTrialSchedule';

export function useTrialsSummary(): string {
  const locale = useLocale();
  const { t } = locale;
  const nowMs = useNow(MINUTE_MS);
  const schedule = useTrialSchedule(MINUTE_MS);
  const progress = useTrialStore();

  switch (schedule.status) {
    case 'active':
      return t('common.progress', {
        current: countCompletedTrials(progress, schedule.currentWeek),
        total: schedule.currentWeek.trials.length,
      });
    case 'betweenWeeks':
      return t('trials.summary.betweenWeeks', {
        duration: formatShortDuration(Date.parse(schedule.nextWeek.weekStart) - nowMs, locale),
      });
    case 'stale':
      return t('trials.summary.stale');
    case 'empty':
      return t('trials.summary.fallback');
  }
}
