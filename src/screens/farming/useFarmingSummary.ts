import { listNeededItems } from '@/domain/farming/nextRaid';
import { useKeepSelector } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';

export function useFarmingSummary(): string {
  const { t } = useLocale();
  const total = useKeepSelector((context) => listNeededItems(context).length);
  return total > 0 ? t('farming.summary.needed', { total }) : t('farming.summary.guides');
}
