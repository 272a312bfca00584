import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { useDataset } from '@/hooks/useDataset';
import { useLocale } from '@/hooks/useLocale';
import { DATASETS } from '@/services/sync/datasets';

import { LeaderboardSkeleton } from './LeaderboardSkeleton';
import { LeaderList } from './LeaderList';
import { MissingLeaderboardState } from './MissingLeaderboardState';

export function LeaderboardScreen(): ReactNode {
  const { t } = useLocale();
  const entries = useDataset(DATASETS.leaderboard);
  return (
    <Screen
      title={t('leaderboard.title')}
      requiredDatasets={[DATASETS.leaderboard]}
      skeleton={<LeaderboardSkeleton />}
    >
      {entries.length > 0 ? <LeaderList entries={entries} /> : <MissingLeaderboardState />}
    </Screen>
  );
}
