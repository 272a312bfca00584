import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import upperFirst from 'lodash/upperFirst';

import type { Locale } from '@/i18n/locale';

/** Returns `Today`, `Yesterday`, or the weekday and date, with the year if it is not the current one. */
export function formatDay(dayMs: number, nowMs: number, { t, formatDate }: Locale): string {
  const dayCount = differenceInCalendarDays(nowMs, dayMs);
  if (dayCount === 0) return t('expeditions.today');
  if (dayCount === 1) return t('expeditions.yesterday');
  const dateText = formatDate(dayMs, {
    weekday: 'long',
    day: 'numeric',
    month: 'short',
    ...(!isSameYear(dayMs, nowMs) && { year: 'numeric' }),
  });
  return upperFirst(dateText);
}
