import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';

import type { Locale } from './locale';

type DurationParts = { days: number; hours: number; minutes: number; seconds: number };

/** Rounds `durationMs` up to a multiple of `precisionMs`, so that zero means that no time is left. */
function splitDuration(durationMs: number, precisionMs: number): DurationParts {
  const roundedMs = Math.max(0, Math.ceil(durationMs / precisionMs) * precisionMs);
  return {
    days: Math.floor(roundedMs / DAY_MS),
    hours: Math.floor((roundedMs % DAY_MS) / HOUR_MS),
    minutes: Math.floor((roundedMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((roundedMs % MINUTE_MS) / SECOND_MS),
  };
}

/** Returns `2d 5h`, `7h` or `12m`. */
export function formatShortDuration(durationMs: number, { t }: Locale): string {
  const { days, hours, minutes } = splitDuration(durationMs, MINUTE_MS);
  if (days > 0) return t('common.duration.daysHours', { days, hours });
  if (hours > 0) return t('common.duration.hours', { hours });
  return t('common.duration.minutes', { minutes });
}

/** Returns `03:12:45`, or the short form from one day upwards. */
export function formatCountdown(durationMs: number, locale: Locale): string {
  const { days, hours, minutes, seconds } = splitDuration(durationMs, SECOND_MS);
  if (days > 0) return formatShortDuration(durationMs, locale);
  return [hours, minutes, seconds].map((part) => String(part).padStart(2, '0')).join(':');
}
