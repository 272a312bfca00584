import { MINUTE_MS } from '@/constants/time';
import { summarizeWeek } from '@/domain/expeditions/weekSummary';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { useExpeditionStore } from '@/stores/expeditionStore';

export function useExpeditionsSummary(): string {
  const { t } = useLocale();
  const nowMs = useNow(MINUTE_MS);
  const expeditions = useExpeditionStore(({ records }) => records);
  if (expeditions.length === 0) return t('expeditions.emptySummary');
  const { extractedCount, diedCount } = summarizeWeek(expeditions, nowMs);
  return t('expeditions.summary', { total: extractedCount + diedCount });
}
