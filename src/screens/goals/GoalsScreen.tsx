import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/theme';
import { summarizeGoals } from '@/domain/goals/goalSummary';
import { getGoalId } from '@/domain/goals/trackedGoals';
import { useKeepContext } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { KEEP_RULE_DATASETS } from '@/services/sync/datasets';

import { AddGoalSection } from './AddGoalSection';
import { GoalCard } from './GoalCard';

export function GoalsScreen(): ReactNode {
  const { t } = useLocale();
  const summaries = summarizeGoals(useKeepContext());
  return (
    <Screen title={t('goals.title')} requiredDatasets={KEEP_RULE_DATASETS}>
      <ScreenList
        data={summaries}
        keyExtractor={({ goal }) => getGoalId(goal)}
        renderItem={({ item }) => <GoalCard summary={item} />}
        paddingTop={SPACING.blockGap}
        ListEmptyComponent={
          <EmptyState
            icon="crosshairs-gps"
            title={t('goals.empty.title')}
            message={t('goals.empty.message')}
          />
        }
        ListFooterComponent={AddGoalSection}
      />
    </Screen>
  );
}
