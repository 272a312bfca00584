import { useLoadedDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';

export function useLeaderboardSummary(): string {
  const { t } = useLocale();
  const entries = useLoadedDataset(DATASETS.leaderboard);
  if (!entries) return t('leaderboard.summary.fallback');
  if (entries.length === 0) return t('leaderboard.summary.missing');
  return t('leaderboard.summary.top', { total: entries.length });
}
