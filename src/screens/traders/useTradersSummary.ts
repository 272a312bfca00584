import { MINUTE_MS } from '@/constants/time';
import { findRotatingTrader } from '@/domain/traders/rotation';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { formatShortDuration } from '@/i18n/durationText';

export function useTradersSummary(): string {
  const locale = useLocale();
  const nowMs = useNow(MINUTE_MS);
  const rotationEndsAt = findRotatingTrader(useCatalog().traders)?.rotationEndsAt;
  if (rotationEndsAt === undefined) return locale.t('traders.summary.fallback');

  const remainingMs = Date.parse(rotationEndsAt) - nowMs;
  if (remainingMs <= 0) return locale.t('traders.summary.rotated');
  const duration = formatShortDuration(remainingMs, locale);
  return locale.t('traders.summary.rotation', { duration });
}
